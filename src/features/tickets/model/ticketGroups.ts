import {hasEventEnded, type Ticket} from '@contract';

/** A cached ticket is still `valid` after its event has ended. */
const getCurrentStatus = (
  {status, event}: Ticket,
  nowMs: number,
): Ticket['status'] =>
  status === 'valid' && hasEventEnded(event, nowMs) ? 'expired' : status;

/** `upcoming` is soonest first and includes events in progress; `past` is latest first. */
export const groupTickets = (tickets: Ticket[], nowMs: number) => {
  const sortedTickets = tickets
    .map(ticket => ({...ticket, status: getCurrentStatus(ticket, nowMs)}))
    .sort(
      (a, b) => Date.parse(a.event.startsAt) - Date.parse(b.event.startsAt),
    );
  const isPast = (ticket: Ticket) => hasEventEnded(ticket.event, nowMs);

  return {
    upcoming: sortedTickets.filter(ticket => !isPast(ticket)),
    past: sortedTickets.filter(isPast).reverse(),
  };
};
