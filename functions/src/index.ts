import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineSecret, projectID} from 'firebase-functions/params';

import {campusConfig} from '@campus';

import {createFunctions} from './createFunctions';
import {createStore} from './store';

const MIN_SIGNING_SECRET_LENGTH = 32;

const {region} = campusConfig.firebase;
const signingSecret = defineSecret('TOKEN_SIGNING_SECRET');

const getSigningSecret = (): string => {
  const secret = signingSecret.value();
  if (secret.length < MIN_SIGNING_SECRET_LENGTH) {
    throw new Error(
      `${signingSecret.name} must have at least ${MIN_SIGNING_SECRET_LENGTH} characters`,
    );
  }
  return secret;
};

/** The Functions emulator puts the project and region in the path, not the host. */
const getPassPageUrl = (requestHost: string): string =>
  process.env.FUNCTIONS_EMULATOR === 'true'
    ? `http://${requestHost}/${projectID.value()}/${region}/passPage`
    : `https://${region}-${projectID.value()}.cloudfunctions.net/passPage`;

const loadPassPageAssets = async () => ({
  script: await readFile(path.join(__dirname, 'passPage.js'), 'utf8'),
  styles: await readFile(path.join(__dirname, 'passPage.css'), 'utf8'),
});

// Twice the default memory, as headroom for the 80 concurrent calls of an instance.
setGlobalOptions({region, memory: '512MiB', secrets: [signingSecret]});

// Firebase deploys each export as a function of that name.
export const {
  getProfile,
  issueToken,
  verifyScan,
  logEntry,
  undoScan,
  getScanStats,
  listScans,
  lookUpPerson,
  admitManually,
  getTickets,
  createGuestPass,
  revokeGuestPass,
  listCourts,
  getSlots,
  bookSlot,
  cancelBooking,
  passPage,
} = createFunctions({
  store: createStore(getFirestore(initializeApp())),
  campus: campusConfig,
  getNowMs: Date.now,
  getSigningSecret,
  getPassPageUrl,
  loadPassPageAssets,
});
