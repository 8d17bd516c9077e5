import {useState} from 'react';

import {DayPicker, Screen} from '@/shared/components';
import type {CallableQuery} from '@/shared/hooks';
import type {Court} from '@contract';

import {BookSlotSheet} from '../components/BookSlotSheet';
import {CancelBookingSheet} from '../components/CancelBookingSheet';
import {CourtPicker} from '../components/CourtPicker';
import {DaySlots} from '../components/DaySlots';
import {MyBookings} from '../components/MyBookings';
import {useCourtSelection} from '../hooks/useCourtSelection';
import {findBooking, type MyBooking} from '../model/bookings';
import type {CourtSlot} from '../model/slots';

interface LoadedCourtsScreenProps {
  courtsQuery: CallableQuery<unknown>;
  courts: Court[];
  defaultCourt: Court;
  bookings: MyBooking[];
}

export const LoadedCourtsScreen = ({
  courtsQuery,
  courts,
  defaultCourt,
  bookings,
}: LoadedCourtsScreenProps) => {
  const {court, setCourtId, dates, date, setDate, slotsQuery} =
    useCourtSelection(courts, defaultCourt);
  const [slotToBook, setSlotToBook] = useState<CourtSlot | null>(null);
  const [bookingToCancel, setBookingToCancel] = useState<MyBooking | null>(
    null,
  );
  const areSlotsStale =
    slotsQuery.data !== undefined &&
    (slotsQuery.isRestored || slotsQuery.error !== null);

  const handleSlotPress = (slot: CourtSlot) => {
    const booking = findBooking(bookings, slot);
    if (booking) {
      setBookingToCancel(booking);
    } else {
      setSlotToBook(slot);
    }
  };

  return (
    <Screen
      title="Courts"
      hasBackButton
      // Cached slots can be much older than the cached courts.
      query={areSlotsStale ? slotsQuery : courtsQuery}
      onRefresh={() =>
        Promise.all([courtsQuery.refetch(), slotsQuery.refetch()])
      }>
      <CourtPicker courts={courts} value={court.id} onChange={setCourtId} />
      <DayPicker dates={dates} value={date} onChange={setDate} />
      <DaySlots
        query={slotsQuery}
        court={court}
        date={date}
        onChangeDate={setDate}
        onPressSlot={handleSlotPress}
      />
      <MyBookings bookings={bookings} onCancel={setBookingToCancel} />
      {slotToBook && (
        <BookSlotSheet
          slot={slotToBook}
          bookings={bookings}
          onClose={() => setSlotToBook(null)}
        />
      )}
      {bookingToCancel && (
        <CancelBookingSheet
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(null)}
        />
      )}
    </Screen>
  );
};
