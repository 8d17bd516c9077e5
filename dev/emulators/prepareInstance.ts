import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {type EmulatorPorts, PROJECT_ENVIRONMENT} from './environment';
import {findFreePort} from './ports';
import {HOST} from './settings';
import baseConfig from '../../test/firebase.json';
import {resolveProjectPath} from '../paths';

const writeJson = async (filePath: string, value: unknown) => {
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, JSON.stringify(value, null, 2));
};

const ensureSigningSecret = async () => {
  const secretPath = resolveProjectPath('functions/.secret.local');
  if (!existsSync(secretPath)) {
    const secret = randomBytes(32).toString('hex');
    await writeFile(secretPath, `TOKEN_SIGNING_SECRET=${secret}\n`);
  }
};

const toAddress = (port?: number) => ({host: HOST, port});

/** test/firebase.json, with the ports and paths of one instance. */
const buildConfig = async (directory: string, ports: EmulatorPorts) => {
  const {functions, firestore, emulators} = baseConfig;
  const source = resolveProjectPath('test', functions.source);
  return {
    functions: {...functions, source: path.relative(directory, source)},
    firestore: {rules: resolveProjectPath('test', firestore.rules)},
    emulators: {
      ...emulators,
      auth: toAddress(ports.auth),
      firestore: {
        ...toAddress(ports.firestore),
        websocketPort: await findFreePort(),
      },
      functions: toAddress(ports.functions),
      eventarc: toAddress(await findFreePort()),
      hub: toAddress(await findFreePort()),
      logging: toAddress(await findFreePort()),
      tasks: toAddress(await findFreePort()),
    },
  };
};

/**
 * Writes one instance's configuration to `directory`. Resolves with the
 * variables that isolate the Firebase CLI there and keep it on loopback.
 */
export const prepareInstance = async (
  directory: string,
  ports: EmulatorPorts,
): Promise<NodeJS.ProcessEnv> => {
  const config = await buildConfig(directory, ports);
  await writeJson(path.join(directory, 'firebase.json'), config);
  await writeJson(path.join(directory, 'configstore/firebase-tools.json'), {
    usage: false,
    motd: {fetched: Date.now()},
  });
  await ensureSigningSecret();

  return {
    ...PROJECT_ENVIRONMENT,
    // The CLI keeps one hub locator per project id in the temporary directory.
    TMPDIR: directory,
    XDG_CONFIG_HOME: directory,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NO_UPDATE_NOTIFIER: '1',
    VSCODE_WEBHOOK_PORT: String(config.emulators.hub.port),
    npm_config_offline: 'true',
  };
};
