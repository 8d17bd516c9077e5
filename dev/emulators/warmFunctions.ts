import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';

import {connectFirebase} from '@/platform/firebase/connectFirebase';

import {attachEmulators} from './attachEmulators';
import type {EmulatorPorts} from './environment';
import {HOST} from './settings';
import {demoCampusConfig} from '../campus/config';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../campus/logins';

/** All functions share one process, so one signed-in call warms them all. */
export const warmFunctions = async (
  ports: Required<EmulatorPorts>,
): Promise<void> => {
  const {auth, functions} = attachEmulators(
    connectFirebase(demoCampusConfig.firebase, inMemoryPersistence, 'warm-up'),
    HOST,
    ports,
  );
  try {
    const {email} = DEMO_LOGINS.student;
    await signInWithEmailAndPassword(auth, email, DEMO_PASSWORD);
    await httpsCallable(functions, 'getProfile')({});
  } finally {
    await deleteApp(auth.app);
  }
};
