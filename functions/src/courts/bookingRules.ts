import {hasStarted, LIMITS, REFUSALS} from '@contract';

import {getCampusToday, Refusal, type CallContext} from '../callable';
import type {CourtDocument, SlotDocument} from '../store';
import {isInBookingWindow, listOpenSlots} from './slots';

interface BookingAttempt {
  startsAt: string;
  heldSlot: SlotDocument | null;
  futureBookingCount: number;
}

/** Returns the slots of `court` on `date`, which must be in the booking window. */
export const requireOpenSlots = (
  context: CallContext,
  court: CourtDocument | null,
  date: string,
) => {
  if (!court) {
    throw new Refusal('not-found', REFUSALS.courtNotFound);
  }
  if (!isInBookingWindow(date, getCampusToday(context))) {
    throw new Refusal('out-of-range', REFUSALS.outsideBookingWindow);
  }
  return listOpenSlots(court, date, context.timeZone);
};

export const requireBookable = (
  {callerId, nowMs}: CallContext,
  {startsAt, heldSlot, futureBookingCount}: BookingAttempt,
): void => {
  if (hasStarted({startsAt}, nowMs)) {
    throw new Refusal('failed-precondition', REFUSALS.slotStarted);
  }
  if (heldSlot?.userId === callerId) {
    throw new Refusal('already-exists', REFUSALS.slotAlreadyYours);
  }
  if (heldSlot) {
    throw new Refusal('already-exists', REFUSALS.slotTaken);
  }
  if (futureBookingCount >= LIMITS.maxFutureBookings) {
    throw new Refusal('failed-precondition', REFUSALS.bookingLimitReached);
  }
};
