import {minutesInHour} from 'date-fns/constants';

import type {Interval} from './lanes';

const MIN_HOUR_HEIGHT = 60;

/** `start` and `end` are minutes of the day. */
interface TimeSpan extends Interval {
  minHeight: number;
}

export interface TimeAxis {
  startHour: number;
  hourCount: number;
  hourHeight: number;
}

/** `time` is `HH:mm`. */
export const toMinuteOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));

/** Covers `spans` in whole hours, at a scale that gives each its `minHeight`. */
export const createTimeAxis = (spans: TimeSpan[]): TimeAxis => {
  const firstMinute = Math.min(...spans.map(({start}) => start));
  const lastMinute = Math.max(...spans.map(({end}) => end));
  const startHour = Math.floor(firstMinute / minutesInHour);
  const requiredHourHeights = spans.map(({start, end, minHeight}) =>
    Math.ceil((minHeight * minutesInHour) / (end - start)),
  );
  return {
    startHour,
    hourCount: Math.ceil(lastMinute / minutesInHour) - startHour,
    hourHeight: Math.max(MIN_HOUR_HEIGHT, ...requiredHourHeights),
  };
};

export const listHours = ({startHour, hourCount}: TimeAxis): number[] =>
  Array.from({length: hourCount}, (_, index) => startHour + index);

export const getAxisHeight = ({hourCount, hourHeight}: TimeAxis): number =>
  hourCount * hourHeight;

export const getMinuteOffset = (axis: TimeAxis, minuteOfDay: number): number =>
  Math.round((minuteOfDay / minutesInHour - axis.startHour) * axis.hourHeight);

/** Returns the offset of `time` from the top, or null outside the axis. */
export const findTimeOffset = (axis: TimeAxis, time: string): number | null => {
  const offset = getMinuteOffset(axis, toMinuteOfDay(time));
  return offset >= 0 && offset < getAxisHeight(axis) ? offset : null;
};
