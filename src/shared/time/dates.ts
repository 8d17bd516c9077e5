/** Arithmetic on `YYYY-MM-DD` dates. No result depends on the phone's time zone. */
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';

/** `pattern` is a date-fns format pattern. The default gives "Mon 1 Feb". */
export const formatDate = (date: string, pattern = 'EEE d MMM'): string =>
  format(parseISO(date), pattern);

export const shiftDate = (date: string, dayCount: number): string =>
  format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');

/** Returns `dayCount` consecutive dates. */
export const listDates = (firstDate: string, dayCount: number): string[] =>
  Array.from({length: dayCount}, (_, index) => shiftDate(firstDate, index));

export const countDaysBetween = (startDate: string, endDate: string): number =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** 1 is Monday and 7 is Sunday. */
export const getWeekday = (date: string): number => getISODay(parseISO(date));

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Returns "Today", "Tomorrow", "Yesterday" or a date such as "Mon 1 Feb". */
export const formatRelativeDate = (date: string, today: string): string =>
  RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatDate(date);
