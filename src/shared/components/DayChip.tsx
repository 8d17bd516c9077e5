import {StyleSheet, View} from 'react-native';

import {AppText, CORNERS, SPACE, Touchable, useTheme} from '../design-system';
import {formatDate} from '../time';

const MAX_FONT_SCALE = 1.75;

interface DayChipProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export const DayChip = ({date, isToday, isSelected, onPress}: DayChipProps) => {
  const {colors, tones} = useTheme();
  const fullDate = formatDate(date, 'EEEE d MMMM');
  const fill = isSelected
    ? {backgroundColor: tones.brand.color, borderColor: tones.brand.color}
    : {backgroundColor: colors.card, borderColor: colors.line};

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isToday ? `Today, ${fullDate}` : fullDate}
      onPress={onPress}>
      <View style={[styles.chip, fill]}>
        <AppText
          variant="micro"
          weight="semiBold"
          color={isSelected ? 'onTone' : 'secondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isToday ? 'Today' : formatDate(date, 'EEE')}
        </AppText>
        <AppText
          weight="bold"
          color={isSelected ? 'onTone' : 'primary'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(date, 'd')}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: CORNERS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    marginHorizontal: SPACE.xs / 2,
    paddingVertical: SPACE.md,
  },
});
