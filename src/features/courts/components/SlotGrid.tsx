import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACE} from '@/shared/design-system';
import type {Slot} from '@contract';

import {SlotTile} from './SlotTile';

/** Above this font scale, "08:00" needs more than a quarter of a small screen. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.3;

interface SlotGridProps {
  slots: Slot[];
  onPressSlot: (slot: Slot) => void;
}

export const SlotGrid = ({slots, onPressSlot}: SlotGridProps) => {
  const {fontScale} = useWindowDimensions();
  const isTextLarge = fontScale > MAX_FOUR_COLUMN_FONT_SCALE;

  return (
    <View style={styles.grid}>
      {slots.map(slot => (
        <View
          key={slot.startHour}
          style={[styles.cell, isTextLarge && styles.wideCell]}>
          <SlotTile slot={slot} onPress={() => onPressSlot(slot)} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs},
  cell: {padding: SPACE.xs, width: '25%'},
  wideCell: {width: '50%'},
});
