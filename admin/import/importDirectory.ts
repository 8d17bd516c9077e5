import {noop} from 'es-toolkit';

import type {ChangeCounts, Progress} from './importStep';
import {planImport} from './planImport';
import {readSource} from './readSource';
import type {AdminContext} from '../context';

interface ImportOptions {
  isDryRun?: boolean;
  progress?: Progress;
  onWarning?: (message: string) => void;
}

/** The counts of each kind of record that the directory holds. */
export type ImportSummary = Record<string, ChangeCounts>;

const SILENT_PROGRESS: Progress = {start: noop, advance: noop};

/** Checks all the files in `directory`, then writes what differs from the project. */
export const importDirectory = async (
  context: AdminContext,
  directory: string,
  {
    isDryRun = false,
    progress = SILENT_PROGRESS,
    onWarning = noop,
  }: ImportOptions = {},
): Promise<ImportSummary> => {
  const source = await readSource(directory, context.timeZone, progress);
  source.warnings.forEach(warning => onWarning(warning));
  const steps = await planImport(context, source, progress);

  if (!isDryRun) {
    for (const {name, counts, write} of steps) {
      progress.start(`Writing ${name}`, counts.added + counts.changed);
      await write(progress);
    }
  }
  return Object.fromEntries(
    steps
      .filter(
        ({counts}) => counts.added + counts.changed + counts.unchanged > 0,
      )
      .map(({name, counts}) => [name, counts]),
  );
};
