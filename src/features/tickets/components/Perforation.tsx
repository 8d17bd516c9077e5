import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {SPACE, useTheme} from '@/shared/design-system';

export const NOTCH_RADIUS = 8;
const NOTCH_DIAMETER = 2 * NOTCH_RADIUS;

/** Lets each notch cover the card's border. */
const BORDER_OVERLAP = 1;

const LINE_COORDINATES = {
  horizontal: {x1: 0, x2: '100%', y1: NOTCH_RADIUS, y2: NOTCH_RADIUS},
  vertical: {x1: NOTCH_RADIUS, x2: NOTCH_RADIUS, y1: 0, y2: '100%'},
};

interface PerforationProps {
  orientation: keyof typeof LINE_COORDINATES;
}

/** A dashed line across a card, with a notch at each end. */
export const Perforation = ({orientation}: PerforationProps) => {
  const {colors} = useTheme();
  const notchStyle = [
    styles.notch,
    orientation === 'vertical' ? styles.verticalNotch : styles.horizontalNotch,
    {backgroundColor: colors.page, borderColor: colors.line},
  ];

  return (
    <View aria-hidden style={[styles.perforation, styles[orientation]]}>
      <View style={notchStyle} />
      <View style={styles.line}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            {...LINE_COORDINATES[orientation]}
            stroke={colors.line}
            strokeDasharray={[4, 4]}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <View style={notchStyle} />
    </View>
  );
};

const styles = StyleSheet.create({
  perforation: {gap: NOTCH_RADIUS + SPACE.xs, overflow: 'hidden'},
  horizontal: {flexDirection: 'row', marginHorizontal: -BORDER_OVERLAP},
  vertical: {marginVertical: -BORDER_OVERLAP},
  line: {flex: 1},
  notch: {
    borderRadius: NOTCH_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    height: NOTCH_DIAMETER,
    width: NOTCH_DIAMETER,
  },
  horizontalNotch: {marginHorizontal: -NOTCH_RADIUS},
  verticalNotch: {marginVertical: -NOTCH_RADIUS},
});
