import {daysInWeek} from 'date-fns/constants';

import {getWeekday, listDates, type CampusCalendar} from '@/shared/time';
import type {ClassSession, Semester} from '@contract';

import type {EnrolledCourse} from './courses';
import {isInSemester} from './semester';

export interface Timetable {
  semester: Semester | null;
  courses: EnrolledCourse[];
  calendar: CampusCalendar;
}

/** A weekly class session on one campus date. */
export interface ClassOccurrence extends ClassSession {
  course: EnrolledCourse;
  date: string;
  startsAtMs: number;
  endsAtMs: number;
}

export interface ScheduleDay {
  date: string;
  classes: ClassOccurrence[];
}

/** Returns the classes of `date` in order of start time. */
export const listClassesOnDate = (
  {semester, courses, calendar}: Timetable,
  date: string,
): ClassOccurrence[] => {
  if (!semester || !isInSemester(semester, date)) {
    return [];
  }
  const weekday = getWeekday(date);
  return courses
    .flatMap(course => course.sessions.map(session => ({...session, course})))
    .filter(session => session.weekday === weekday)
    .map(session => ({
      ...session,
      date,
      startsAtMs: calendar.getInstantMs(date, session.startTime),
      endsAtMs: calendar.getInstantMs(date, session.endTime),
    }))
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
};

export const isInProgress = (
  occurrence: ClassOccurrence,
  nowMs: number,
): boolean => occurrence.startsAtMs <= nowMs && nowMs < occurrence.endsAtMs;

export const listCurrentClasses = (
  timetable: Timetable,
  nowMs: number,
): ClassOccurrence[] =>
  listClassesOnDate(timetable, timetable.calendar.getDate(nowMs)).filter(
    occurrence => isInProgress(occurrence, nowMs),
  );

/** Returns the next class to start, with any others that start at the same time. */
export const listNextClasses = (
  timetable: Timetable,
  nowMs: number,
): ClassOccurrence[] => {
  const {semester, calendar} = timetable;
  const today = calendar.getDate(nowMs);
  const firstDate =
    semester && today < semester.startDate ? semester.startDate : today;
  // The eighth day holds the repeat of a class that has already started today.
  const upcomingClasses = listDates(firstDate, daysInWeek + 1)
    .flatMap(date => listClassesOnDate(timetable, date))
    .filter(({startsAtMs}) => startsAtMs > nowMs);
  return upcomingClasses.filter(
    ({startsAtMs}) => startsAtMs === upcomingClasses[0]?.startsAtMs,
  );
};
