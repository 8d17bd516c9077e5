import {randomBytes} from 'node:crypto';

import {deleteApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import type {SubjectType} from '@contract';
import {createFunctions} from '@functions/createFunctions';
import {createStore} from '@functions/store';
import {toCampusDate} from '@functions/time/campusTime';
import {signToken} from '@functions/tokens/signing';

import {createCall, fetchIdToken} from './client';
import {createClock, type Instant} from './clock';
import {createDependencies, initializeEmulatorApp} from './dependencies';
import {createDocumentBuilders} from './documentBuilders';
import {deleteAllDocuments} from './emulatorApi';
import {createPeopleBuilders} from './peopleBuilders';
import {generateId} from './saveDocument';
import {serveFunctions} from './serveFunctions';
import {PROJECT_ID} from '../../../dev/emulators/settings';

export interface TestCampusOptions {
  timeZone?: string;
  now?: Instant;
}

/** Serves the real functions from this process, on an empty Firestore project. */
export const createTestCampus = async ({
  timeZone = 'UTC',
  now = Date.now(),
}: TestCampusOptions = {}) => {
  const projectId = `demo-${generateId()}`;
  const firestoreApp = initializeEmulatorApp(projectId, projectId);
  // The Auth emulator sends every client sign-in to its default project.
  const authApp = initializeEmulatorApp(PROJECT_ID, `${projectId}-auth`);
  const store = createStore(getFirestore(firestoreApp));
  const auth = getAuth(authApp);
  const clock = createClock(now);
  const signingSecret = randomBytes(32).toString('hex');
  const dependencies = createDependencies({
    store,
    timeZone,
    signingSecret,
    getNowMs: clock.getNowMs,
  });
  const server = await serveFunctions(createFunctions(dependencies));

  return {
    projectId,
    store,
    auth,
    clock,
    signingSecret,
    functionsPort: server.port,
    functionsUrl: server.url,
    ...createPeopleBuilders(store, auth, server.url),
    ...createDocumentBuilders(store, clock),

    /** Returns the campus date `dayOffset` days from today. */
    getDate: (dayOffset = 0) => {
      const todayMs = Date.parse(toCampusDate(clock.getNowMs(), timeZone));
      return toCampusDate(todayMs + dayOffset * 86_400_000, 'UTC');
    },
    /** Returns a fresh token for any subject, without calling `issueToken`. */
    signToken: (subjectType: SubjectType, {id}: {id: string}) =>
      signToken({subjectType, subjectId: id}, clock.getNowMs(), signingSecret)
        .token,
    signIn: async (email: string, password: string) => ({
      call: createCall(server.url, await fetchIdToken(email, password)),
    }),
    callSignedOut: createCall(server.url),

    close: async () => {
      await server.close();
      await deleteAllDocuments(projectId);
      await store.database.terminate();
      await Promise.all([deleteApp(firestoreApp), deleteApp(authApp)]);
    },
  };
};

export type TestCampus = Awaited<ReturnType<typeof createTestCampus>>;
