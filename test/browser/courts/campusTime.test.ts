import {REFUSALS} from '@contract';

import {bookSlot, createScenario, expectSlot} from './scenario';
import {advanceTime} from '../../support/browser';

describe('a New York campus on a Los Angeles phone', () => {
  const openCourtsAt = async now => {
    const scenario = await createScenario({timeZone: 'America/New_York', now});
    return scenario.openCourts({timeZone: 'America/Los_Angeles', now});
  };

  test("marks New York's date as today", async () => {
    const phone = await openCourtsAt('2030-05-15T01:00:00-04:00');

    expect(await phone.getControl('Today, Wednesday 15 May').isChecked()).toBe(
      true,
    );
  });

  test('omits the slots that have started in New York', async () => {
    const phone = await openCourtsAt('2030-05-15T13:30:00-04:00');

    await expectSlot(phone, '14:00, free');
    await phone.expectNoText('13:00');
  });
});

test.each([
  ['Europe/Berlin', '2027-03-29T06:00:00.000Z'],
  ['Asia/Kolkata', '2027-03-29T02:30:00.000Z'],
])(
  'in %s on 26 March, 08:00 on 29 March books %s',
  async (timeZone, startsAt) => {
    const {openCourts, readBookings} = await createScenario({
      timeZone,
      now: '2027-03-26T09:00:00Z',
    });
    const phone = await openCourts();

    await phone.tap('Monday 29 March');
    await bookSlot(phone, '08:00');

    await phone.expectText('1 of 2 bookings', 'Mon 29 Mar, 08:00–09:00');
    expect(await readBookings()).toMatchObject([{startsAt}]);
  },
);

test('the days roll over at campus midnight', async () => {
  const {campus, openCourts} = await createScenario({
    timeZone: 'Asia/Kolkata',
    now: '2030-05-14T23:55:00+05:30',
  });
  const phone = await openCourts();

  await advanceTime(campus, phone, {minutes: 5});

  await phone.getControl('Tuesday 21 May').waitFor();
  expect(await phone.getControl('Today, Wednesday 15 May').isChecked()).toBe(
    true,
  );
  await expectSlot(phone, '08:00, free');
});

test("after the day's last slot, the empty state leads to the next day", async () => {
  const {openCourts} = await createScenario({now: '2030-05-14T21:10:00Z'});
  const phone = await openCourts();

  await phone.tap('See the next day');

  await phone.expectText('Wed 15 May', '08:00');
});

test('a slot that starts during its confirmation cannot be booked', async () => {
  const {campus, openCourts} = await createScenario();
  const phone = await openCourts();
  await phone.tap('11:00, free');

  await advanceTime(campus, phone, {minutes: 40});

  await phone.expectText(REFUSALS.slotStarted);
  await phone.expectNoText('Confirm booking');
});

test('a booking that has started is not counted and cannot be cancelled', async () => {
  const {campus, addBooking, openCourts} = await createScenario();
  await addBooking(11);
  const phone = await openCourts();

  await advanceTime(campus, phone, {minutes: 40});

  await phone.expectText('Now', '0 of 2 bookings');
  await phone.expectNoText('Cancel');
});
