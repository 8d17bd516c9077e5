import {createProgressBar} from './createProgressBar';
import {
  createProjectCommand,
  runProjectAction,
  type ProjectOptions,
} from './projectCommand';
import {importDirectory, type ImportSummary} from '../import/importDirectory';
import {IMPORT_LIMITS} from '../limits';

interface ImportCommandOptions extends ProjectOptions {
  dryRun?: boolean;
}

const {maxFileMegabytes, maxFileLines, maxPhotoMegabytes} = IMPORT_LIMITS;

const formatSummary = (summary: ImportSummary): string =>
  Object.entries(summary)
    .map(
      ([name, {added, changed, unchanged}]) =>
        `${`${name}:`.padEnd(13)}${added} added, ${changed} changed, ${unchanged} unchanged`,
    )
    .join('\n') || 'The files hold no rows.';

export const importCommand = createProjectCommand('import')
  .description("check the university's files, then write what has changed")
  .argument('<directory>', 'holds any of the CSV files, and photos/')
  .option('--dry-run', 'check and count, but write nothing')
  .addHelpText(
    'after',
    `
A CSV file may have ${maxFileMegabytes} MB and ${maxFileLines.toLocaleString('en')} lines, and a photo ${maxPhotoMegabytes} MB.
docs/administration.md lists the columns, and dev/sample-import is a sample.`,
  )
  .action((directory: string, options: ImportCommandOptions) =>
    runProjectAction(options, async context => {
      const progress = createProgressBar();
      const summary = await importDirectory(context, directory, {
        isDryRun: options.dryRun,
        progress,
        onWarning: console.warn,
      }).finally(progress.stop);
      console.log(formatSummary(summary));
      if (options.dryRun) {
        console.log('Dry run: nothing was written.');
      }
    }),
  );
