import {createTestCampus} from '../support/backend';

let campus;

afterEach(() => campus.close());

test.each([
  {
    situation: 'after the clocks change',
    timeZone: 'Europe/Berlin',
    now: '2027-03-26T12:00:00+01:00',
    date: '2027-03-29',
    startHour: 8,
    startsAt: '2027-03-29T06:00:00.000Z',
  },
  {
    situation: 'when UTC is already on the next day',
    timeZone: 'America/New_York',
    now: '2027-04-01T20:30:00-04:00',
    date: '2027-04-01',
    startHour: 21,
    startsAt: '2027-04-02T01:00:00.000Z',
  },
  {
    situation: 'on the seventh day, when UTC is still on the day before',
    timeZone: 'Asia/Kolkata',
    now: '2027-04-01T00:10:00+05:30',
    date: '2027-04-07',
    startHour: 8,
    startsAt: '2027-04-07T02:30:00.000Z',
  },
])(
  'books in $timeZone $situation',
  async ({timeZone, now, date, startHour, startsAt}) => {
    campus = await createTestCampus({timeZone, now});
    const student = await campus.addStudent();
    const court = await campus.addCourt();

    const {booking} = await student.call('bookSlot', {
      courtId: court.id,
      date,
      startHour,
    });

    expect(booking).toMatchObject({date, startHour, startsAt});
  },
);
