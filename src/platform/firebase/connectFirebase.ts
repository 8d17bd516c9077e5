import {type FirebaseApp, initializeApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Functions, getFunctions} from 'firebase/functions';

import type {CampusConfig} from '@contract';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
}

/**
 * `getFunctions` recognises a bare region by `new URL(region)` throwing. React
 * Native's `URL` does not throw, so every call would go to an empty origin.
 */
const getRegionalFunctions = (app: FirebaseApp, region: string): Functions => {
  const origin = `https://${region}-${app.options.projectId}.cloudfunctions.net`;
  const functions = getFunctions(app, origin);
  // Given an origin, the SDK falls back to us-central1 for this property.
  functions.region = region;
  return functions;
};

export const connectFirebase = (
  {apiKey, projectId, region}: CampusConfig['firebase'],
  persistence: Persistence,
  appName?: string,
): FirebaseConnection => {
  const app = initializeApp({apiKey, projectId}, appName);
  const auth = initializeAuth(app, {persistence});
  return {auth, functions: getRegionalFunctions(app, region)};
};
