import {importTables} from './support/adminProject';
import {createImportedCampus} from './support/importedCampus';
import {createClass, createCourse, SEMESTERS} from './support/rows';

let campus;
let personId;

beforeEach(async () => {
  campus = await createImportedCampus();
  personId = campus.student.row.id;
  await importTables(campus, {
    semesters: SEMESTERS,
    courses: [
      createCourse('math', {semesterId: 'fall'}),
      createCourse('law'),
      createCourse('art'),
      createCourse('music'),
    ],
    classes: [
      createClass('law', {room: 'L1'}),
      createClass('art', {weekday: 2, room: 'A1'}),
    ],
    enrollments: [
      {personId, courseId: 'math', grade: 'A-'},
      {personId, courseId: 'law'},
      {personId, courseId: 'art'},
    ],
    standings: [
      {personId, semesterId: 'fall', termGpa: 3.7, gpa: 3.5, creditsEarned: 60},
    ],
  });
});

afterEach(() => campus.close());

const getProfileAfterImport = async tables => {
  await importTables(campus, tables);
  return campus.student.call('getProfile');
};

const FALL_RECORD = {
  semesterName: 'Fall 2026',
  termGpa: 3.7,
  grades: [{courseCode: 'math', grade: 'A-'}],
};

test('a course that the file no longer lists leaves the timetable', async () => {
  const profile = await getProfileAfterImport({
    enrollments: [{personId, courseId: 'law'}],
  });

  expect(profile).toMatchObject({
    courses: [{code: 'law'}],
    classSessions: [{room: 'L1'}],
  });
});

test('dropped removes the last course of a semester', async () => {
  const profile = await getProfileAfterImport({
    enrollments: [{personId, courseId: 'law', dropped: 'yes'}],
  });

  expect(profile).toMatchObject({courses: [], classSessions: []});
});

test('a file for this term keeps earlier grades', async () => {
  const {records} = await getProfileAfterImport({
    enrollments: [{personId, courseId: 'music', grade: ''}],
  });

  expect(records).toMatchObject([FALL_RECORD]);
});

test('absent columns keep the grade and the term GPA', async () => {
  const profile = await getProfileAfterImport({
    enrollments: [{personId, courseId: 'math'}],
    standings: [{personId, semesterId: 'fall', gpa: 3.6, creditsEarned: 63}],
  });

  expect(profile).toMatchObject({
    semester: {gpa: 3.6, creditsEarned: 63},
    records: [FALL_RECORD],
  });
});

test('a moved class leaves its old time, and other courses keep theirs', async () => {
  const {classSessions} = await getProfileAfterImport({
    classes: [createClass('law', {weekday: 'Sat', room: 'L2'})],
  });

  expect(classSessions).toMatchObject([
    {weekday: 2, room: 'A1'},
    {weekday: 6, room: 'L2'},
  ]);
});

test('an absent room column keeps the room of a class that has not moved', async () => {
  const {classSessions} = await getProfileAfterImport({
    classes: [createClass('law', {endTime: '11:00'})],
  });

  expect(classSessions).toContainEqual(
    expect.objectContaining({endTime: '11:00', room: 'L1'}),
  );
});

test('a renamed course keeps its class times', async () => {
  const {classSessions} = await getProfileAfterImport({
    courses: [createCourse('law', {title: 'Torts'})],
  });

  expect(classSessions).toHaveLength(2);
});

test('refuses to reuse the id of a graded course for another semester', async () => {
  await expect(
    importTables(campus, {courses: [createCourse('math')]}),
  ).rejects.toThrow('"math" has enrollments in another semester');
});

test('moves a course without enrollments to another semester', async () => {
  const {courses} = await importTables(campus, {
    courses: [createCourse('music', {semesterId: 'fall'})],
  });

  expect(courses.changed).toBe(1);
});
