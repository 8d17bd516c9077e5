import {REFUSALS} from '@contract';

import {createTestCampus, expectRefusal} from '../support/backend';

const TODAY = '2027-04-01';

let campus;
let court;
let student;

beforeAll(async () => {
  campus = await createTestCampus();
});

beforeEach(async () => {
  campus.clock.setTime(`${TODAY}T10:30:00Z`);
  court = await campus.addCourt({openHour: 8, closeHour: 22});
  student = await campus.addStudent();
});

afterAll(() => campus.close());

const bookSlot = async (person, startHour, fields) =>
  (
    await person.call('bookSlot', {
      courtId: court.id,
      date: TODAY,
      startHour,
      ...fields,
    })
  ).booking;

const cancelBooking = ({id}) => student.call('cancelBooking', {bookingId: id});

const getSlots = async person =>
  (await person.call('getSlots', {courtId: court.id, date: TODAY})).slots;

const getSlot = async (person, startHour) =>
  (await getSlots(person)).find(slot => slot.startHour === startHour);

const listBookings = async () => (await student.call('listCourts')).bookings;

describe('getSlots', () => {
  test('runs from the opening hour to the hour before closing', async () => {
    await court.update({openHour: 21, closeHour: 24});

    expect((await getSlots(student)).map(slot => slot.startHour)).toEqual([
      21, 22, 23,
    ]);
  });

  test('shows the holder "mine"', async () => {
    await bookSlot(student, 12);

    expect((await getSlot(student, 12)).state).toBe('mine');
  });

  test('shows others "taken", and not by whom', async () => {
    await bookSlot(await campus.addStudent(), 12);

    expect(await getSlot(student, 12)).toEqual({
      startHour: 12,
      startsAt: `${TODAY}T12:00:00.000Z`,
      state: 'taken',
    });
  });
});

describe('listCourts', () => {
  test('lists bookings soonest first', async () => {
    const later = await bookSlot(student, 8, {date: '2027-04-07'});
    const sooner = await bookSlot(student, 21);

    expect(await listBookings()).toEqual([sooner, later]);
  });

  test('lists a booking until it ends', async () => {
    await bookSlot(student, 11);
    const bookingInProgress = await bookSlot(student, 12);

    campus.clock.setTime(`${TODAY}T12:00:00Z`);

    expect(await listBookings()).toEqual([bookingInProgress]);
  });
});

describe('bookSlot', () => {
  test.each([
    [12, {courtId: 'unknown'}, 'not-found', REFUSALS.courtNotFound],
    [12, {date: '2027-03-31'}, 'out-of-range', REFUSALS.outsideBookingWindow],
    [12, {date: '2027-04-08'}, 'out-of-range', REFUSALS.outsideBookingWindow],
    [7, {date: '2027-04-02'}, 'out-of-range', REFUSALS.courtClosed],
    [22, {}, 'out-of-range', REFUSALS.courtClosed],
    [10, {}, 'failed-precondition', REFUSALS.slotStarted],
  ])('refuses hour %i with %j as %s: %s', (startHour, fields, code, reason) =>
    expectRefusal(bookSlot(student, startHour, fields), code, reason),
  );

  test("refuses another person's slot", async () => {
    await bookSlot(await campus.addStudent(), 12);

    await expectRefusal(
      bookSlot(student, 12),
      'already-exists',
      'Slot just taken',
    );
  });

  test("refuses the caller's own slot", async () => {
    await bookSlot(student, 12);

    await expectRefusal(
      bookSlot(student, 12),
      'already-exists',
      REFUSALS.slotAlreadyYours,
    );
  });

  test('gives a repeated request the first booking', async () => {
    const booking = await bookSlot(student, 12, {requestId: 'attempt-1'});

    expect(await bookSlot(student, 12, {requestId: 'attempt-1'})).toEqual(
      booking,
    );
    expect(await listBookings()).toEqual([booking]);
  });

  test('refuses a requestId that is reused for another slot', async () => {
    await bookSlot(student, 12, {requestId: 'attempt-1'});

    await expectRefusal(
      bookSlot(student, 13, {requestId: 'attempt-1'}),
      'already-exists',
      REFUSALS.requestIdReused,
    );
  });
});

describe('with two future bookings, a third', () => {
  let firstBooking;

  beforeEach(async () => {
    firstBooking = await bookSlot(student, 11);
    await bookSlot(student, 12);
  });

  test('is refused', () =>
    expectRefusal(
      bookSlot(student, 13),
      'failed-precondition',
      REFUSALS.bookingLimitReached,
    ));

  test('is accepted once one is cancelled', async () => {
    await cancelBooking(firstBooking);

    expect((await bookSlot(student, 13)).status).toBe('active');
  });

  test('is accepted once one has started', async () => {
    campus.clock.setTime(firstBooking.startsAt);

    expect((await bookSlot(student, 13)).status).toBe('active');
  });
});

describe('cancelBooking', () => {
  test('frees the slot', async () => {
    await cancelBooking(await bookSlot(student, 12));

    expect((await getSlot(student, 12)).state).toBe('free');
    expect(await listBookings()).toEqual([]);
  });

  test('is refused from the start time', async () => {
    const booking = await bookSlot(student, 12);

    campus.clock.setTime(booking.startsAt);

    await expectRefusal(
      cancelBooking(booking),
      'failed-precondition',
      REFUSALS.slotStarted,
    );
  });

  test("when repeated, keeps the slot's next booking", async () => {
    const booking = await bookSlot(student, 12);
    await cancelBooking(booking);
    const nextHolder = await campus.addStudent();
    await bookSlot(nextHolder, 12);

    await cancelBooking(booking);

    expect((await getSlot(nextHolder, 12)).state).toBe('mine');
  });
});
