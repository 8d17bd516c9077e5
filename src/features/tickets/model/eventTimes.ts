import {
  formatDate,
  formatRelativeDate,
  type CampusCalendar,
} from '@/shared/time';
import type {CampusEvent} from '@contract';

const getYear = (date: string) => date.slice(0, 4);

/** Returns "Today, 14:05", "Mon 1 Feb, 14:05" or, in another year, "Sun 1 Feb 2026, 14:05". */
export const formatInstant = (
  instant: string,
  calendar: CampusCalendar,
  today: string,
): string => {
  const date = calendar.getDate(instant);
  const dateText =
    getYear(date) === getYear(today)
      ? formatRelativeDate(date, today)
      : formatDate(date, 'EEE d MMM yyyy');
  return `${dateText}, ${calendar.getTime(instant)}`;
};

/** Includes the end date only if it differs from the start date. */
export const formatEventPeriod = (
  {startsAt, endsAt}: CampusEvent,
  calendar: CampusCalendar,
  today: string,
): string => {
  const startText = formatInstant(startsAt, calendar, today);
  return calendar.getDate(startsAt) === calendar.getDate(endsAt)
    ? `${startText}–${calendar.getTime(endsAt)}`
    : `${startText} – ${formatInstant(endsAt, calendar, today)}`;
};
