import type {
  DocumentData,
  DocumentReference,
  WriteBatch,
} from 'firebase-admin/firestore';

import type {Stored} from './reads';

/**
 * Adds a write of `next` to `batch`. The commit fails if the document has been
 * created or changed since it was read as `previous`.
 */
export const upsertIfUnchanged = <Document extends DocumentData>(
  batch: WriteBatch,
  reference: DocumentReference<Document>,
  {previous, next}: {previous: Stored<Document> | null; next: Document},
): void => {
  if (previous) {
    batch.update(reference, next, {lastUpdateTime: previous.updateTime});
  } else {
    batch.create(reference, next);
  }
};
