import {REFUSALS} from './reasons';
import type {CampusEvent, GuestPass, Ticket} from './tickets';

interface ShareableTicket {
  status: Ticket['status'];
  event: Pick<CampusEvent, 'endsAt' | 'maxGuestsPerTicket'>;
  passes: Pick<GuestPass, 'status'>[];
}

export const hasEventEnded = (
  event: Pick<CampusEvent, 'endsAt'>,
  nowMs: number,
): boolean => nowMs > Date.parse(event.endsAt);

/** Returns why `ticket` cannot get another guest pass, or null if it can. */
export const getShareRefusal = (
  {status, event, passes}: ShareableTicket,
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
  const activePasses = passes.filter(pass => pass.status !== 'revoked');
  if (activePasses.length >= event.maxGuestsPerTicket) {
    return REFUSALS.guestLimitReached;
  }
  return null;
};
