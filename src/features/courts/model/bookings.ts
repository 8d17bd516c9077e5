import {millisecondsInHour} from 'date-fns/constants';

import {hasStarted, LIMITS, REFUSALS, type ReplyOf} from '@contract';

import type {CourtSlot} from './slots';

export interface MyBooking extends CourtSlot {
  id: string;
  isInProgress: boolean;
}

interface BookingConditions {
  bookings: MyBooking[];
  isCardActive: boolean;
  nowMs: number;
}

/** Joins each booking to its court, and omits cached bookings that have ended. */
export const listMyBookings = (
  {courts, bookings}: ReplyOf<'listCourts'>,
  nowMs: number,
): MyBooking[] =>
  bookings.flatMap(booking => {
    const court = courts.find(({id}) => id === booking.courtId);
    const endsAtMs = Date.parse(booking.startsAt) + millisecondsInHour;
    if (!court || nowMs >= endsAtMs) {
      return [];
    }
    return {...booking, court, isInProgress: hasStarted(booking, nowMs)};
  });

export const countFutureBookings = (bookings: MyBooking[]): number =>
  bookings.filter(booking => !booking.isInProgress).length;

export const findBooking = (bookings: MyBooking[], slot: CourtSlot) =>
  bookings.find(
    ({court, startsAt}) =>
      court.id === slot.court.id && startsAt === slot.startsAt,
  );

/** Returns why the server would refuse `slot`, or null if no reason is known. */
export const getBookingRefusal = (
  slot: CourtSlot,
  {bookings, isCardActive, nowMs}: BookingConditions,
): string | null => {
  if (!isCardActive) {
    return REFUSALS.cardSuspended;
  }
  if (hasStarted(slot, nowMs)) {
    return REFUSALS.slotStarted;
  }
  if (countFutureBookings(bookings) >= LIMITS.maxFutureBookings) {
    return REFUSALS.bookingLimitReached;
  }
  return null;
};
