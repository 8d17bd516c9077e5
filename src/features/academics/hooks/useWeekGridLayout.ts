import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {ScheduleDay} from '../model/timetable';
import {layOutWeekGrid} from '../model/weekGrid';

const AXIS_WIDTH = 24;

/** The grid spans the window, and grows until every block's text fits. */
export const useWeekGridLayout = (days: ScheduleDay[]) => {
  const {width, fontScale} = useWindowDimensions();
  const [labelHeights, setLabelHeights] = useState<Record<string, number>>({});
  // Small text must not shrink the touch targets.
  const textScale = Math.max(fontScale, 1);
  const axisWidth = AXIS_WIDTH * textScale;
  const availableWidth = width - axisWidth;

  return {
    ...layOutWeekGrid(days, {availableWidth, textScale, labelHeights}),
    axisWidth,
    availableWidth,
    setLabelHeight: (sessionId: string, height: number) =>
      setLabelHeights(heights => ({...heights, [sessionId]: height})),
  };
};
