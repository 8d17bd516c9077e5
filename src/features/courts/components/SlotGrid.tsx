import {StyleSheet, View} from 'react-native';

import {SPACE} from '@/shared/design-system';
import {useIsTextLarge} from '@/shared/hooks';
import type {Slot} from '@contract';

import {SlotTile} from './SlotTile';

interface SlotGridProps {
  slots: Slot[];
  onPressSlot: (slot: Slot) => void;
}

export const SlotGrid = ({slots, onPressSlot}: SlotGridProps) => {
  const isTextLarge = useIsTextLarge();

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
