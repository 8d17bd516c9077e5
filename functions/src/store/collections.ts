import type {
  CollectionReference,
  DocumentData,
  Firestore,
} from 'firebase-admin/firestore';

import {createDocumentLoader} from './createDocumentLoader';
import type {
  BookingDocument,
  BookingQuotaDocument,
  CheckIn,
  CourseDocument,
  CourtDocument,
  EventDocument,
  GateDocument,
  GuestPassDocument,
  LinkDocument,
  ManualChecksDocument,
  PersonDocument,
  PhotoDocument,
  ScanCountsDocument,
  ScanDocument,
  SemesterDocument,
  SlotDocument,
  TicketDocument,
  TranscriptDocument,
} from './documents';

/** Returns every collection of `database`, typed with its stored shape. */
export const createStore = (database: Firestore) => {
  const getCollection = <Document extends DocumentData>(name: string) =>
    database.collection(name) as CollectionReference<Document, Document>;

  return {
    database,
    documentLoader: createDocumentLoader(database),

    // Keyed by person id, which is also the Firebase Auth uid.
    people: getCollection<PersonDocument>('people'),
    photos: getCollection<PhotoDocument>('photos'),
    transcripts: getCollection<TranscriptDocument>('transcripts'),
    lastScans: getCollection<CheckIn>('lastScans'),
    bookingQuotas: getCollection<BookingQuotaDocument>('bookingQuotas'),

    semesters: getCollection<SemesterDocument>('semesters'),
    courses: getCollection<CourseDocument>('courses'),
    links: getCollection<LinkDocument>('links'),

    events: getCollection<EventDocument>('events'),
    tickets: getCollection<TicketDocument>('tickets'),
    guestPasses: getCollection<GuestPassDocument>('guestPasses'),

    gates: getCollection<GateDocument>('gates'),
    scans: getCollection<ScanDocument>('scans'),

    // Keyed by `deriveOfficerDayId`.
    scanCounts: getCollection<ScanCountsDocument>('scanCounts'),
    manualChecks: getCollection<ManualChecksDocument>('manualChecks'),

    courts: getCollection<CourtDocument>('courts'),
    bookings: getCollection<BookingDocument>('bookings'),
    slots: getCollection<SlotDocument>('slots'),
  };
};

export type Store = ReturnType<typeof createStore>;
