import {StyleSheet, View} from 'react-native';

import {CORNERS, useTheme} from '@/shared/design-system';
import {useCampusCalendar, useClockValue} from '@/shared/hooks';

import {findTimeOffset, type TimeAxis} from '../model/timeAxis';

const DOT_SIZE = 8;

interface NowLineProps {
  axis: TimeAxis;
}

export const NowLine = ({axis}: NowLineProps) => {
  const {tones} = useTheme();
  const time = useClockValue(useCampusCalendar().getTime);
  const top = findTimeOffset(axis, time);
  if (top === null) {
    return null;
  }
  const fill = {backgroundColor: tones.red.color};

  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${time}`}
      style={[styles.marker, {top}]}>
      <View style={[styles.dot, fill]} />
      <View style={[styles.line, fill]} />
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    flexDirection: 'row',
    left: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
  dot: {borderRadius: CORNERS.pill, height: DOT_SIZE, width: DOT_SIZE},
  line: {flex: 1, height: 1.5},
});
