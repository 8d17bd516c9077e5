import {StyleSheet, View} from 'react-native';

import {
  AppText,
  CORNERS,
  SPACE,
  useTheme,
  type Tone,
} from '@/shared/design-system';
import {formatDate} from '@/shared/time';

interface DateBlockProps {
  date: string;
  tone: Tone;
}

/** Decorative, with a fixed size: the stub repeats the date as text. */
export const DateBlock = ({date, tone}: DateBlockProps) => {
  const {tones} = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.block, {backgroundColor: tones[tone].tint}]}>
      <AppText
        variant="caption"
        weight="bold"
        color={tone}
        allowFontScaling={false}>
        {formatDate(date, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="heading1" color={tone} allowFontScaling={false}>
        {formatDate(date, 'd')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    borderRadius: CORNERS.inner,
    paddingVertical: SPACE.sm,
    width: 52,
  },
});
