import {buildAcademics} from '../academics';

const SEMESTERS = [
  {
    id: 'spring',
    name: 'Spring',
    startDate: '2027-02-01',
    endDate: '2027-05-31',
  },
  {id: 'fall', name: 'Fall', startDate: '2026-09-01', endDate: '2026-12-20'},
  {
    id: 'summer',
    name: 'Summer',
    startDate: '2027-05-20',
    endDate: '2027-07-31',
  },
];

const COURSES_BY_ID = {
  algebra: {id: 'algebra', code: 'MATH 101', credits: 4, sessions: []},
  seminar: {id: 'seminar', code: '0042', credits: 0, sessions: []},
  writing: {id: 'writing', code: 'ENG 110', credits: 3, sessions: []},
};

const createTerm = (gradesByCourseId, standing = null) => ({
  enrollments: Object.entries(gradesByCourseId).map(([courseId, grade]) => ({
    courseId,
    grade,
  })),
  standing,
});

const fall = createTerm(
  {writing: 'B+'},
  {termGpa: 3.3, gpa: 3.5, creditsEarned: 30},
);
const spring = createTerm({algebra: null, seminar: null});

const buildOnDate = (today, termsBySemesterId) =>
  buildAcademics(
    {
      transcript: {termsBySemesterId},
      semesters: SEMESTERS,
      coursesById: COURSES_BY_ID,
    },
    today,
  );

test.each([
  ['on its first day', '2027-02-01', {fall}, 'spring'],
  ['on its last day', '2026-12-20', {fall, spring}, 'fall'],
  [
    'between semesters, when enrolled in the next',
    '2027-01-10',
    {fall, spring},
    'spring',
  ],
  [
    'between semesters, when not enrolled in the next',
    '2027-01-10',
    {fall},
    'fall',
  ],
  ['when two overlap', '2027-05-25', {spring}, 'spring'],
  ['after the last one', '2027-08-15', {}, 'summer'],
])('selects the semester %s', (_situation, today, terms, expectedId) => {
  expect(buildOnDate(today, terms).semester.id).toBe(expectedId);
});

test('has no semester before the first one, unless enrolled', () => {
  expect(buildOnDate('2026-01-01', {}).semester).toBeNull();
});

test('takes GPA and earned credits from the latest standing', () => {
  const gradedSpring = createTerm(
    {algebra: 'A'},
    {termGpa: 4, gpa: 3.6, creditsEarned: 34},
  );

  expect(
    buildOnDate('2027-08-15', {spring: gradedSpring, fall}).semester,
  ).toMatchObject({gpa: 3.6, creditsEarned: 34});
});

test('has no GPA before the first standing', () => {
  expect(buildOnDate('2027-04-01', {spring}).semester).toMatchObject({
    gpa: null,
    creditsEarned: 0,
  });
});

test("lists the semester's courses by code and sums their credits", () => {
  const {courses, semester} = buildOnDate('2027-04-01', {fall, spring});

  expect(courses.map(course => course.code)).toEqual(['0042', 'MATH 101']);
  expect(semester.creditsCurrent).toBe(4);
});

test('leaves a term with no grade and no term GPA out of the records', () => {
  expect(buildOnDate('2027-04-01', {fall, spring}).records).toMatchObject([
    {semesterId: 'fall'},
  ]);
});

test('lists records newest first, with graded courses only', () => {
  const partlyGraded = createTerm({algebra: 'A', seminar: null});

  expect(
    buildOnDate('2027-04-01', {fall, spring: partlyGraded}).records,
  ).toMatchObject([
    {
      semesterName: 'Spring',
      termGpa: null,
      grades: [{courseCode: 'MATH 101', grade: 'A'}],
    },
    {
      semesterName: 'Fall',
      termGpa: 3.3,
      grades: [{courseCode: 'ENG 110', grade: 'B+'}],
    },
  ]);
});
