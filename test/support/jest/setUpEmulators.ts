import {addCleanup} from './tearDown';
import {
  getAdminEnvironment,
  PROJECT_ENVIRONMENT,
} from '../../../dev/emulators/environment';
import {findFreePort} from '../../../dev/emulators/ports';
import {startEmulators} from '../../../dev/emulators/startEmulators';

/** Starts Auth and Firestore, unless the environment names running ones. */
export default async function setUpEmulators() {
  const {FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST} = process.env;
  if (FIRESTORE_EMULATOR_HOST && FIREBASE_AUTH_EMULATOR_HOST) {
    Object.assign(process.env, PROJECT_ENVIRONMENT);
    return;
  }

  const ports = {auth: await findFreePort(), firestore: await findFreePort()};
  const emulators = await startEmulators(ports);
  Object.assign(process.env, getAdminEnvironment(ports));
  addCleanup(async () => {
    // In watch mode, the next run must start new emulators.
    delete process.env.FIRESTORE_EMULATOR_HOST;
    await emulators.stop();
  });
}
