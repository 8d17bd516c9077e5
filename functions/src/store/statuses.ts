import {hasEventEnded, type GuestPass, type Ticket} from '@contract';

import type {
  EventDocument,
  GuestPassDocument,
  PersonDocument,
  TicketDocument,
} from './documents';

export const isCardActive = (person: PersonDocument): boolean =>
  person.isActive && !person.isSuspended;

export const getTicketStatus = (
  ticket: TicketDocument,
  event: EventDocument,
  nowMs: number,
): Ticket['status'] => {
  if (ticket.checkIn) {
    return 'used';
  }
  if (ticket.isCancelled) {
    return 'cancelled';
  }
  return hasEventEnded(event, nowMs) ? 'expired' : 'valid';
};

export const getPassStatus = (pass: GuestPassDocument): GuestPass['status'] => {
  if (pass.checkIn) {
    return 'checked_in';
  }
  return pass.isRevoked ? 'revoked' : 'unused';
};
