export type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** `time` is `HH:mm`. The evening lasts through the night. */
export const getDayPeriod = (time: string): DayPeriod => {
  if (time < '05:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
};
