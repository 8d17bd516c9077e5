import {connectAuthEmulator} from 'firebase/auth';
import {connectFunctionsEmulator} from 'firebase/functions';

import type {FirebaseConnection} from '@/platform/firebase/connectFirebase';

/** Points the client SDKs of `connection` at the emulators on `host`. */
export const attachEmulators = (
  connection: FirebaseConnection,
  host: string,
  ports: {auth: number; functions: number},
): FirebaseConnection => {
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return connection;
};
