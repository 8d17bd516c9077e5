import {exec} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

import {parse} from 'csv-parse/sync';

import {importDirectory} from '@admin/import/importDirectory';

import {createAdminProject} from './support/adminProject';
import {runAdmin, SAMPLE_DIRECTORY} from './support/runAdmin';
import {runWithDirectory} from '../../dev/campus/importFiles';

let project;

beforeEach(async () => {
  project = createAdminProject();
  await importDirectory(project, SAMPLE_DIRECTORY);
});

afterEach(() => project.close());

const runCommand = (...commandArguments) =>
  runAdmin([...commandArguments, '--project', project.projectId]);

const runImport = (files, ...options) =>
  runWithDirectory(files, directory =>
    runCommand('import', directory, ...options),
  );

describe('a successful import', () => {
  const FILES = {
    'Gates.CSV': 'id,name,actve\ngate-1,Main Gate,no\ngate-9,Gate 9,no',
    'enrolments.csv': '',
  };

  test('prints only the counts to stdout, and exits with 0', async () => {
    expect(await runImport(FILES)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(
        /^gates: +1 added, 1 changed, 0 unchanged\n$/,
      ),
    });
  });

  test('names the project', async () => {
    const {stderr} = await runImport(FILES);

    expect(stderr).toContain(`Project: ${project.projectId}`);
  });

  test('warns of the files and columns that it ignores', async () => {
    const {stderr} = await runImport(FILES);

    expect(stderr).toContain('Ignored the file "enrolments.csv"');
    expect(stderr).toContain('Ignored the column "actve" of Gates.CSV');
  });
});

test('import --dry-run writes nothing', async () => {
  const before = await project.readEverything();

  const {stdout} = await runImport(
    {'gates.csv': 'id,name\ngate-9,Gate 9'},
    '--dry-run',
  );

  expect(stdout).toContain('Dry run: nothing was written.');
  expect(await project.readEverything()).toEqual(before);
});

test('import prints its faults and exits with 1', async () => {
  expect(await runImport({'gates.csv': 'id,name\ngate-9,'})).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('gates.csv, line 2, column name: is empty'),
  });
});

test('import --help states the size limits', async () => {
  const {stdout} = await runAdmin(['import', '--help']);

  expect(stdout).toContain('50 MB and 500,000 lines');
});

test('suspend and reinstate change the named person', async () => {
  const suspension = await runCommand('suspend', '0012345');
  const reinstatement = await runCommand('reinstate', 'c-70418');

  expect(suspension.stdout).toContain('Suspended Lena Fischer');
  expect(reinstatement.stdout).toContain('Reinstated Lena Fischer');
  expect(await project.readPerson('P1001')).toMatchObject({isSuspended: false});
});

test('sign-out stores the cut-off time', async () => {
  await runCommand('sign-out', 'lena.fischer@university.example');

  expect(await project.readPerson('P1001')).toMatchObject({
    sessionsRevokedAt: expect.any(String),
  });
});

test('an unknown person exits with 1', async () => {
  expect(await runCommand('suspend', '12345')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No one has'),
  });
});

test('attendees writes only CSV to stdout', async () => {
  const {stdout, stderr} = await runCommand('attendees', 'welcome-2027');

  expect(parse(stdout, {columns: true})).toMatchObject([{name: '王小明'}]);
  expect(stderr).toContain('Rows: 1');
});

test('an export succeeds when stdout and stderr share a socket', async () => {
  const {stdout} = await promisify(exec)(
    `npm run --silent admin -- attendees welcome-2027 --project ${project.projectId} 2>&1`,
  );

  expect(stdout).toContain('Rows: 1');
});

test('entries --output writes to the file', async () => {
  const csv = await runWithDirectory({}, async directory => {
    const outputPath = path.join(directory, 'entries.csv');
    await runCommand(
      'entries',
      '--from=2027-03-04',
      '--to=2027-03-05',
      '--output',
      outputPath,
    );
    return readFile(outputPath, 'utf8');
  });

  expect(csv).toContain('scannedAt,gate,result');
});

test('entries exits with 1 when it cannot write its output', async () => {
  // More scans than a stream buffers, so the query is still open at the failure.
  const batch = project.store.database.batch();
  for (let index = 0; index < 200; index++) {
    batch.create(project.store.scans.doc(), {
      scannedAt: '2027-03-04T18:00:00.000Z',
    });
  }
  await batch.commit();

  const result = await runWithDirectory({}, directory =>
    runCommand(
      'entries',
      '--from=2027-03-04',
      '--to=2027-03-05',
      '--output',
      path.join(directory, 'missing/entries.csv'),
    ),
  );

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('no such file or directory'),
  });
});

test('a command without --project exits with 1', async () => {
  expect(await runAdmin(['suspend', '0012345'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--project'),
  });
});

test('a command refuses to use one emulator without the other', async () => {
  const result = await runAdmin(
    ['attendees', 'welcome-2027', '--project', project.projectId],
    {FIREBASE_AUTH_EMULATOR_HOST: ''},
  );

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Set both'),
  });
});
