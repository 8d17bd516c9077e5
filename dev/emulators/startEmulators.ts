import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, open, readFile, realpath, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import type {EmulatorPorts} from './environment';
import {findFreePort} from './ports';
import {prepareInstance} from './prepareInstance';
import {checkPrerequisites} from './prerequisites';
import {PROJECT_ID} from './settings';

export interface Emulators {
  /** The file that holds the CLI's output and the functions' logs. */
  logPath: string;
  /** Resolves when the emulators have stopped, for any reason. */
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

/**
 * `emulators:exec` shuts down when its script exits, and this script exits
 * when our end of its stdin closes. So the emulators stop even if this process
 * is killed.
 */
const WAIT_FOR_EOF_SCRIPT = 'node -e "process.stdin.resume()"';
const READY_MESSAGE = 'Running script:';
const POLL_INTERVAL_MS = 100;

const buildArguments = async (ports: EmulatorPorts): Promise<string[]> => [
  'emulators:exec',
  `--project=${PROJECT_ID}`,
  ...(ports.functions
    ? [
        '--only=auth,firestore,functions',
        // Runs all functions in one process, instead of one process per call.
        `--inspect-functions=${await findFreePort()}`,
      ]
    : ['--only=auth,firestore']),
  WAIT_FOR_EOF_SCRIPT,
];

const waitUntilReady = async (cli: ChildProcess, logPath: string) => {
  for (;;) {
    const hasExited = cli.exitCode !== null || cli.signalCode !== null;
    const log = await readFile(logPath, 'utf8');
    if (hasExited) {
      throw new Error(`The Firebase emulators did not start:\n${log}`);
    }
    if (log.includes(READY_MESSAGE)) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
};

/** Starts an instance with the real rules. Several can run at once. */
export const startEmulators = async (
  ports: EmulatorPorts,
): Promise<Emulators> => {
  checkPrerequisites();
  const directory = await mkdtemp(
    path.join(await realpath(os.tmpdir()), 'lanyard-'),
  );
  const environment = await prepareInstance(directory, ports);
  const logPath = path.join(directory, 'emulators.log');
  const logFile = await open(logPath, 'a');

  const cli = spawn('firebase', await buildArguments(ports), {
    cwd: directory,
    env: {...process.env, ...environment},
    stdio: ['pipe', logFile.fd, logFile.fd],
    // A Ctrl-C that reaches the CLI during start-up can orphan its Java process.
    detached: true,
  });
  const exited = once(cli, 'exit');
  await logFile.close();
  await waitUntilReady(cli, logPath);

  const stop = async () => {
    cli.stdin?.end();
    await exited;
    if (cli.exitCode !== 0) {
      throw new Error(`The Firebase emulators crashed. See ${logPath}`);
    }
    await rm(directory, {recursive: true, force: true});
  };
  return {logPath, exited, stop};
};
