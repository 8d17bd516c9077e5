import {
  bookSlot,
  cancelOnlyBooking,
  createScenario,
  expectSlot,
} from './scenario';

const CONNECTION_MESSAGE = "Can't reach the server, try again";

describe('offline', () => {
  test('a cold start shows the cached slots and bookings', async () => {
    const {addBooking, openCourts} = await createScenario();
    await addBooking(14);
    const phone = await openCourts();
    await phone.waitUntilStored('getSlots');

    await phone.restartApp({isOnline: false, initialUrl: 'lanyard://courts'});

    await expectSlot(phone, '14:00, mine');
    await phone.expectText(
      'Today, 14:00–15:00',
      /^Offline · last updated 10:2\d$/,
    );
  });

  test('an uncached day shows an error, and loads when the network returns', async () => {
    const {openCourts} = await createScenario();
    const phone = await openCourts();

    await phone.setOnline(false);
    await phone.tap('Friday 17 May');
    await phone.expectText("Couldn't load the slots");
    await phone.setOnline(true);

    await expectSlot(phone, '08:00, free');
  });

  test.each([
    ['bookSlot', phone => bookSlot(phone, '15:00')],
    ['cancelBooking', cancelOnlyBooking],
  ])('%s fails and is not queued', async (callableName, performAction) => {
    const {addBooking, openCourts} = await createScenario();
    await addBooking(14);
    const phone = await openCourts();

    await phone.setOnline(false);
    await performAction(phone);
    await phone.expectText(CONNECTION_MESSAGE);
    await phone.setOnline(true);
    await phone.expectNoText(/last updated/);

    expect(phone.listCalls(callableName)).toEqual([]);
  });
});

describe('after the reply to a booking is dropped', () => {
  const bookWithDroppedReply = async phone => {
    await phone.dropNextReply('bookSlot');
    await bookSlot(phone, '14:00');
    await phone.expectText(CONNECTION_MESSAGE);
  };

  test('a retry confirms the same booking, even if it reached the limit', async () => {
    const {addBooking, openCourts, readBookings} = await createScenario();
    await addBooking(12);
    const phone = await openCourts();
    await bookWithDroppedReply(phone);
    await phone.expectText('2 of 2 bookings');

    await phone.tap('Confirm booking');

    await phone.expectNoText(/book this slot/i);
    expect(await readBookings()).toMatchObject([
      {startHour: 12},
      {startHour: 14},
    ]);
  });

  test('the slot can be cancelled and booked again', async () => {
    const {openCourts} = await createScenario();
    const phone = await openCourts();
    await bookWithDroppedReply(phone);
    await phone.tap('Close');

    await cancelOnlyBooking(phone);
    await bookSlot(phone, '14:00');

    await expectSlot(phone, '14:00, mine');
  });
});
