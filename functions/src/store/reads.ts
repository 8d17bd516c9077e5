import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';

import type {Store} from './collections';

export type WithId<Document> = Document & {id: string};

/** A document as read. `updateTime` is the precondition of a later write. */
export type Stored<Document> = WithId<Document> & {updateTime: Timestamp};

export type References = Record<string, DocumentReference | null>;

type StoredAt<Reference> =
  Reference extends DocumentReference<infer Document>
    ? Stored<Document>
    : never;

export type DocumentsAt<Named extends References> = {
  [Key in keyof Named]: StoredAt<Named[Key]> | null;
};

const toStored = <Document>(
  snapshot: DocumentSnapshot<Document>,
): Stored<Document> | null => {
  const {id, updateTime} = snapshot;
  const data = snapshot.data();
  return data && updateTime ? {...data, id, updateTime} : null;
};

/**
 * Reads `references` in one round trip and returns the documents under the
 * same keys. A null reference and a missing document both give null.
 */
export const readDocuments = async <Named extends References>(
  {documentLoader}: Store,
  references: Named,
): Promise<DocumentsAt<Named>> => {
  const entries = await Promise.all(
    Object.entries(references).map(async ([key, reference]) => [
      key,
      reference && toStored(await documentLoader.load(reference)),
    ]),
  );
  return Object.fromEntries(entries) as DocumentsAt<Named>;
};

/** Reads the documents of `collection` with `ids` in one round trip, keyed by id. */
export const readByIds = <Document extends object>(
  store: Store,
  collection: CollectionReference<Document>,
  ids: string[],
): Promise<Record<string, Stored<Document> | null>> =>
  readDocuments(
    store,
    Object.fromEntries(ids.map(id => [id, collection.doc(id)])),
  );

export const readQuery = async <Document>(
  query: Query<Document>,
): Promise<Stored<Document>[]> => {
  const {docs} = await query.get();
  return docs.flatMap(snapshot => toStored(snapshot) ?? []);
};
