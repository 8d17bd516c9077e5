import './nativeModules';

import {deleteApp, getApps} from 'firebase/app';

import {createPhoneServices} from '@/platform/createPhoneServices';
import {storage} from '@/platform/storage';

import {filledCampusConfig} from './campusConfig';
import {ACCOUNT} from './firebaseServer';

const stopFirebase = () => Promise.all(getApps().map(deleteApp));

/** Builds the services as a new process would. Only stored data carries over. */
export const launchApp = async () => {
  await stopFirebase();
  return createPhoneServices(filledCampusConfig);
};

export const launchSignedIn = async () => {
  const services = await launchApp();
  await services.auth.signIn(ACCOUNT.email, ACCOUNT.password);
  return services;
};

export const getAccountId = ({auth}) =>
  new Promise(resolve => auth.subscribeToAccount(resolve));

export const waitForMs = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

// Every test in an importing file starts from a fresh install.
beforeEach(async () => {
  // The Auth SDK leaves a 60 s timer running after a failed request.
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  await stopFirebase();
  await storage.clear();
});
