import {StyleSheet, View} from 'react-native';

import {
  Badge,
  Button,
  Row,
  RowGroup,
  Section,
  SPACE,
} from '@/shared/design-system';
import {useToday} from '@/shared/hooks';
import {LIMITS} from '@contract';

import {SlotSummary} from './SlotSummary';
import {countFutureBookings, type MyBooking} from '../model/bookings';
import {formatSlotPeriod} from '../model/slots';

interface MyBookingsProps {
  bookings: MyBooking[];
  onCancel: (booking: MyBooking) => void;
}

export const MyBookings = ({bookings, onCancel}: MyBookingsProps) => {
  const today = useToday();
  const futureCount = countFutureBookings(bookings);

  return (
    <Section
      title="My bookings"
      trailing={
        <Badge
          label={`${futureCount} of ${LIMITS.maxFutureBookings} bookings`}
          tone={futureCount < LIMITS.maxFutureBookings ? 'gray' : 'amber'}
        />
      }>
      <RowGroup>
        {bookings.length === 0 && (
          <Row
            title="No bookings yet."
            subtitle="Tap a free slot to book an hour."
            icon="calendar-outline"
            tone="gray"
          />
        )}
        {bookings.map(booking => (
          <View key={booking.id} style={styles.row}>
            <SlotSummary slot={booking} />
            {booking.isInProgress ? (
              <Badge label="In progress" style={styles.trailing} />
            ) : (
              <Button
                label="Cancel"
                accessibilityLabel={`Cancel ${booking.court.name}, ${formatSlotPeriod(booking, today)}`}
                variant="plain"
                tone="red"
                isCompact
                onPress={() => onCancel(booking)}
                style={[styles.trailing, styles.cancelButton]}
              />
            )}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  trailing: {marginLeft: 'auto'},
  cancelButton: {paddingHorizontal: 0},
});
