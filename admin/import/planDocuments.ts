import {chunk, forEachAsync, isEqual, pickBy} from 'es-toolkit';
import type {
  CollectionReference,
  DocumentData,
  Firestore,
  WriteBatch,
} from 'firebase-admin/firestore';

import type {ImportStep, Progress} from './importStep';
import type {DocumentsById} from '../readDocuments';

const WRITE_BATCH_SIZE = 500;
const WRITE_CONCURRENCY = 4;

type Write = (batch: WriteBatch) => void;

const commitWrites = (
  database: Firestore,
  writes: Write[],
  progress: Progress,
) =>
  forEachAsync(
    chunk(writes, WRITE_BATCH_SIZE),
    async batchWrites => {
      const batch = database.batch();
      batchWrites.forEach(write => write(batch));
      await batch.commit();
      progress.advance(batchWrites.length);
    },
    {concurrency: WRITE_CONCURRENCY},
  );

/**
 * Plans the writes that turn `storedDocuments` into `targetDocuments`, where
 * null deletes. An update holds only the fields that differ, so it cannot
 * overwrite a suspension or a check-in that happens during the import.
 */
export const planDocuments = <Document extends DocumentData>(
  name: string,
  collection: CollectionReference,
  storedDocuments: DocumentsById<Document>,
  targetDocuments: DocumentsById<Document | null>,
): ImportStep => {
  const counts = {added: 0, changed: 0, unchanged: 0};
  const writes: Write[] = [];

  for (const [id, target] of targetDocuments) {
    const stored = storedDocuments.get(id);
    if (!target) {
      counts.changed += 1;
      writes.push(batch => batch.delete(collection.doc(id)));
    } else if (!stored) {
      counts.added += 1;
      writes.push(batch => batch.create(collection.doc(id), target));
    } else if (isEqual(stored, target)) {
      counts.unchanged += 1;
    } else {
      const changedFields: DocumentData = pickBy(
        target,
        (value, field) => !isEqual(value, stored[field]),
      );
      counts.changed += 1;
      writes.push(batch => batch.update(collection.doc(id), changedFields));
    }
  }
  return {
    name,
    counts,
    write: progress => commitWrites(collection.firestore, writes, progress),
  };
};
