/** Valid rows of the university's files. The last argument overrides any column. */

export const createPerson = (id: string, overrides = {}) => ({
  id,
  role: 'student',
  email: `${id}@example.edu`,
  fullName: `Student ${id}`,
  cardCode: `card-${id}`,
  ...overrides,
});

export const createCourse = (id: string, overrides = {}) => ({
  id,
  code: id,
  title: `Course ${id}`,
  credits: 3,
  semesterId: 'spring',
  ...overrides,
});

export const createClass = (courseId: string, overrides = {}) => ({
  courseId,
  weekday: 1,
  startTime: '09:00',
  endTime: '10:00',
  kind: 'lecture',
  ...overrides,
});

export const createEvent = (id: string, overrides = {}) => ({
  id,
  title: 'Graduation',
  venue: 'Great Hall',
  startsAt: '2027-04-01 10:00',
  endsAt: '2027-04-01 20:00',
  maxGuestsPerTicket: 2,
  ...overrides,
});

export const SEMESTERS = [
  {
    id: 'fall',
    name: 'Fall 2026',
    startDate: '2026-09-01',
    endDate: '2026-12-18',
  },
  {
    id: 'spring',
    name: 'Spring 2027',
    startDate: '2027-02-01',
    endDate: '2027-05-31',
  },
];

/** An instant in the spring semester, during the default event. */
export const NOW = '2027-04-01T12:00:00Z';
