import {initializeApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Functions, getFunctions} from 'firebase/functions';

import type {CampusConfig} from '@contract';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
}

export const connectFirebase = (
  {apiKey, projectId, region}: CampusConfig['firebase'],
  persistence: Persistence,
  appName?: string,
): FirebaseConnection => {
  const app = initializeApp({apiKey, projectId}, appName);
  // The SDK recognises a bare region by `new URL(region)` throwing. React
  // Native's `URL` does not throw, so every call would go to an empty origin.
  const functionsOrigin = `https://${region}-${projectId}.cloudfunctions.net`;
  return {
    auth: initializeAuth(app, {persistence}),
    functions: getFunctions(app, functionsOrigin),
  };
};
