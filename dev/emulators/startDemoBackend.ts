import {readFile} from 'node:fs/promises';

import {type EmulatorPorts, getAdminEnvironment} from './environment';
import {PROJECT_ID} from './settings';
import {type Emulators, startEmulators} from './startEmulators';
import {warmFunctions} from './warmFunctions';
import {buildFunctions} from '../../functions/bundler';
import {loadDemoCampus} from '../campus/loadDemoCampus';

/**
 * Starts all three emulators with the built functions and the demo campus, and
 * points this process's firebase-admin at them.
 */
export const startDemoBackend = async (
  ports: Required<EmulatorPorts>,
): Promise<Emulators> => {
  await buildFunctions();
  const emulators = await startEmulators(ports);
  Object.assign(process.env, getAdminEnvironment(ports));

  try {
    await loadDemoCampus({projectId: PROJECT_ID});
    await warmFunctions(ports);
    return emulators;
  } catch (error) {
    const log = await readFile(emulators.logPath, 'utf8');
    await emulators.stop();
    throw new Error(`${log}\nThe demo campus did not start. ${error}`, {
      cause: error,
    });
  }
};
