import type {Subject} from '@contract';

import {readAsCaller, requireActiveStaff, type CallContext} from '../callable';
import {
  readDocuments,
  type DocumentsAt,
  type GuestPassDocument,
  type Store,
  type Stored,
  type TicketDocument,
} from '../store';
import type {
  PassSubject,
  ScanRequest,
  ScanSubject,
  TicketSubject,
} from './types';

/** Returns the references that follow from the subject's id alone. */
const getSubjectReferences = (store: Store, subject: Subject | null) => {
  const isCard = subject?.subjectType === 'user';
  const isTicket = subject?.subjectType === 'ticket';
  const isPass = subject?.subjectType === 'guest_pass';
  return {
    person: isCard ? store.people.doc(subject.subjectId) : null,
    photo: isCard ? store.photos.doc(subject.subjectId) : null,
    lastScan: isCard ? store.lastScans.doc(subject.subjectId) : null,
    ticket: isTicket ? store.tickets.doc(subject.subjectId) : null,
    pass: isPass ? store.guestPasses.doc(subject.subjectId) : null,
  };
};

type SubjectDocuments = DocumentsAt<ReturnType<typeof getSubjectReferences>>;

const readTicketSubject = async (
  store: Store,
  ticket: Stored<TicketDocument>,
): Promise<TicketSubject | null> => {
  const {holder, photo, event} = await readDocuments(store, {
    holder: store.people.doc(ticket.ownerId),
    photo: store.photos.doc(ticket.ownerId),
    event: store.events.doc(ticket.eventId),
  });
  return holder && event
    ? {type: 'ticket', holder, photoUrl: photo?.url ?? '', ticket, event}
    : null;
};

export const readPassSubject = async (
  store: Store,
  pass: Stored<GuestPassDocument>,
): Promise<PassSubject | null> => {
  const {holder, ticket, event} = await readDocuments(store, {
    holder: store.people.doc(pass.hostId),
    ticket: store.tickets.doc(pass.ticketId),
    event: store.events.doc(pass.eventId),
  });
  return holder && ticket && event
    ? {type: 'guest_pass', holder, pass, ticket, event}
    : null;
};

const resolveSubject = async (
  store: Store,
  {person, photo, lastScan, ticket, pass}: SubjectDocuments,
): Promise<ScanSubject | null> => {
  if (person) {
    return {type: 'user', holder: person, photoUrl: photo?.url ?? '', lastScan};
  }
  if (ticket) {
    return readTicketSubject(store, ticket);
  }
  if (pass) {
    return readPassSubject(store, pass);
  }
  return null;
};

/**
 * Authorizes the officer and reads all that a scan needs: in one round trip for
 * an ID, and in two for a ticket or a pass.
 */
export const readScanDocuments = async (
  context: CallContext,
  {scanId, gateId, credential}: ScanRequest,
) => {
  const {store} = context;
  const documents = await readAsCaller(context, {
    gate: store.gates.doc(gateId),
    existingScan: store.scans.doc(scanId),
    ...getSubjectReferences(store, credential),
  });
  const {caller: officer, gate, existingScan} = documents;
  requireActiveStaff(officer);

  const subject = await resolveSubject(store, documents);
  return {officer, gate, existingScan, subject};
};
