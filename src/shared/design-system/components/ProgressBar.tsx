import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS} from '../tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar = ({label, fraction}: ProgressBarProps) => {
  const {colors, tones} = useTheme();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.line}]}>
      <View
        style={[
          styles.bar,
          {backgroundColor: tones.brand.color, width: `${percent}%`},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderRadius: CORNERS.pill, height: 8},
});
