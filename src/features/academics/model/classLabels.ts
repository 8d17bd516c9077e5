import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';

import {formatDate, formatRelativeDate} from '@/shared/time';
import type {ClassSession} from '@contract';

import {isInProgress, type ClassOccurrence} from './timetable';

const KIND_LABELS = {lecture: 'Lecture', lab: 'Lab', tutorial: 'Tutorial'};
const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const formatKind = ({kind}: ClassSession): string => KIND_LABELS[kind];

export const formatRoom = ({room}: ClassSession): string => room ?? 'No room';

export const formatTimeRange = ({startTime, endTime}: ClassSession): string =>
  `${startTime}–${endTime}`;

/** Returns a text such as "Mon 09:00–10:20". */
export const formatWeeklyTime = (session: ClassSession): string =>
  `${WEEKDAY_LABELS[session.weekday - 1]} ${formatTimeRange(session)}`;

/** Names a grid block. The name starts with the block's text, for voice control. */
export const describeClass = (occurrence: ClassOccurrence): string => {
  const {course, date, startTime, endTime} = occurrence;
  return [
    course.code,
    startTime,
    formatKind(occurrence),
    formatRoom(occurrence),
    course.title,
    `${formatDate(date, 'EEEE')} ${startTime} to ${endTime}`,
  ].join(', ');
};

const formatDuration = (durationMs: number): string => {
  const totalMinutes = Math.ceil(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

/** Returns a text such as "Tomorrow", "in 25 min", "Now · 20 min left" or "Ended". */
export const formatClassStatus = (
  occurrence: ClassOccurrence,
  nowMs: number,
  today: string,
): string => {
  if (nowMs >= occurrence.endsAtMs) {
    return 'Ended';
  }
  if (isInProgress(occurrence, nowMs)) {
    return `Now · ${formatDuration(occurrence.endsAtMs - nowMs)} left`;
  }
  return occurrence.date === today
    ? `in ${formatDuration(occurrence.startsAtMs - nowMs)}`
    : formatRelativeDate(occurrence.date, today);
};
