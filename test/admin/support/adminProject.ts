import {deleteApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import type {AdminContext} from '@admin/context';
import {readAccountEmails} from '@admin/import/accounts';
import {toPersonId} from '@admin/import/documentIds';
import {importDirectory} from '@admin/import/importDirectory';
import {createStore} from '@functions/store';

import {
  formatTables,
  runWithDirectory,
  type ImportFiles,
} from '../../../dev/campus/importFiles';
import {initializeEmulatorApp} from '../../support/backend/dependencies';
import {
  deleteAllAccounts,
  deleteAllDocuments,
} from '../../support/backend/emulatorApi';
import {generateId} from '../../support/backend/saveDocument';

/** Imports `tables` as CSV files, together with any raw `files`. */
export const importTables = (
  context: AdminContext,
  tables: Record<string, object[]>,
  files: ImportFiles = {},
) =>
  runWithDirectory({...formatTables(tables), ...files}, directory =>
    importDirectory(context, directory),
  );

/** An empty project with its own accounts, which no client can sign in to. */
export const createAdminProject = () => {
  const projectId = `demo-${generateId()}`;
  const app = initializeEmulatorApp(projectId, projectId);
  const store = createStore(getFirestore(app));
  const auth = getAuth(app);

  return {
    projectId,
    store,
    auth,
    timeZone: 'UTC',
    readPerson: async (sourceId: string) =>
      (await store.people.doc(toPersonId(sourceId)).get()).data(),
    readPhoto: async (sourceId: string) =>
      (await store.photos.doc(toPersonId(sourceId)).get()).data(),
    readAccountEmail: async (sourceId: string) =>
      (await auth.getUser(toPersonId(sourceId))).email,
    /** Returns every document by its path, and every account's email by its uid. */
    readEverything: async () => {
      const collections = await store.database.listCollections();
      const snapshots = await Promise.all(
        collections.map(collection => collection.get()),
      );
      return Object.fromEntries([
        ...snapshots
          .flatMap(({docs}) => docs)
          .map(document => [document.ref.path, document.data()]),
        ...(await readAccountEmails(auth)),
      ]);
    },
    close: async () => {
      await Promise.all([
        deleteAllDocuments(projectId),
        deleteAllAccounts(projectId),
      ]);
      await store.database.terminate();
      await deleteApp(app);
    },
  };
};

export type AdminProject = ReturnType<typeof createAdminProject>;
