import {formatRelativeDate, listDates} from '@/shared/time';
import {hasStarted, LIMITS, type Court, type Slot} from '@contract';

/** One hour on one court. */
export interface CourtSlot extends Omit<Slot, 'state'> {
  court: Court;
  date: string;
}

export const listBookableDates = (today: string): string[] =>
  listDates(today, LIMITS.bookingWindowDays);

export const listFutureSlots = (slots: Slot[], nowMs: number): Slot[] =>
  slots.filter(slot => !hasStarted(slot, nowMs));

/** Returns "08:00" for 8 and "24:00" for 24. */
export const formatHour = (hour: number): string =>
  `${String(hour).padStart(2, '0')}:00`;

export const formatHourRange = (startHour: number, endHour: number): string =>
  `${formatHour(startHour)}–${formatHour(endHour)}`;

/** Returns "Tomorrow, 08:00–09:00". */
export const formatSlotPeriod = (
  {date, startHour}: Pick<CourtSlot, 'date' | 'startHour'>,
  today: string,
): string =>
  `${formatRelativeDate(date, today)}, ${formatHourRange(startHour, startHour + 1)}`;
