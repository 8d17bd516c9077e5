import {randomUUID} from 'node:crypto';

import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {campusConfig} from '@campus';
import {createStore, type Store} from '@functions/store';

export interface AdminContext {
  store: Store;
  auth: Auth;
  timeZone: string;
}

/**
 * Runs `operation` on `projectId`. The credentials and the service addresses
 * come from Firebase's environment variables.
 */
export const runOnProject = async <Result>(
  projectId: string,
  operation: (context: AdminContext) => Promise<Result>,
): Promise<Result> => {
  const app = initializeApp({projectId}, randomUUID());
  try {
    return await operation({
      store: createStore(getFirestore(app)),
      auth: getAuth(app),
      timeZone: campusConfig.timeZone,
    });
  } finally {
    await deleteApp(app);
  }
};
