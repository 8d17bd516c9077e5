import {daysInWeek} from 'date-fns/constants';

import {
  countDaysBetween,
  formatDate,
  getWeekday,
  listDates,
  shiftDate,
} from '@/shared/time';

/** Returns the Monday of the week that contains `date`. */
const getWeekStart = (date: string): string =>
  shiftDate(date, 1 - getWeekday(date));

/** Returns Monday to Sunday of the week that contains `date`. */
export const listWeekDates = (date: string): string[] =>
  listDates(getWeekStart(date), daysInWeek);

/** Counts calendar weeks, so a Sunday and the next day are one week apart. */
export const countWeeksBetween = (startDate: string, endDate: string): number =>
  countDaysBetween(getWeekStart(startDate), getWeekStart(endDate)) / daysInWeek;

/** Formats the week that contains `date`: "5 – 11 Apr" or "29 Mar – 4 Apr". */
export const formatWeekRange = (date: string): string => {
  const monday = getWeekStart(date);
  const sunday = shiftDate(monday, daysInWeek - 1);
  const isOneMonth = formatDate(monday, 'M') === formatDate(sunday, 'M');
  const start = formatDate(monday, isOneMonth ? 'd' : 'd MMM');
  return `${start} – ${formatDate(sunday, 'd MMM')}`;
};
