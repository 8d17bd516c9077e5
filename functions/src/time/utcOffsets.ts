import {tzOffset} from '@date-fns/tz';
import {millisecondsInWeek} from 'date-fns/constants';

import type {UtcOffsets} from '@contract';

/** Covers the tickets of a whole degree, and next year's semesters. */
const PAST_YEAR_COUNT = 5;
const FUTURE_YEAR_COUNT = 2;

const offsetsByZoneAndYear = new Map<string, UtcOffsets>();

/** Bisects, because the library's `tzScan` rounds a transition to the hour. */
const findTransitionMs = (
  getOffset: (instantMs: number) => number,
  startMs: number,
  endMs: number,
): number => {
  if (endMs - startMs === 1) {
    return endMs;
  }
  const middleMs = Math.floor((startMs + endMs) / 2);
  return getOffset(middleMs) === getOffset(startMs)
    ? findTransitionMs(getOffset, middleMs, endMs)
    : findTransitionMs(getOffset, startMs, middleMs);
};

const computeUtcOffsets = (timeZone: string, year: number): UtcOffsets => {
  const getOffset = (instantMs: number) =>
    tzOffset(timeZone, new Date(instantMs));
  const createPeriod = (instantMs: number) => ({
    startsAt: new Date(instantMs).toISOString(),
    offsetMinutes: getOffset(instantMs),
  });
  const firstMs = Date.UTC(year - PAST_YEAR_COUNT);
  const lastMs = Date.UTC(year + FUTURE_YEAR_COUNT + 1);

  const periods: UtcOffsets = [createPeriod(firstMs)];
  for (let startMs = firstMs; startMs < lastMs; startMs += millisecondsInWeek) {
    const endMs = startMs + millisecondsInWeek;
    if (getOffset(startMs) !== getOffset(endMs)) {
      periods.push(createPeriod(findTransitionMs(getOffset, startMs, endMs)));
    }
  }
  return periods;
};

/** Returns the UTC offsets of `timeZone` in the years around `nowMs`. Memoized. */
export const getUtcOffsets = (nowMs: number, timeZone: string): UtcOffsets => {
  const year = new Date(nowMs).getUTCFullYear();
  const key = `${timeZone} ${year}`;
  const offsets =
    offsetsByZoneAndYear.get(key) ?? computeUtcOffsets(timeZone, year);
  offsetsByZoneAndYear.set(key, offsets);
  return offsets;
};
