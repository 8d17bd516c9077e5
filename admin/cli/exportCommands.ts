import {createWriteStream} from 'node:fs';

import {
  createProjectCommand,
  runProjectAction,
  type ProjectOptions,
} from './projectCommand';
import type {AdminContext} from '../context';
import {listAttendees} from '../exports/attendees';
import {listEntries, type EntryFilter} from '../exports/entries';
import {writeCsv, type ExportTable} from '../exports/writeCsv';

interface ExportOptions extends ProjectOptions {
  output?: string;
}

const createExportCommand = (name: string) =>
  createProjectCommand(name).option(
    '--output <file>',
    'write the CSV to this file, not to standard output',
  );

const runExport = (
  options: ExportOptions,
  readTable: (context: AdminContext) => Promise<ExportTable>,
) =>
  runProjectAction(options, async context => {
    const table = await readTable(context);
    const output = options.output
      ? createWriteStream(options.output)
      : process.stdout;
    const rowCount = await writeCsv(table, output);
    console.error(`Rows: ${rowCount}. Times are in ${context.timeZone}.`);
  });

export const exportCommands = [
  createExportCommand('entries')
    .description('export the scans of a period as CSV, oldest first')
    .requiredOption(
      '--from <time>',
      'a campus date or time, such as "2027-03-04 22:00"',
    )
    .requiredOption('--to <time>', 'the last day, or the time to stop before')
    .option('--gate <gate>', "a gate's id or name")
    .action((options: ExportOptions & EntryFilter) =>
      runExport(options, context => listEntries(context, options)),
    ),
  createExportCommand('attendees')
    .description(
      "export an event's tickets and guests as CSV, with their check-ins",
    )
    .argument('<event>', 'an id from events.csv')
    .action((eventSourceId: string, options: ExportOptions) =>
      runExport(options, context => listAttendees(context, eventSourceId)),
    ),
];
