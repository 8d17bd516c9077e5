import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {createCall} from './client';
import type {TestCampus} from './testCampus';

/** Serves the functions of `campus` from a child process, with a frozen clock. */
export const startFunctionsProcess = async ({
  projectId,
  signingSecret,
  clock,
}: TestCampus) => {
  const child = fork(path.join(__dirname, 'functionsProcessMain.ts'), {
    execArgv: ['--import', 'tsx'],
    silent: true,
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout?.on('data', chunk => (output += chunk));
  child.stderr?.on('data', chunk => (output += chunk));

  child.send({projectId, signingSecret, nowMs: clock.getNowMs()});
  const [url] = await Promise.race([once(child, 'message'), closed]);
  if (typeof url !== 'string') {
    throw new Error(`The functions process exited during start-up:\n${output}`);
  }

  return {
    url,
    createCallAs: async (person: {getIdToken: () => Promise<string>}) =>
      createCall(url, await person.getIdToken()),
    /** Sends SIGKILL, and resolves with all that the process has logged. */
    kill: async () => {
      child.kill('SIGKILL');
      await closed;
      return output;
    },
  };
};
