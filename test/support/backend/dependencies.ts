import {once} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';

import {campusConfig} from '@campus';
import type {Dependencies} from '@functions/dependencies';
import type {Store} from '@functions/store';

import {FUNCTIONS_PATH} from './serveFunctions';
import {buildPassPageAssets} from '../../../functions/bundler';

interface DependencyOptions {
  store: Store;
  timeZone: string;
  signingSecret: string;
  getNowMs: () => number;
}

/** Throws unless the emulators are configured, so a test never reaches a real project. */
export const initializeEmulatorApp = (projectId: string, appName: string) => {
  for (const name of [
    'FIRESTORE_EMULATOR_HOST',
    'FIREBASE_AUTH_EMULATOR_HOST',
  ]) {
    if (!process.env[name]) {
      throw new Error(`The environment variable ${name} is not set`);
    }
  }
  return initializeApp({projectId}, appName);
};

export const createDependencies = ({
  store,
  timeZone,
  signingSecret,
  getNowMs,
}: DependencyOptions): Dependencies => ({
  store,
  campus: {...campusConfig, name: 'Alderbrook University', timeZone},
  getNowMs,
  getSigningSecret: () => signingSecret,
  getPassPageUrl: host => `http://${host}${FUNCTIONS_PATH}/passPage`,
  loadPassPageAssets: once(buildPassPageAssets),
});
