/**
 * The stored shapes. Instants are ISO 8601 strings in UTC, which sort
 * chronologically, and an absent value is null.
 */
import type {
  CampusEvent,
  ClassSession,
  Course,
  Court,
  CourtBooking,
  Gate,
  QuickLink,
  ScanEvent,
  Semester,
  User,
  Verdict,
} from '@contract';

interface Imported {
  /** The id in the university's files. The document id is derived from it. */
  sourceId: string;
}

export interface PersonDocument
  extends Imported, Omit<User, 'id' | 'photoUrl' | 'isCardActive'> {
  /** The card code and the student or staff number, through `toLookupKey`. */
  lookupKeys: string[];
  /** Set by the roster. */
  isActive: boolean;
  /** Set by an administrator; an import never changes it. */
  isSuspended: boolean;
  /** A sign-in that is not later than this instant is refused. */
  sessionsRevokedAt: string | null;
}

export interface PhotoDocument {
  url: string;
  /** The digest of the imported file, or null for an `https:` URL. */
  sourceDigest: string | null;
}

export interface TranscriptTerm {
  enrollments: {courseId: string; grade: string | null}[];
  standing: {termGpa: number | null; gpa: number; creditsEarned: number} | null;
}

export interface TranscriptDocument {
  termsBySemesterId: Record<string, TranscriptTerm>;
}

export type SemesterDocument = Imported &
  Pick<Semester, 'name' | 'startDate' | 'endDate'>;

export interface CourseDocument extends Imported, Omit<Course, 'id'> {
  sessions: Omit<ClassSession, 'id' | 'courseId'>[];
}

export interface EventDocument extends Imported, Omit<CampusEvent, 'id'> {
  /** Empty when every gate admits to the event. */
  gateIds: string[];
}

/** Refers to the granted scan of an ID, a ticket or a guest pass. */
export interface CheckIn {
  scanId: string;
  scannedAt: string;
  gateName: string;
}

export interface TicketDocument {
  eventId: string;
  ownerId: string;
  /** Set by the import, apart from `checkIn` so that neither overwrites the other. */
  isCancelled: boolean;
  checkIn: CheckIn | null;
  /** Sharing and revoking update this, which serializes them per ticket. */
  activePassCount: number;
}

export interface GuestPassDocument {
  ticketId: string;
  eventId: string;
  hostId: string;
  label: string | null;
  linkSecret: string;
  createdAt: string;
  isRevoked: boolean;
  checkIn: CheckIn | null;
}

export type GateDocument = Omit<Gate, 'id'>;

export interface LinkDocument extends Imported, Omit<QuickLink, 'id'> {
  /** The row index in links.csv. */
  sortIndex: number;
}

export interface ScanDocument extends Omit<ScanEvent, 'id'> {
  /** The campus date of `scannedAt`. */
  date: string;
  staffName: string;
  holderId: string | null;
  /** The holder's student or staff number. */
  holderNumber: string | null;
  /** Stored so that a repeated request gets the same verdict. */
  previousScan: Verdict['previousScan'];
}

/** A count is missing until its first increment. */
export interface ScanCountsDocument {
  valid?: number;
  invalid?: number;
}

export interface ManualChecksDocument {
  lookupCount: number;
  admissionCount: number;
  /** The people whom the lookups found. Only they can be admitted manually. */
  personIds: string[];
}

export type CourtDocument = Omit<Court, 'id'>;

export type BookingDocument = Omit<CourtBooking, 'id'>;

/** Exists while an active booking holds the slot, which makes the slot unique. */
export type SlotDocument = Pick<
  CourtBooking,
  'courtId' | 'date' | 'startHour' | 'userId'
>;

/** Booking and cancelling update this, which serializes them per person. */
export interface BookingQuotaDocument {
  activeBookings: Pick<CourtBooking, 'id' | 'startsAt'>[];
}
