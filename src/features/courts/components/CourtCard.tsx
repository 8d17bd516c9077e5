import {StyleSheet, View} from 'react-native';

import {
  AppText,
  CORNERS,
  Icon,
  SPACE,
  Touchable,
  useTheme,
} from '@/shared/design-system';
import type {Court} from '@contract';

import {SportTile} from './SportTile';

interface CourtCardProps {
  court: Court;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export const CourtCard = ({
  court,
  width,
  isSelected,
  onPress,
}: CourtCardProps) => {
  const {colors, tones} = useTheme();
  const borderColor = isSelected ? tones.brand.color : colors.line;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${court.name}, ${court.sport}`}
      onPress={onPress}
      style={[styles.card, {backgroundColor: colors.card, borderColor, width}]}>
      <View style={styles.header}>
        <SportTile sport={court.sport} />
        {isSelected && <Icon name="checkmark-circle" color="brand" />}
      </View>
      <AppText variant="bodySmall" weight="semiBold">
        {court.name}
      </AppText>
      <AppText variant="caption" color="secondary">
        {court.sport}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CORNERS.card, borderWidth: 1, padding: SPACE.md},
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: SPACE.sm,
  },
});
