import {Badge, Row, RowGroup, Section} from '@/shared/design-system';
import {LIMITS} from '@contract';

import {BookingRow} from './BookingRow';
import {countFutureBookings, type MyBooking} from '../model/bookings';

interface MyBookingsProps {
  bookings: MyBooking[];
  onCancel: (booking: MyBooking) => void;
}

export const MyBookings = ({bookings, onCancel}: MyBookingsProps) => {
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
            subtitle="Tap a free slot to book it."
            icon="calendar-outline"
            tone="gray"
          />
        )}
        {bookings.map(booking => (
          <BookingRow
            key={booking.id}
            booking={booking}
            onCancel={() => onCancel(booking)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
