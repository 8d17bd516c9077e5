import type {PhotoDocument, Store} from '@functions/store';

import {toCourseId, toEventId, toPersonId, toTicketId} from './documentIds';
import type {Source} from './readSource';
import {
  queryDocuments,
  readDocumentsById,
  type DocumentsById,
} from '../readDocuments';

/** A roster is checked for uniqueness against every stored person. */
const readPeople = (store: Store, {tables, photoFiles}: Source) => {
  if (tables.people.rows.length > 0) {
    return queryDocuments(store.people);
  }
  const sourceIds = [
    ...tables.enrollments.rows.map(({values}) => values.personId),
    ...tables.standings.rows.map(({values}) => values.personId),
    ...tables.tickets.rows.map(({values}) => values.ownerId),
    ...photoFiles.map(file => file.personSourceId),
  ];
  return readDocumentsById(store.people, sourceIds.map(toPersonId));
};

/** Never reads the `data:` URLs, which are up to 40 KB each. */
const readPhotos = async (store: Store, {tables, photoFiles}: Source) => {
  const personIds = [
    ...tables.people.rows
      .filter(({values}) => values.photoUrl !== undefined)
      .map(({values}) => values.id),
    ...photoFiles.map(file => file.personSourceId),
  ].map(toPersonId);
  const photoDigests: DocumentsById<Pick<PhotoDocument, 'sourceDigest'>> =
    await readDocumentsById(store.photos, personIds, {
      fieldMask: ['sourceDigest'],
    });
  const linkedPhotos = await readDocumentsById(
    store.photos,
    personIds.filter(id => photoDigests.get(id)?.sourceDigest === null),
  );
  return {photoDigests, linkedPhotos};
};

/** Reads the stored documents that `source` changes or refers to. */
export const readStoredCampus = async (store: Store, source: Source) => {
  const {courses, classes, enrollments, standings, events, tickets} =
    source.tables;
  const courseIds = [
    ...courses.rows.map(({values}) => values.id),
    ...[...classes.rows, ...enrollments.rows].map(
      ({values}) => values.courseId,
    ),
  ].map(toCourseId);
  const transcriptIds = [...enrollments.rows, ...standings.rows].map(
    ({values}) => toPersonId(values.personId),
  );
  const eventIds = [
    ...events.rows.map(({values}) => values.id),
    ...tickets.rows.map(({values}) => values.eventId),
  ].map(toEventId);
  const ticketIds = tickets.rows.map(({values}) => toTicketId(values));

  // These three hold a document for each person, so they are read concurrently.
  const [people, photos, transcripts] = await Promise.all([
    readPeople(store, source),
    readPhotos(store, source),
    readDocumentsById(store.transcripts, transcriptIds),
  ]);
  return {
    people,
    ...photos,
    transcripts,
    semesters: await queryDocuments(store.semesters),
    courses: await readDocumentsById(store.courses, courseIds),
    gates: await queryDocuments(store.gates),
    events: await readDocumentsById(store.events, eventIds),
    tickets: await readDocumentsById(store.tickets, ticketIds),
    courts: await queryDocuments(store.courts),
    links: await queryDocuments(store.links),
  };
};

export type StoredCampus = Awaited<ReturnType<typeof readStoredCampus>>;
