import type {Services} from '@/di';

import type {FirebaseConnection} from './connectFirebase';
import {createAuthService} from './createAuthService';
import {createFunctionsService} from './createFunctionsService';

/** Calls `openConnection` once, on first use, so that a guest never starts Firebase. */
export const createFirebaseServices = (
  openConnection: () => FirebaseConnection,
): Pick<Services, 'auth' | 'functions'> => {
  let connection: FirebaseConnection | undefined;
  const getConnection = () => (connection ??= openConnection());

  return {
    auth: createAuthService(() => getConnection().auth),
    functions: createFunctionsService(getConnection),
  };
};
