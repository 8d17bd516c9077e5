import {once} from 'node:events';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {parse} from 'csv-parse/sync';
import {stringify} from 'csv-stringify/sync';
import {format, parseISO} from 'date-fns';
import {constantCase, noop, range, startCase} from 'es-toolkit';

import {importDirectory} from '@admin/import/importDirectory';

import {createAdminProject, importTables} from './support/adminProject';
import {createPerson} from './support/rows';
import {SAMPLE_DIRECTORY, spawnAdmin} from './support/runAdmin';
import {formatTables, runWithDirectory} from '../../dev/campus/importFiles';
import {measureDatabaseUsage} from '../support/backend/databaseUsage';

let expectedSummary;
let expectedState;
let project;

beforeAll(async () => {
  const referenceProject = createAdminProject();
  expectedSummary = await importDirectory(referenceProject, SAMPLE_DIRECTORY);
  expectedState = await referenceProject.readEverything();
  await referenceProject.close();
});

beforeEach(() => {
  project = createAdminProject();
});

afterEach(() => project.close());

test('a dry run gives the counts of a real run, and writes nothing', async () => {
  const summary = await importDirectory(project, SAMPLE_DIRECTORY, {
    isDryRun: true,
  });

  expect(summary).toEqual(expectedSummary);
  expect(await project.readEverything()).toEqual({});
});

test('a second run writes nothing', async () => {
  await importDirectory(project, SAMPLE_DIRECTORY);
  const importUsers = jest.spyOn(project.auth, 'importUsers');
  const updateUser = jest.spyOn(project.auth, 'updateUser');

  const {writeCount} = await measureDatabaseUsage(() =>
    importDirectory(project, SAMPLE_DIRECTORY),
  );

  expect(writeCount).toBe(0);
  expect(importUsers).not.toHaveBeenCalled();
  expect(updateUser).not.toHaveBeenCalled();
});

test.each(['people', 'transcripts', 'tickets', 'photos'])(
  'a run that stopped before the %s is completed by the next',
  async stepName => {
    const interruptAtStep = label => {
      if (label === `Writing ${stepName}`) {
        throw new Error('Interrupted');
      }
    };
    await expect(
      importDirectory(project, SAMPLE_DIRECTORY, {
        progress: {start: interruptAtStep, advance: noop},
      }),
    ).rejects.toThrow('Interrupted');

    await importDirectory(project, SAMPLE_DIRECTORY);

    expect(await project.readEverything()).toEqual(expectedState);
  },
);

test('a killed process is completed by the next run', async () => {
  const people = range(1100).map(index => createPerson(`p${index}`));

  const summary = await runWithDirectory(
    formatTables({people}),
    async directory => {
      const child = spawnAdmin([
        'import',
        directory,
        '--project',
        project.projectId,
      ]);
      child.stderr.on('data', output => {
        if (output.includes('Writing people')) {
          child.kill('SIGKILL');
        }
      });
      expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);

      await importDirectory(project, directory);
      return importDirectory(project, directory, {isDryRun: true});
    },
  );

  const counts = {added: 0, changed: 0, unchanged: people.length};
  expect(summary).toEqual({accounts: counts, people: counts});
});

describe('the sample, saved again from a spreadsheet', () => {
  const formatDate = cell => format(parseISO(cell), 'd MMM yyyy');
  const formatDecimal = cell => cell.replace('.', ',');
  const FORMATTERS = {
    role: cell => (cell === 'staff' ? 'STAFF' : 'Student'),
    email: cell => cell.toUpperCase(),
    weekday: cell => ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'][cell - 1],
    startTime: cell => cell.replace(/^0/, ''),
    startDate: formatDate,
    endDate: formatDate,
    gpa: formatDecimal,
    termGpa: formatDecimal,
  };

  const rewriteCsv = (contents, delimiter, formatHeader) => {
    const [columns, ...rows] = parse(contents);
    const formatCell = (cell, index) =>
      ` ${FORMATTERS[columns[index]]?.(cell) ?? cell} `;
    return stringify(
      [
        ['Registrar export'],
        [],
        ['Notes', ...columns.map(formatHeader)],
        ...rows.flatMap(cells => [
          ['', ...cells.map(formatCell)],
          ['', ''],
        ]),
      ],
      {bom: true, delimiter, record_delimiter: 'windows'},
    );
  };

  test.each([
    [';', startCase],
    ['\t', constantCase],
  ])(
    'gives the same result with the delimiter %j',
    async (delimiter, formatHeader) => {
      const files = {};
      const fileNames = await readdir(SAMPLE_DIRECTORY, {recursive: true});
      for (const fileName of fileNames.filter(path.extname)) {
        const contents = await readFile(path.join(SAMPLE_DIRECTORY, fileName));
        files[fileName] = fileName.endsWith('.csv')
          ? rewriteCsv(contents, delimiter, formatHeader)
          : contents;
      }

      await importTables(project, {}, files);

      expect(await project.readEverything()).toEqual(expectedState);
      expect(await project.readPerson('P1002')).toMatchObject({
        fullName: '王小明',
        studentNumber: '0012346',
      });
    },
  );
});
