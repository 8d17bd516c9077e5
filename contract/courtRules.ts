import type {Slot} from './courts';

/** A started slot can be neither booked nor cancelled, and is no future booking. */
export const hasStarted = (
  {startsAt}: Pick<Slot, 'startsAt'>,
  nowMs: number,
): boolean => nowMs >= Date.parse(startsAt);
