import {toCampusDateTime} from '@functions/time/campusTime';

/** Returns `YYYY-MM-DD HH:mm:ss`, which spreadsheets read as a date and time. */
export const formatCampusTime = (
  instant: string | null | undefined,
  timeZone: string,
): string | null =>
  instant
    ? toCampusDateTime(Date.parse(instant), timeZone).replace('T', ' ')
    : null;
