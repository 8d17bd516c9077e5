import {StyleSheet, View} from 'react-native';

import {AppText, CORNERS, useTheme} from '@/shared/design-system';
import {formatDate} from '@/shared/time';

import {NOTCH_RADIUS} from './Perforation';

interface DateBlockProps {
  date: string;
  isMuted: boolean;
}

/** Decorative, with a fixed size: the stub repeats the date as text. */
export const DateBlock = ({date, isMuted}: DateBlockProps) => {
  const {colors} = useTheme();
  const backgroundColor = isMuted ? colors.inset : colors.brandSurface;
  const color = isMuted ? 'secondary' : 'white';

  return (
    <View aria-hidden style={[styles.block, {backgroundColor}]}>
      <AppText
        variant="caption"
        weight="bold"
        color={color}
        allowFontScaling={false}>
        {formatDate(date, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="heading1" color={color} allowFontScaling={false}>
        {formatDate(date, 'd')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    borderBottomLeftRadius: CORNERS.card,
    borderTopLeftRadius: CORNERS.card,
    justifyContent: 'center',
    // Extends the fill to the centre line of the perforation that follows.
    marginRight: -NOTCH_RADIUS,
    width: 68,
  },
});
