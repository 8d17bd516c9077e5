import {StyleSheet, View} from 'react-native';

import {AppText, SPACE} from '@/shared/design-system';
import {useIsTextLarge, useToday} from '@/shared/hooks';

import {SportTile} from './SportTile';
import {formatSlotPeriod, type CourtSlot} from '../model/slots';

interface SlotSummaryProps {
  slot: CourtSlot;
}

export const SlotSummary = ({slot}: SlotSummaryProps) => {
  const today = useToday();
  const isTextLarge = useIsTextLarge();

  return (
    <View accessible style={styles.summary}>
      {!isTextLarge && <SportTile sport={slot.court.sport} />}
      <View style={styles.text}>
        <AppText weight="semiBold">{slot.court.name}</AppText>
        <AppText variant="bodySmall" color="secondary">
          {formatSlotPeriod(slot, today)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
  },
  text: {flex: 1},
});
