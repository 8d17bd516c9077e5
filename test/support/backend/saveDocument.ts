import {randomBytes} from 'node:crypto';

import type {CollectionReference, DocumentData} from 'firebase-admin/firestore';

export type Overrides<Document> = Partial<Document> & {id?: string};

export const generateId = () => randomBytes(10).toString('hex');

/** Stores a document. Returns its fields with its `id`, `update` and `read`. */
export const saveDocument = async <Document extends DocumentData>(
  collection: CollectionReference<Document>,
  defaults: NoInfer<Document>,
  {id = generateId(), ...overrides}: Overrides<NoInfer<Document>> = {},
) => {
  const reference = collection.doc(id);
  const document: Document = {...defaults, ...overrides};
  await reference.set(document);
  return {
    ...document,
    id,
    update: (fields: Partial<Document>) => reference.update(fields),
    read: async () => (await reference.get()).data(),
  };
};
