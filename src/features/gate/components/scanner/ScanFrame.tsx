import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {FIXED_COLORS} from '@/shared/design-system';

const CORNER_BRACKETS = [
  'M2 22V12A10 10 0 0 1 12 2H22',
  'M78 2H88A10 10 0 0 1 98 12V22',
  'M98 78V88A10 10 0 0 1 88 98H78',
  'M22 98H12A10 10 0 0 1 2 88V78',
].join('');

/** The aiming guide, which shrinks to the free space. The whole image is decoded. */
export const ScanFrame = () => (
  <View aria-hidden style={styles.area}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      fill="none"
      strokeLinecap="round"
      style={StyleSheet.absoluteFill}>
      <Path d={CORNER_BRACKETS} stroke={FIXED_COLORS.scrim} strokeWidth={3} />
      <Path d={CORNER_BRACKETS} stroke={FIXED_COLORS.white} strokeWidth={1.8} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  area: {alignSelf: 'center', flexGrow: 1, width: '76%'},
});
