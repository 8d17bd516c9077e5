import type {Subject} from '@contract';

import type {
  CheckIn,
  EventDocument,
  GuestPassDocument,
  PersonDocument,
  Stored,
  TicketDocument,
} from '../store';

/** What an officer presents: an authentic token, or a manual admission. */
export interface Credential extends Subject {
  /** Unix seconds. Null for a manual admission, which has no token. */
  expiresAt: number | null;
}

export interface ScanRequest {
  scanId: string;
  gateId: string;
  /** Null when the scanned text has no valid signature. */
  credential: Credential | null;
  isManual: boolean;
}

interface CardSubject {
  type: 'user';
  holder: Stored<PersonDocument>;
  photoUrl: string;
  lastScan: CheckIn | null;
}

export interface TicketSubject {
  type: 'ticket';
  holder: Stored<PersonDocument>;
  photoUrl: string;
  ticket: Stored<TicketDocument>;
  event: EventDocument;
}

export interface PassSubject {
  type: 'guest_pass';
  /** The pass's host. */
  holder: Stored<PersonDocument>;
  pass: Stored<GuestPassDocument>;
  ticket: TicketDocument;
  event: EventDocument;
}

/** The documents that a credential refers to. */
export type ScanSubject = CardSubject | TicketSubject | PassSubject;
