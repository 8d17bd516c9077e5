import {HOST, PROJECT_ID} from './settings';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  /** If absent, the Functions emulator is not started. */
  functions?: number;
}

/** Without these, firebase-admin probes the cloud metadata server. */
export const PROJECT_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

/** The variables that point firebase-admin at the emulators on `ports`. */
export const getAdminEnvironment = (ports: EmulatorPorts) => ({
  ...PROJECT_ENVIRONMENT,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
});
