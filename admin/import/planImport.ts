import type {Auth} from 'firebase-admin/auth';
import type {DocumentData} from 'firebase-admin/firestore';

import {planAccounts, readAccountEmails, type EmailsByUid} from './accounts';
import {checkDocuments} from './checks/checkDocuments';
import {checkDuplicates} from './checks/checkDuplicates';
import {checkIdentifiers} from './checks/checkIdentifiers';
import {checkMovedCourses} from './checks/checkMovedCourses';
import {checkReferences} from './checks/checkReferences';
import {buildTargetCampus} from './documents/buildTargetCampus';
import {ImportRefusedError} from './ImportRefusedError';
import type {ImportStep, Progress} from './importStep';
import {planPhotoFiles} from './photos/planPhotoFiles';
import {planDocuments} from './planDocuments';
import type {Source} from './readSource';
import {readStoredCampus} from './readStoredCampus';
import type {AdminContext} from '../context';

/** A collection follows those it refers to, so an interrupted run leaves no dangling reference. */
const WRITE_ORDER = [
  'people',
  'semesters',
  'courses',
  'transcripts',
  'gates',
  'events',
  'tickets',
  'courts',
  'links',
] as const;

/** Only a roster can change an account. */
const readRosterAccounts = async (
  auth: Auth,
  {tables}: Source,
): Promise<EmailsByUid> =>
  tables.people.rows.length > 0 ? readAccountEmails(auth) : new Map();

/**
 * Compares `source` with the project and returns the steps in write order.
 * Writes nothing, and throws `ImportRefusedError` if there is any fault.
 */
export const planImport = async (
  {store, auth}: AdminContext,
  source: Source,
  progress: Progress,
): Promise<ImportStep[]> => {
  const {tables, photoFiles} = source;
  progress.start('Reading the database and the accounts', 2);
  const advanceProgress = () => progress.advance(1);
  const [stored, accountEmails] = await Promise.all([
    readStoredCampus(store, source).finally(advanceProgress),
    readRosterAccounts(auth, source).finally(advanceProgress),
  ]);

  const target = buildTargetCampus(source, stored);
  const photos = await planPhotoFiles(
    store,
    photoFiles,
    stored.photoDigests,
    progress,
  );

  const faults = [
    ...Object.values(tables).flatMap(table => table.faults),
    ...checkDuplicates(source),
    ...checkReferences(source, stored),
    ...checkIdentifiers(tables, stored, accountEmails, target),
    ...checkDocuments(tables, target),
    ...(await checkMovedCourses(store, tables, stored)),
    ...photos.faults,
  ];
  if (faults.length > 0) {
    throw new ImportRefusedError(faults);
  }

  return [
    planAccounts(auth, accountEmails, target.people),
    ...WRITE_ORDER.map(name =>
      planDocuments<DocumentData>(
        name,
        store[name],
        stored[name],
        target[name],
      ),
    ),
    planDocuments(
      'photo URLs',
      store.photos,
      stored.linkedPhotos,
      target.linkedPhotos,
    ),
    photos.step,
  ];
};
