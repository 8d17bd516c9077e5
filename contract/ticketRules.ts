import {REFUSALS} from './reasons';
import type {CampusEvent, Ticket} from './tickets';

interface ShareableTicket extends Pick<Ticket, 'status' | 'activePassCount'> {
  event: Pick<CampusEvent, 'endsAt' | 'maxGuestsPerTicket'>;
}

export const hasEventEnded = (
  event: Pick<CampusEvent, 'endsAt'>,
  nowMs: number,
): boolean => nowMs > Date.parse(event.endsAt);

/** Returns why `ticket` cannot get another guest pass, or null if it can. */
export const getShareRefusal = (
  {status, event, activePassCount}: ShareableTicket,
  nowMs: number,
) => {
  if (hasEventEnded(event, nowMs)) {
    return REFUSALS.eventEnded;
  }
  if (status === 'cancelled') {
    return REFUSALS.ticketCancelled;
  }
  if (event.maxGuestsPerTicket === 0) {
    return REFUSALS.guestsNotAllowed;
  }
  if (activePassCount >= event.maxGuestsPerTicket) {
    return REFUSALS.guestLimitReached;
  }
  return null;
};
