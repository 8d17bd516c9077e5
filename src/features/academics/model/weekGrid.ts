/** The geometry of the week grid. All lengths are in points. */
import {getWeekday} from '@/shared/time';

import {assignLanes} from './lanes';
import {
  createTimeAxis,
  getMinuteOffset,
  toMinuteOfDay,
  type TimeAxis,
} from './timeAxis';
import type {ClassOccurrence, ScheduleDay} from './timetable';

const FRIDAY = 5;
const MIN_LANE_WIDTH = 48;
const MIN_BLOCK_HEIGHT = 64;
/** A shorter class is drawn at this length, which limits the grid's height. */
const MIN_BLOCK_MINUTES = 30;
const AVERAGE_CHARACTER_WIDTH = 6;
/** A longer word in a room's name breaks across lines and widens no lane. */
const MAX_UNBROKEN_WORD_LENGTH = 12;

interface WeekGridOptions {
  availableWidth: number;
  textScale: number;
  /** The measured height of each block's text, by session id. */
  labelHeights: Record<string, number>;
}

export interface GridBlock {
  occurrence: ClassOccurrence;
  /** Relative to the block's column. */
  frame: {top: number; left: number; width: number; height: number};
}

export interface GridColumn {
  date: string;
  left: number;
  width: number;
  blocks: GridBlock[];
}

const needsColumn = ({date, classes}: ScheduleDay) =>
  getWeekday(date) <= FRIDAY || classes.length > 0;

const toSpan = (occurrence: ClassOccurrence, labelHeight = 0) => {
  const start = toMinuteOfDay(occurrence.startTime);
  return {
    occurrence,
    start,
    end: Math.max(toMinuteOfDay(occurrence.endTime), start + MIN_BLOCK_MINUTES),
    minHeight: Math.max(labelHeight, MIN_BLOCK_HEIGHT),
  };
};

const splitIntoLanes = (
  {date, classes}: ScheduleDay,
  labelHeights: WeekGridOptions['labelHeights'],
) => {
  const spans = assignLanes(
    classes.map(occurrence => toSpan(occurrence, labelHeights[occurrence.id])),
  );
  const laneCounts = spans.map(({laneCount}) => laneCount);
  return {date, spans, laneCount: Math.max(1, ...laneCounts)};
};

type DayLanes = ReturnType<typeof splitIntoLanes>;

const countLanes = (days: DayLanes[]) =>
  days.reduce((sum, {laneCount}) => sum + laneCount, 0);

const getMinLaneWidth = (days: ScheduleDay[]) => {
  const wordWidths = days
    .flatMap(({classes}) => classes)
    .flatMap(({room}) => room?.split(' ') ?? [])
    .filter(word => word.length <= MAX_UNBROKEN_WORD_LENGTH)
    .map(word => word.length * AVERAGE_CHARACTER_WIDTH);
  return Math.max(MIN_LANE_WIDTH, ...wordWidths);
};

const layOutBlocks = (day: DayLanes, columnWidth: number, axis: TimeAxis) =>
  day.spans.map(({occurrence, start, end, laneIndex, laneCount}) => {
    const top = getMinuteOffset(axis, start);
    const height = getMinuteOffset(axis, end) - top;
    const width = columnWidth / laneCount;
    return {occurrence, frame: {top, left: laneIndex * width, width, height}};
  });

/**
 * A day with overlapping classes gets a wider column, and the grid scrolls
 * sideways before a block gets too narrow to read. `days` must contain a class.
 */
export const layOutWeekGrid = (
  days: ScheduleDay[],
  {availableWidth, textScale, labelHeights}: WeekGridOptions,
) => {
  const visibleDays = days
    .filter(needsColumn)
    .map(day => splitIntoLanes(day, labelHeights));
  const axis = createTimeAxis(visibleDays.flatMap(({spans}) => spans));
  const fittedLaneWidth = availableWidth / countLanes(visibleDays);
  const laneWidth = Math.max(
    fittedLaneWidth,
    getMinLaneWidth(days) * textScale,
  );
  const columns = visibleDays.map((day, index): GridColumn => {
    const width = day.laneCount * laneWidth;
    return {
      date: day.date,
      left: countLanes(visibleDays.slice(0, index)) * laneWidth,
      width,
      blocks: layOutBlocks(day, width, axis),
    };
  });
  return {axis, columns, isScrollable: laneWidth > fittedLaneWidth};
};
