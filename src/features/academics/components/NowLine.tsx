import {StyleSheet, View} from 'react-native';

import {CORNERS, useTheme} from '@/shared/design-system';
import {useCampusCalendar, useClockValue} from '@/shared/hooks';

import {findTimeOffset, getAxisHeight, type TimeAxis} from '../model/timeAxis';

const DOT_SIZE = 6;

interface NowLineProps {
  axis: TimeAxis;
  axisWidth: number;
}

/** Lies behind the blocks, where it cannot make a class look struck out. */
export const NowLine = ({axis, axisWidth}: NowLineProps) => {
  const {tones} = useTheme();
  const time = useClockValue(useCampusCalendar().getTime);
  const offset = findTimeOffset(axis, time);
  if (offset === null) {
    return null;
  }
  // Measured from the bottom, because the day headings have no fixed height.
  const position = {bottom: getAxisHeight(axis) - offset, left: axisWidth};
  const fill = {backgroundColor: tones.red.color};

  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${time}`}
      style={[styles.marker, position]}>
      <View style={[styles.dot, fill]} />
      <View style={[styles.line, fill]} />
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -DOT_SIZE / 2,
    marginLeft: -DOT_SIZE,
    position: 'absolute',
    right: 0,
  },
  dot: {borderRadius: CORNERS.pill, height: DOT_SIZE, width: DOT_SIZE},
  line: {flex: 1, height: 1.5},
});
