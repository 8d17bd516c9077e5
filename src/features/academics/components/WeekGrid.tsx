import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText, SPACE, useTheme} from '@/shared/design-system';
import {useToday} from '@/shared/hooks';

import {NowLine} from './NowLine';
import {WeekGridAxis} from './WeekGridAxis';
import {WeekGridColumn} from './WeekGridColumn';
import {useWeekGridLayout} from '../hooks/useWeekGridLayout';
import type {ClassOccurrence, ScheduleDay} from '../model/timetable';

interface WeekGridProps {
  days: ScheduleDay[];
  /** A grid that is wider than the screen opens with this date in view. */
  focusedDate: string;
  onSelectClass: (occurrence: ClassOccurrence) => void;
}

export const WeekGrid = ({days, focusedDate, onSelectClass}: WeekGridProps) => {
  const {colors} = useTheme();
  const today = useToday();
  const layout = useWeekGridLayout(days);
  const {axis, columns, isScrollable} = layout;
  const scrollViewRef = useRef<ScrollView>(null);

  const scrollToFocusedDate = () => {
    const column = columns.find(({date}) => date === focusedDate);
    if (column) {
      const hiddenWidth = column.left + column.width - layout.availableWidth;
      scrollViewRef.current?.scrollTo({
        x: Math.max(hiddenWidth, 0),
        animated: false,
      });
    }
  };

  return (
    <View style={styles.container}>
      {isScrollable && (
        <AppText
          variant="caption"
          color="secondary"
          isCentered
          maxFontSizeMultiplier={1.5}>
          Swipe sideways for more days
        </AppText>
      )}
      <View
        style={[
          styles.grid,
          {backgroundColor: colors.card, borderColor: colors.line},
        ]}>
        <WeekGridAxis axis={axis} width={layout.axisWidth} />
        {days.some(({date}) => date === today) && (
          <NowLine axis={axis} axisWidth={layout.axisWidth} />
        )}
        <ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEnabled={isScrollable}
          onContentSizeChange={scrollToFocusedDate}>
          {columns.map(column => (
            <WeekGridColumn
              key={column.date}
              axis={axis}
              column={column}
              isToday={column.date === today}
              onLabelLayout={layout.setLabelHeight}
              onSelectClass={onSelectClass}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACE.sm},
  // The grid covers the page margins, because the columns need the width.
  grid: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    marginHorizontal: -SPACE.lg,
  },
});
