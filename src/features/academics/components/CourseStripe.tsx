import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CORNERS, SPACE, useTheme, type Tone} from '@/shared/design-system';

interface CourseStripeProps {
  tone: Tone;
  children: ReactNode;
}

/** Draws a course's colour down the side of `children`. */
export const CourseStripe = ({tone, children}: CourseStripeProps) => {
  const {tones} = useTheme();

  return (
    <View style={styles.row}>
      <View style={[styles.stripe, {backgroundColor: tones[tone].color}]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.md},
  stripe: {borderRadius: CORNERS.pill, width: 4},
  content: {flex: 1, gap: SPACE.xs},
});
