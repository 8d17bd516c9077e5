import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

import type {UtcOffsets} from '@contract';

/** An ISO 8601 timestamp, or Unix time in milliseconds. */
type Instant = string | number;

/**
 * Converts between instants and campus time with the server's offset table,
 * because Hermes lacks the `Intl` features that time zone libraries need.
 */
export const createCampusCalendar = (utcOffsets: UtcOffsets) => {
  const periodsNewestFirst = utcOffsets
    .map(period => ({...period, startsAtMs: Date.parse(period.startsAt)}))
    .reverse();

  const getOffsetMs = (instantMs: number) => {
    const period =
      periodsNewestFirst.find(({startsAtMs}) => startsAtMs <= instantMs) ??
      utcOffsets[0];
    return period.offsetMinutes * millisecondsInMinute;
  };

  const toLocalIso = (instant: Instant) => {
    const instantMs = new Date(instant).getTime();
    return new Date(instantMs + getOffsetMs(instantMs)).toISOString();
  };

  return {
    /** Returns `YYYY-MM-DD`. */
    getDate: (instant: Instant) => toLocalIso(instant).slice(0, 10),
    /** Returns `HH:mm`. */
    getTime: (instant: Instant) => toLocalIso(instant).slice(11, 16),
    /** A skipped or repeated time resolves with the offset before the transition. */
    getInstantMs: (date: string, time: string) => {
      const localMs = Date.parse(`${date}T${time}:00Z`);
      const offsetBeforeMs = getOffsetMs(localMs - millisecondsInDay);
      const offsetAfterMs = getOffsetMs(localMs + millisecondsInDay);
      const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
        candidateMs => getOffsetMs(localMs - candidateMs) === candidateMs,
      );
      return localMs - (offsetMs ?? offsetBeforeMs);
    },
  };
};

export type CampusCalendar = ReturnType<typeof createCampusCalendar>;
