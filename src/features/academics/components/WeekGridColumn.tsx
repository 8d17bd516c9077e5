import {StyleSheet, View} from 'react-native';

import {useTheme} from '@/shared/design-system';
import {useCurrentMinuteMs} from '@/shared/hooks';

import {WeekGridBlock} from './WeekGridBlock';
import {WeekGridHeading} from './WeekGridHeading';
import {listHours, type TimeAxis} from '../model/timeAxis';
import {isInProgress, type ClassOccurrence} from '../model/timetable';
import type {GridColumn} from '../model/weekGrid';

interface WeekGridColumnProps {
  axis: TimeAxis;
  column: GridColumn;
  isToday: boolean;
  onLabelLayout: (sessionId: string, height: number) => void;
  onSelectClass: (occurrence: ClassOccurrence) => void;
}

export const WeekGridColumn = ({
  axis,
  column: {date, width, blocks},
  isToday,
  onLabelLayout,
  onSelectClass,
}: WeekGridColumnProps) => {
  const {colors} = useTheme();
  const nowMs = useCurrentMinuteMs();
  const cellStyle = [
    styles.cell,
    {borderColor: colors.line, height: axis.hourHeight},
  ];

  return (
    <View style={{width}}>
      <WeekGridHeading date={date} isToday={isToday} />
      <View>
        {listHours(axis).map(hour => (
          <View key={hour} style={cellStyle} />
        ))}
        {blocks.map(block => (
          <WeekGridBlock
            key={block.occurrence.id}
            block={block}
            isInProgress={isInProgress(block.occurrence, nowMs)}
            onLabelLayout={onLabelLayout}
            onPress={onSelectClass}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
