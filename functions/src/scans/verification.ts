import {DENIALS, hasEventEnded, type DenialReason, type Gate} from '@contract';

import {isCardActive} from '../store';
import type {
  Credential,
  PassSubject,
  ScanSubject,
  TicketSubject,
} from './types';

interface VerificationInput {
  credential: Credential | null;
  /** Null when the credential refers to nothing. */
  subject: ScanSubject | null;
  gate: Gate | null;
  nowMs: number;
}

export const hasExpired = ({expiresAt}: Credential, nowMs: number): boolean =>
  expiresAt !== null && nowMs > expiresAt * 1000;

const findEventDenial = (
  {event, ticket}: TicketSubject | PassSubject,
  gate: Gate,
  nowMs: number,
): DenialReason | null => {
  if (hasEventEnded(event, nowMs)) {
    return DENIALS.eventEnded;
  }
  if (ticket.isCancelled) {
    return DENIALS.ticketCancelled;
  }
  if (event.doorsOpenAt && nowMs < Date.parse(event.doorsOpenAt)) {
    return DENIALS.doorsNotOpen;
  }
  if (event.gateIds.length > 0 && !event.gateIds.includes(gate.id)) {
    return DENIALS.wrongGate;
  }
  return null;
};

/** The verification order. Returns the first failing check's reason, or null to grant. */
export const findDenial = ({
  credential,
  subject,
  gate,
  nowMs,
}: VerificationInput): DenialReason | null => {
  // 1. The signature is valid.
  if (!credential) {
    return DENIALS.invalidCode;
  }

  // 2. The token has not expired.
  if (hasExpired(credential, nowMs)) {
    return DENIALS.codeExpired;
  }

  // 3. The subject exists, and its holder's card is active.
  if (!subject) {
    return DENIALS.invalidCode;
  }
  if (!isCardActive(subject.holder)) {
    return DENIALS.cardSuspended;
  }

  // 4. A ticket's event has not ended, and the ticket is valid.
  if (subject.type === 'ticket') {
    if (hasEventEnded(subject.event, nowMs)) {
      return DENIALS.eventEnded;
    }
    if (subject.ticket.checkIn) {
      return DENIALS.ticketUsed;
    }
    if (subject.ticket.isCancelled) {
      return DENIALS.ticketCancelled;
    }
  }

  // 5. A guest pass is unused.
  if (subject.type === 'guest_pass') {
    if (subject.pass.checkIn) {
      return DENIALS.guestCheckedIn;
    }
    if (subject.pass.isRevoked) {
      return DENIALS.passRevoked;
    }
  }

  // 6. The gate is active.
  if (!gate?.active) {
    return DENIALS.gateInactive;
  }

  // 7. The event admits this ticket or pass, now and at this gate.
  return subject.type === 'user' ? null : findEventDenial(subject, gate, nowMs);
};
