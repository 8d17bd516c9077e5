import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';

import {resolveProjectPath} from '../../../dev/paths';

export const SAMPLE_DIRECTORY = resolveProjectPath('dev/sample-import');

/** Starts the command line as one process, so that a signal reaches it. */
export const spawnAdmin = (commandArguments: string[], environment = {}) =>
  spawn(
    process.execPath,
    ['--import=tsx', 'admin/main.ts', ...commandArguments],
    {
      cwd: resolveProjectPath(),
      env: {...process.env, ...environment},
    },
  );

export const runAdmin = async (
  commandArguments: string[],
  environment = {},
) => {
  const child = spawnAdmin(commandArguments, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {stdout, stderr, exitCode};
};
