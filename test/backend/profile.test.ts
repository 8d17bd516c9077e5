import {createTestCampus} from '../support/backend';

let campus;

beforeAll(async () => {
  campus = await createTestCampus({
    timeZone: 'Europe/Berlin',
    now: '2027-04-01T10:00:00Z',
  });
});

afterAll(() => campus.close());

test('returns the user with the photo, and no stored field beyond the contract', async () => {
  const student = await campus.addStudent();
  const photo = await campus.addPhoto(student);

  const {user} = await student.call('getProfile');

  expect(user).toEqual({
    id: student.id,
    role: 'student',
    email: student.email,
    fullName: student.fullName,
    photoUrl: photo.url,
    cardCode: student.cardCode,
    isCardActive: true,
    studentNumber: student.studentNumber,
    staffNumber: null,
    school: student.school,
    program: student.program,
    degree: student.degree,
  });
});

test.each([{isSuspended: true}, {isActive: false}])(
  'reports the card as inactive for %o',
  async fields => {
    const student = await campus.addStudent(fields);

    const {user} = await student.call('getProfile');

    expect(user.isCardActive).toBe(false);
  },
);

test('joins the transcript with its semesters and courses', async () => {
  const student = await campus.addStudent();
  const fall = await campus.addSemester({
    name: 'Fall 2026',
    startDate: '2026-09-01',
    endDate: '2026-12-20',
  });
  const spring = await campus.addSemester({
    name: 'Spring 2027',
    startDate: '2027-02-01',
    endDate: '2027-05-31',
  });
  const session = {
    weekday: 6,
    startTime: '07:00',
    endTime: '08:30',
    room: null,
    kind: 'lab',
  };
  const pastCourse = await campus.addCourse(fall, {code: 'CS 101'});
  const currentCourse = await campus.addCourse(spring, {sessions: [session]});
  await campus.addTranscript(student, [
    {
      semester: fall,
      courses: [{...pastCourse, grade: 'A-'}],
      standing: {termGpa: 3.7, gpa: 3.55, creditsEarned: 64},
    },
    {semester: spring, courses: [currentCourse]},
  ]);

  expect(await student.call('getProfile')).toMatchObject({
    semester: {
      name: 'Spring 2027',
      gpa: 3.55,
      creditsEarned: 64,
      creditsCurrent: 4,
    },
    courses: [{id: currentCourse.id, code: 'CS 201'}],
    classSessions: [{...session, courseId: currentCourse.id}],
    records: [
      {
        semesterName: 'Fall 2026',
        termGpa: 3.7,
        grades: [{courseCode: 'CS 101', grade: 'A-'}],
      },
    ],
  });
});

test("returns the links of the caller's audience, in file order", async () => {
  const officer = await campus.addStaff();
  await campus.addLink({label: 'Website', audience: 'all', sortIndex: 3});
  await campus.addLink({
    label: 'Self service',
    audience: 'staff',
    sortIndex: 2,
  });
  await campus.addLink({label: 'Library', audience: 'student', sortIndex: 1});
  await campus.addLink({label: 'Visit us', audience: 'guest', sortIndex: 0});

  const {quickLinks} = await officer.call('getProfile');

  expect(quickLinks.map(link => link.label)).toEqual([
    'Self service',
    'Website',
  ]);
});

describe('gates', () => {
  beforeAll(() =>
    Promise.all(
      ['Gate 10', 'Gate 2', 'Dormitory'].map(name => campus.addGate({name})),
    ),
  );

  test('are in natural order for staff', async () => {
    const officer = await campus.addStaff();

    const {gates} = await officer.call('getProfile');

    expect(gates.map(gate => gate.name)).toEqual([
      'Dormitory',
      'Gate 2',
      'Gate 10',
    ]);
  });

  test('are withheld from a student', async () => {
    const student = await campus.addStudent();

    expect((await student.call('getProfile')).gates).toEqual([]);
  });
});

test("includes the campus's daylight saving transitions", async () => {
  const student = await campus.addStudent();

  const {utcOffsets} = await student.call('getProfile');

  expect(utcOffsets).toContainEqual({
    startsAt: '2027-03-28T01:00:00.000Z',
    offsetMinutes: 120,
  });
});

test('a fresh account has empty lists', async () => {
  const student = await campus.addStudent();

  expect(await student.call('getProfile')).toMatchObject({
    user: {photoUrl: ''},
    courses: [],
    classSessions: [],
    records: [],
  });
  expect(await student.call('getTickets')).toEqual({tickets: []});
  expect((await student.call('listCourts')).bookings).toEqual([]);
});
