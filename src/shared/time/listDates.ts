import {shiftDate} from './dates';

/** Returns `dayCount` consecutive `YYYY-MM-DD` dates. */
export const listDates = (firstDate: string, dayCount: number): string[] =>
  Array.from({length: dayCount}, (_, index) => shiftDate(firstDate, index));
