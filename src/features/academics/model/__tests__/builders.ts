import fc from 'fast-check';

import {createCampusCalendar, shiftDate} from '@/shared/time';

import {joinCourses} from '../courses';

export const PROPERTY_OPTIONS = {seed: 2027};

/** Starts and ends on a Monday. */
export const SEMESTER = {
  id: 'spring',
  name: 'Spring 2027',
  startDate: '2027-02-01',
  endDate: '2027-05-31',
  gpa: 3.5,
  creditsEarned: 93,
  creditsCurrent: 12,
};

export const createCourse = id => ({
  id,
  code: id,
  title: id,
  credits: 4,
  semesterId: SEMESTER.id,
});

export const createSession = (weekday, startTime, endTime) => ({
  courseId: 'course',
  weekday,
  startTime,
  endTime,
  room: 'Hall 1',
  kind: 'lecture',
});

export const createFixedOffsets = offsetMinutes => [
  {startsAt: '2026-01-01T00:00:00Z', offsetMinutes},
];

export const createTimetable = (
  sessions,
  utcOffsets = createFixedOffsets(0),
) => ({
  semester: SEMESTER,
  courses: joinCourses(
    [createCourse('course')],
    sessions.map((session, index) => ({...session, id: `session-${index}`})),
  ),
  calendar: createCampusCalendar(utcOffsets),
});

const formatMinuteOfDay = minuteOfDay =>
  new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);

/** A date from a month before `SEMESTER` to a month after it. */
export const dateArbitrary = fc
  .nat(180)
  .map(dayCount => shiftDate('2027-01-01', dayCount));

export const sessionArbitrary = fc
  .tuple(
    fc.integer({min: 1, max: 7}),
    fc.nat(20 * 60),
    fc.integer({min: 1, max: 239}),
  )
  .map(([weekday, start, duration]) =>
    createSession(
      weekday,
      formatMinuteOfDay(start),
      formatMinuteOfDay(start + duration),
    ),
  );
