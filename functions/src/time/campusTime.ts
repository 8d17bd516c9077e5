import {tz, tzOffset} from '@date-fns/tz';
import {millisecondsInMinute} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';

/** Returns the local `YYYY-MM-DDTHH:mm:ss` of `instantMs` in `timeZone`. */
export const toCampusDateTime = (
  instantMs: number,
  timeZone: string,
): string => {
  const offsetMs =
    tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
  return new Date(instantMs + offsetMs).toISOString().slice(0, 19);
};

/** Returns the local `YYYY-MM-DD` of `instantMs` in `timeZone`. */
export const toCampusDate = (instantMs: number, timeZone: string): string =>
  toCampusDateTime(instantMs, timeZone).slice(0, 10);

/** Parses ISO 8601 to Unix milliseconds. Text with no offset is in `timeZone`. */
export const parseCampusDateTime = (
  isoText: string,
  timeZone: string,
): number => parseISO(isoText, {in: tz(timeZone)}).getTime();
