import {formatCount} from '@/shared/lib/formatCount';
import {countDaysBetween, formatDate} from '@/shared/time';
import type {Semester} from '@contract';

import {countWeeksBetween} from './weeks';

const BETWEEN_SEMESTERS = 'Between semesters';

interface SemesterSummary {
  isInProgress: boolean;
  /** From 0 to 1. */
  elapsedFraction: number;
  title: string;
  captions: string[];
}

/** A semester includes its first and its last day. */
export const isInSemester = (semester: Semester, date: string): boolean =>
  semester.startDate <= date && date <= semester.endDate;

/** Names the calendar week that contains `date`, such as "Week 9 of 18". */
export const formatSemesterWeek = (
  semester: Semester | null,
  date: string,
): string => {
  if (!semester) {
    return BETWEEN_SEMESTERS;
  }
  const weekNumber = countWeeksBetween(semester.startDate, date) + 1;
  const weekCount = countWeeksBetween(semester.startDate, semester.endDate) + 1;
  return weekNumber >= 1 && weekNumber <= weekCount
    ? `Week ${weekNumber} of ${weekCount}`
    : BETWEEN_SEMESTERS;
};

const summarizeBreak = (
  elapsedFraction: number,
  caption: string,
): SemesterSummary => ({
  isInProgress: false,
  elapsedFraction,
  title: BETWEEN_SEMESTERS,
  captions: [caption],
});

export const summarizeSemester = (
  semester: Semester | null,
  today: string,
): SemesterSummary => {
  if (!semester) {
    return summarizeBreak(0, 'No semester dates yet');
  }
  const {name, startDate, endDate} = semester;
  const elapsedDayCount = countDaysBetween(startDate, today);
  const remainingDayCount = countDaysBetween(today, endDate);
  if (elapsedDayCount < 0) {
    const delay = formatCount(-elapsedDayCount, 'day');
    return summarizeBreak(0, `${name} starts in ${delay}`);
  }
  if (remainingDayCount < 0) {
    return summarizeBreak(
      1,
      `${name} ended on ${formatDate(endDate, 'd MMM')}`,
    );
  }
  const isLastDay = remainingDayCount === 0;
  return {
    isInProgress: true,
    // A one-day semester would divide 0 by 0.
    elapsedFraction: isLastDay
      ? 1
      : elapsedDayCount / countDaysBetween(startDate, endDate),
    title: name,
    captions: [
      formatSemesterWeek(semester, today),
      isLastDay ? 'Last day' : `${formatCount(remainingDayCount, 'day')} left`,
    ],
  };
};
