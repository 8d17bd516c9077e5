import {DENIALS, hasEventEnded, type Ticket, type User} from '@contract';

type Owner = Pick<User, 'isCardActive'>;

/** Returns why a gate would deny `ticket` and all of its passes, or null. */
export const getAdmissionDenial = (
  ticket: Ticket,
  owner: Owner,
  nowMs: number,
) => {
  if (!owner.isCardActive) {
    return DENIALS.cardSuspended;
  }
  if (hasEventEnded(ticket.event, nowMs)) {
    return DENIALS.eventEnded;
  }
  return ticket.status === 'cancelled' ? DENIALS.ticketCancelled : null;
};

/** Returns whether a scan at `nowMs` could check in `ticket` or one of its passes. */
export const isCheckInPossible = (
  ticket: Ticket,
  owner: Owner,
  nowMs: number,
): boolean => {
  const {doorsOpenAt} = ticket.event;
  const areDoorsOpen = doorsOpenAt === null || nowMs >= Date.parse(doorsOpenAt);
  const hasUnusedCode =
    ticket.status === 'valid' ||
    ticket.passes.some(pass => pass.status === 'unused');
  return (
    areDoorsOpen &&
    hasUnusedCode &&
    getAdmissionDenial(ticket, owner, nowMs) === null
  );
};
