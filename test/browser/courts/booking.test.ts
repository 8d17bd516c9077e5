import {REFUSALS} from '@contract';

import {
  bookSlot,
  cancelOnlyBooking,
  createScenario,
  expectSlot,
} from './scenario';

test('a booked slot shows "mine" and is listed in My bookings', async () => {
  const {openCourts} = await createScenario();
  const phone = await openCourts();
  await phone.expectText('No bookings yet.');

  await bookSlot(phone, '14:00');

  await expectSlot(phone, '14:00, mine');
  await phone.expectNoText('Confirm booking');
  await phone.expectText('mine', '1 of 2 bookings', 'Today, 14:00–15:00');
});

test('cancelling a booking frees its slot', async () => {
  const {addBooking, openCourts} = await createScenario();
  await addBooking(14);
  const phone = await openCourts();

  await cancelOnlyBooking(phone);

  await expectSlot(phone, '14:00, free');
  await phone.expectText('No bookings yet.');
});

test('tapping a slot marked "mine" offers to cancel it', async () => {
  const {addBooking, openCourts} = await createScenario();
  await addBooking(14);
  const phone = await openCourts();

  await phone.tap('14:00, mine');

  await phone.expectText('Cancel this booking?');
});

test('books the selected court and day', async () => {
  const {campus, openCourts, readBookings} = await createScenario();
  const court = await campus.addCourt({name: 'Glass Court', sport: 'Squash'});
  const phone = await openCourts();

  await phone.tap('Glass Court, Squash');
  await phone.tap('Monday 20 May');
  await bookSlot(phone, '08:00');
  await expectSlot(phone, '08:00, mine');

  expect(await readBookings()).toMatchObject([
    {courtId: court.id, date: '2030-05-20', startHour: 8},
  ]);
});

test('a third booking is refused with the limit message', async () => {
  const {addBooking, openCourts} = await createScenario();
  await addBooking(12);
  await addBooking(13);
  const phone = await openCourts();

  await phone.tap('14:00, free');

  await phone.expectText(REFUSALS.bookingLimitReached);
  await phone.expectNoText('Confirm booking');
});

test('the server refuses a third booking when the first two came from another phone', async () => {
  const {addBooking, openCourts} = await createScenario();
  const phone = await openCourts();
  await addBooking(12);
  await addBooking(13);

  await bookSlot(phone, '14:00');

  await phone.expectText(REFUSALS.bookingLimitReached, '2 of 2 bookings');
});

test('"Slot just taken" refreshes the grid', async () => {
  const {campus, addBooking, openCourts} = await createScenario();
  const phone = await openCourts();
  await addBooking(14, await campus.addStudent());

  await bookSlot(phone, '14:00');

  await phone.expectText('Slot just taken');
  await expectSlot(phone, '14:00, taken');
});

test('a suspended card cannot book', async () => {
  const {student, openCourts} = await createScenario();
  await student.update({isSuspended: true});
  const phone = await openCourts();

  await phone.tap('14:00, free');

  await phone.expectText("Can't book this slot", 'Card suspended');
});
