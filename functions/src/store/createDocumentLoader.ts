import DataLoader from 'dataloader';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

/**
 * Sends all reads of one event loop iteration as one request, so concurrent
 * calls share its CPU cost. The cache is off, so every read is current.
 */
export const createDocumentLoader = (database: Firestore) =>
  new DataLoader(
    (references: readonly DocumentReference[]) =>
      database.getAll(...references),
    {batchScheduleFn: setImmediate, cache: false},
  );
