import {debounce} from 'es-toolkit';
import type {FSWatcher} from 'vite';

import {buildFunctions} from '../../functions/bundler';
import {resolveProjectPath} from '../paths';

const SOURCE_PATHS = ['campus.config.ts', 'contract', 'functions/src'].map(
  sourcePath => resolveProjectPath(sourcePath),
);
const DEBOUNCE_MS = 100;

const rebuildFunctions = async () => {
  try {
    await buildFunctions();
    console.log('Rebuilt the functions.');
  } catch {
    // esbuild has already printed the errors.
    console.error('The functions did not build.');
  }
};

/** Rebuilds functions/lib on a source change, which the emulator then reloads. */
export const watchFunctions = (watcher: FSWatcher): void => {
  const scheduleRebuild = debounce(rebuildFunctions, DEBOUNCE_MS);
  watcher.add(SOURCE_PATHS).on('all', (_event, filePath) => {
    if (SOURCE_PATHS.some(sourcePath => filePath.startsWith(sourcePath))) {
      scheduleRebuild();
    }
  });
};
