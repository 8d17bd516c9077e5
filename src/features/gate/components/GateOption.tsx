import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Badge,
  CORNERS,
  Icon,
  SIZES,
  SPACE,
  Touchable,
  useTheme,
} from '@/shared/design-system';
import type {Gate} from '@contract';

interface GateOptionProps {
  gate: Gate;
  isSelected: boolean;
  onPress: () => void;
}

export const GateOption = ({gate, isSelected, onPress}: GateOptionProps) => {
  const {tones} = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && {backgroundColor: tones.brand.tint},
      ]}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'brand' : 'secondary'}
      />
      <View style={styles.label}>
        <AppText weight="semiBold" style={styles.name}>
          {gate.name}
        </AppText>
        {!gate.active && <Badge label="Not active" tone="amber" />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: CORNERS.inner,
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  label: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: {flexShrink: 1},
});
