import {StyleSheet, View} from 'react-native';

import {Badge, Button, SPACE} from '@/shared/design-system';
import {useIsTextLarge, useToday} from '@/shared/hooks';

import {SlotSummary} from './SlotSummary';
import type {MyBooking} from '../model/bookings';
import {formatSlotPeriod} from '../model/slots';

interface BookingRowProps {
  booking: MyBooking;
  onCancel: () => void;
}

export const BookingRow = ({booking, onCancel}: BookingRowProps) => {
  const today = useToday();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.row}>
      <View style={isTextLarge ? styles.fullWidthSummary : styles.summary}>
        <SlotSummary slot={booking} />
      </View>
      {booking.isInProgress ? (
        <Badge label="Now" />
      ) : (
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel ${booking.court.name}, ${formatSlotPeriod(booking, today)}`}
          variant="plain"
          tone="red"
          isCompact
          onPress={onCancel}
          style={styles.cancelButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  summary: {flex: 1},
  fullWidthSummary: {width: '100%'},
  cancelButton: {paddingHorizontal: 0},
});
