import {truncate} from 'node:fs/promises';
import path from 'node:path';

import {range} from 'es-toolkit';

import {importDirectory} from '@admin/import/importDirectory';

import {createAdminProject, importTables} from './support/adminProject';
import {
  createClass,
  createCourse,
  createEvent,
  createPerson,
  SEMESTERS,
} from './support/rows';
import {runWithDirectory} from '../../dev/campus/importFiles';

let project;

beforeEach(() => {
  project = createAdminProject();
});

afterEach(() => project.close());

const listFaults = async (tables, files) => {
  const error = await importTables(project, tables, files).catch(
    thrown => thrown,
  );
  return error.message.split('\n').slice(0, -1);
};

test('reports every fault by file, line, column and cause', async () => {
  const faults = await listFaults({
    people: [
      createPerson('ann'),
      createPerson('bo', {email: 'ANN@example.edu'}),
      createPerson('cy', {cardCode: 'CARD-ANN'}),
      createPerson('di', {role: 'dean', fullName: ''}),
      createPerson('ed'),
      createPerson('ed'),
    ],
    semesters: [{...SEMESTERS[0], endDate: '03/04/2027'}],
    links: [
      {
        id: 'portal',
        label: 'Portal',
        url: 'http://example.edu',
        audience: 'all',
      },
    ],
  });

  expect(faults).toEqual([
    'links.csv, line 2, column url: "http://example.edu" is not a URL that starts with https: or mailto: or tel:',
    'people.csv, line 3, column email: "ann@example.edu" is already the email on line 2',
    'people.csv, line 4, column cardCode: "CARD-ANN" is already the cardCode on line 2',
    'people.csv, line 5, column role: "dean" is not one of: student, staff',
    'people.csv, line 5, column fullName: is empty',
    'people.csv, line 7, column id: "ed" is also on line 6',
    'semesters.csv, line 2, column endDate: "03/04/2027" could be 2027-04-03 or 2027-03-04. Write it as YYYY-MM-DD',
  ]);
});

test('writes nothing when one file has a fault', async () => {
  const tables = {
    people: [createPerson('ann')],
    gates: [{id: 'a/b', name: 'Gate'}],
  };

  await expect(importTables(project, tables)).rejects.toThrow(
    'Found 1 fault. Nothing was written.',
  );
  expect(await project.readEverything()).toEqual({});
});

test('reports each kind of unknown reference', async () => {
  const faults = await listFaults({
    courses: [createCourse('law', {semesterId: 'x'})],
    classes: [createClass('x')],
    enrollments: [{personId: 'x', courseId: 'x'}],
    standings: [{personId: 'x', semesterId: 'x', gpa: 3, creditsEarned: 9}],
    events: [createEvent('ball', {gateIds: 'x'})],
    tickets: [{eventId: 'x', ownerId: 'x'}],
  });

  expect(faults).toEqual(
    [
      ['classes', 'courseId', 'courses'],
      ['courses', 'semesterId', 'semesters'],
      ['enrollments', 'personId', 'people'],
      ['enrollments', 'courseId', 'courses'],
      ['events', 'gateIds', 'gates'],
      ['standings', 'personId', 'people'],
      ['standings', 'semesterId', 'semesters'],
      ['tickets', 'eventId', 'events'],
      ['tickets', 'ownerId', 'people'],
    ].map(
      ([file, column, target]) =>
        `${file}.csv, line 2, column ${column}: "x" is not an id in ${target}.csv or in an earlier import`,
    ),
  );
});

test('does not report a reference to a row that has its own fault', async () => {
  const faults = await listFaults({
    semesters: [{...SEMESTERS[1], name: ''}],
    courses: [createCourse('law')],
  });

  expect(faults).toEqual(['semesters.csv, line 2, column name: is empty']);
});

test('does not report a reference into a file that is not UTF-8', async () => {
  const faults = await listFaults(
    {courses: [createCourse('law')]},
    {'semesters.csv': Buffer.from('Été', 'latin1')},
  );

  expect(faults).toEqual([
    'semesters.csv: is not UTF-8 text. Save it again as "CSV UTF-8"',
  ]);
});

test.each([
  [
    'semesters',
    {...SEMESTERS[1], endDate: '2027-01-31'},
    'endDate: "2027-01-31" is not after startDate',
  ],
  [
    'classes',
    createClass('law', {endTime: '8:00'}),
    'endTime: "8:00" is not after startTime',
  ],
  [
    'events',
    createEvent('ball', {endsAt: '2027-04-01 9:00'}),
    'endsAt: "2027-04-01 9:00" is not after startsAt',
  ],
  [
    'events',
    createEvent('ball', {doorsOpenAt: '2027-04-01 11:00'}),
    'doorsOpenAt: is after startsAt',
  ],
  [
    'courts',
    {id: 'a', name: 'A', sport: 'Tennis', openHour: 10, closeHour: 9},
    'closeHour: "9" is not after openHour',
  ],
])('reports times out of order in %s.csv', async (name, row, fault) => {
  expect(await listFaults({[name]: [row]})).toEqual([
    `${name}.csv, line 2, column ${fault}`,
  ]);
});

test('refuses to move an event before its stored door time', async () => {
  await importTables(project, {
    events: [createEvent('ball', {doorsOpenAt: '2027-04-01 9:00'})],
  });

  expect(
    await listFaults({
      events: [createEvent('ball', {startsAt: '2027-03-01 10:00'})],
    }),
  ).toEqual([expect.stringContaining('the stored time is after startsAt')]);
});

test('refuses more classes and courses than the stated limits', async () => {
  const courseIds = range(51).map(String);
  const faults = await listFaults({
    people: [createPerson('ann')],
    semesters: SEMESTERS,
    courses: courseIds.map(id => createCourse(id)),
    classes: courseIds.map(room => createClass('0', {room})),
    enrollments: courseIds.map(courseId => ({personId: 'ann', courseId})),
  });

  expect(faults).toEqual([
    expect.stringContaining('more than 50 classes a week'),
    expect.stringContaining('more than 50 courses in one semester'),
  ]);
});

test('refuses a file past the size limit', async () => {
  const result = runWithDirectory({'people.csv': ''}, async directory => {
    await truncate(path.join(directory, 'people.csv'), 50_000_001);
    return importDirectory(project, directory);
  });

  await expect(result).rejects.toThrow('people.csv: is larger than 50 MB');
});

test('refuses a directory that holds no known file', async () => {
  await expect(
    importTables(project, {students: [createPerson('ann')]}),
  ).rejects.toThrow('holds none of these: people.csv');
});
