import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import {preview} from 'vite';

import {findFreePort} from '../../../dev/emulators/ports';
import {HOST} from '../../../dev/emulators/settings';
import {resolveProjectPath} from '../../../dev/paths';

/** A child process, because Jest sets NODE_ENV to "test" in this one. */
const buildPreview = (outDir: string) =>
  promisify(execFile)(
    process.execPath,
    ['node_modules/.bin/vite', 'build', '--emptyOutDir', '--outDir', outDir],
    {cwd: resolveProjectPath(), env: {...process.env, NODE_ENV: 'production'}},
  );

export const servePreviewBuild = async () => {
  const outDir = await mkdtemp(path.join(os.tmpdir(), 'lanyard-preview-'));
  await buildPreview(outDir);
  const port = await findFreePort();
  const server = await preview({
    configFile: false,
    build: {outDir},
    preview: {host: HOST, port, strictPort: true},
  });
  return {
    origin: `http://${HOST}:${port}`,
    stop: async () => {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
};
