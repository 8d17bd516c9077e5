import {REFUSALS} from '@contract';

import {findBooking, getBookingRefusal, listMyBookings} from '../bookings';

const DATE = '2027-04-01';
const COURT = {
  id: 'tennis',
  name: 'Centre Court',
  sport: 'Tennis',
  openHour: 8,
  closeHour: 22,
};
const NOON_MS = Date.parse(`${DATE}T12:00:00Z`);

const buildSlot = (startHour: number) => ({
  court: COURT,
  date: DATE,
  startHour,
  startsAt: `${DATE}T${startHour}:00:00.000Z`,
});

const listBookingsAtNoon = (startHours: number[]) =>
  listMyBookings(
    {
      courts: [COURT],
      bookings: startHours.map(startHour => ({
        ...buildSlot(startHour),
        id: `booking-${startHour}`,
        courtId: COURT.id,
        userId: 'student',
        status: 'active',
        createdAt: `${DATE}T00:00:00.000Z`,
      })),
    },
    NOON_MS,
  );

describe('listMyBookings', () => {
  test('omits a booking that has ended', () => {
    expect(listBookingsAtNoon([11])).toEqual([]);
  });

  test('marks a booking as in progress from its start', () => {
    expect(listBookingsAtNoon([12, 13])).toMatchObject([
      {isInProgress: true},
      {isInProgress: false},
    ]);
  });
});

describe('findBooking', () => {
  const bookings = listBookingsAtNoon([14, 15]);

  test('finds the booking of a slot', () => {
    expect(findBooking(bookings, buildSlot(15))?.id).toBe('booking-15');
  });

  test('ignores the same hour on another court', () => {
    const slot = {...buildSlot(15), court: {...COURT, id: 'squash'}};

    expect(findBooking(bookings, slot)).toBeUndefined();
  });
});

describe('getBookingRefusal', () => {
  const conditions = {bookings: [], isCardActive: true, nowMs: NOON_MS};

  test('refuses a third future booking', () => {
    const bookings = listBookingsAtNoon([13, 14]);

    expect(getBookingRefusal(buildSlot(18), {...conditions, bookings})).toBe(
      REFUSALS.bookingLimitReached,
    );
  });

  test('does not count a booking in progress towards the limit', () => {
    const bookings = listBookingsAtNoon([12, 14]);

    expect(
      getBookingRefusal(buildSlot(18), {...conditions, bookings}),
    ).toBeNull();
  });

  test('refuses a slot that has started', () => {
    expect(getBookingRefusal(buildSlot(12), conditions)).toBe(
      REFUSALS.slotStarted,
    );
  });

  test('refuses a suspended card', () => {
    expect(
      getBookingRefusal(buildSlot(18), {...conditions, isCardActive: false}),
    ).toBe(REFUSALS.cardSuspended);
  });
});
