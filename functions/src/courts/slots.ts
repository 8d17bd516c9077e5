import {millisecondsInDay} from 'date-fns/constants';

import {LIMITS, type Slot} from '@contract';

import type {CourtDocument} from '../store';
import {parseCampusDateTime, toCampusDateTime} from '../time/campusTime';

export const isInBookingWindow = (date: string, today: string): boolean => {
  // A date with no time parses as UTC, where every day has 24 hours.
  const dayOffset = (Date.parse(date) - Date.parse(today)) / millisecondsInDay;
  return dayOffset >= 0 && dayOffset < LIMITS.bookingWindowDays;
};

/** Returns the slots of `court` on `date`, without an hour that a DST change skips. */
export const listOpenSlots = (
  {openHour, closeHour}: CourtDocument,
  date: string,
  timeZone: string,
): Omit<Slot, 'state'>[] => {
  const slots = [];
  for (let startHour = openHour; startHour < closeHour; startHour += 1) {
    const localStart = `${date}T${String(startHour).padStart(2, '0')}:00:00`;
    const startMs = parseCampusDateTime(localStart, timeZone);
    if (toCampusDateTime(startMs, timeZone) === localStart) {
      slots.push({startHour, startsAt: new Date(startMs).toISOString()});
    }
  }
  return slots;
};
