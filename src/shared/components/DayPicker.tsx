import {daysInWeek} from 'date-fns/constants';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SIZES, SPACE} from '../design-system';
import {useToday} from '../hooks';
import {DayChip} from './DayChip';

/** Above this font scale, "Today" needs more than a seventh of a small screen. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

interface DayPickerProps {
  /** Seven campus dates. */
  dates: string[];
  value: string;
  onChange: (date: string) => void;
}

export const DayPicker = ({dates, value, onChange}: DayPickerProps) => {
  const today = useToday();
  const {fontScale} = useWindowDimensions();
  const isSingleRow = fontScale <= MAX_SINGLE_ROW_FONT_SCALE;

  return (
    <View
      role="radiogroup"
      aria-label="Day"
      style={[styles.picker, isSingleRow ? styles.singleRow : styles.wrapped]}>
      {dates.map(date => (
        <View key={date} style={isSingleRow ? styles.cell : styles.wideCell}>
          <DayChip
            date={date}
            isToday={date === today}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {alignSelf: 'center', flexDirection: 'row', width: '100%'},
  // On the narrowest phones, seven touch targets extend into the page margins.
  singleRow: {minWidth: daysInWeek * SIZES.touchTarget},
  wrapped: {flexWrap: 'wrap', rowGap: SPACE.xs},
  cell: {flex: 1},
  wideCell: {width: '25%'},
});
