import {chunk, forEachAsync, uniq} from 'es-toolkit';
import type {
  CollectionReference,
  DocumentData,
  Query,
  ReadOptions,
} from 'firebase-admin/firestore';

const READ_BATCH_SIZE = 1000;
const READ_CONCURRENCY = 4;

export type DocumentsById<Document> = Map<string, Document>;

/** Reads the documents with `ids`. The result omits those that do not exist. */
export const readDocumentsById = async <Document extends DocumentData>(
  collection: CollectionReference<Document, Document>,
  ids: string[],
  options: ReadOptions = {},
): Promise<DocumentsById<Document>> => {
  const documents: DocumentsById<Document> = new Map();
  await forEachAsync(
    chunk(uniq(ids), READ_BATCH_SIZE),
    async batchIds => {
      const snapshots = await collection.firestore.getAll(
        ...batchIds.map(id => collection.doc(id)),
        options,
      );
      for (const snapshot of snapshots.filter(({exists}) => exists)) {
        documents.set(snapshot.id, snapshot.data() as Document);
      }
    },
    {concurrency: READ_CONCURRENCY},
  );
  return documents;
};

export const queryDocuments = async <Document extends DocumentData>(
  query: Query<Document, Document>,
): Promise<DocumentsById<Document>> => {
  const {docs} = await query.get();
  return new Map(docs.map(snapshot => [snapshot.id, snapshot.data()]));
};
