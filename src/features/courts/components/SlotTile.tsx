import {StyleSheet, View} from 'react-native';

import {
  AppText,
  CORNERS,
  SPACE,
  Touchable,
  useTheme,
} from '@/shared/design-system';
import type {Slot} from '@contract';

import {formatHour} from '../model/slots';

const TEXT_COLORS = {
  free: {hour: 'primary', state: 'brand'},
  taken: {hour: 'secondary', state: 'secondary'},
  mine: {hour: 'onTone', state: 'onTone'},
} as const;

interface SlotTileProps {
  slot: Slot;
  onPress: () => void;
}

export const SlotTile = ({
  slot: {startHour, state},
  onPress,
}: SlotTileProps) => {
  const {colors, tones} = useTheme();
  const fills = {
    free: {backgroundColor: colors.card, borderColor: colors.line},
    taken: {backgroundColor: colors.inset, borderColor: colors.inset},
    mine: {backgroundColor: tones.brand.color, borderColor: tones.brand.color},
  };
  const style = [styles.tile, fills[state]];
  const label = `${formatHour(startHour)}, ${state}`;
  const content = (
    <>
      <AppText
        weight="semiBold"
        color={TEXT_COLORS[state].hour}
        isTabular
        style={state === 'taken' && styles.takenHour}>
        {formatHour(startHour)}
      </AppText>
      <AppText
        variant="caption"
        weight="semiBold"
        color={TEXT_COLORS[state].state}>
        {state}
      </AppText>
    </>
  );

  return state === 'taken' ? (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: CORNERS.inner,
    borderWidth: 1,
    paddingVertical: SPACE.sm,
  },
  takenHour: {textDecorationLine: 'line-through'},
});
