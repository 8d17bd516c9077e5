import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SPACE} from '../tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';

interface SegmentedPickerProps<Value extends string> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedPicker = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>) => {
  const {colors, tones} = useTheme();
  const isTextLarge = useIsTextLarge();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        {backgroundColor: colors.card, borderColor: colors.line},
      ]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isTextLarge && styles.equalWidth,
              isSelected && {backgroundColor: tones.brand.color},
            ]}>
            <AppText
              variant="bodySmall"
              weight="semiBold"
              color={isSelected ? 'onTone' : 'secondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    borderRadius: CORNERS.card,
    borderWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
  },
  segment: {
    alignItems: 'center',
    borderRadius: CORNERS.inner,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  equalWidth: {flexBasis: 0},
});
