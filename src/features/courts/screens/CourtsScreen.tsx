import {useState} from 'react';

import {DayPicker, QueryFallback, Screen} from '@/shared/components';
import {MessageCard} from '@/shared/design-system';

import {BookSlotSheet} from '../components/BookSlotSheet';
import {CancelBookingSheet} from '../components/CancelBookingSheet';
import {CourtPicker} from '../components/CourtPicker';
import {DaySlots} from '../components/DaySlots';
import {MyBookings} from '../components/MyBookings';
import {useCourts} from '../hooks/useCourts';
import {useCourtSelection} from '../hooks/useCourtSelection';
import {findBooking, type MyBooking} from '../model/bookings';
import type {CourtSlot} from '../model/slots';

export const CourtsScreen = () => {
  const {query, courts, bookings, refreshCourtsAndSlots} = useCourts();
  const {court, setCourtId, dates, date, setDate} = useCourtSelection(courts);
  const [slotToBook, setSlotToBook] = useState<CourtSlot | null>(null);
  const [bookingToCancel, setBookingToCancel] = useState<MyBooking | null>(
    null,
  );

  const handleSlotPress = (slot: CourtSlot) => {
    const booking = findBooking(bookings, slot);
    if (booking) {
      setBookingToCancel(booking);
    } else {
      setSlotToBook(slot);
    }
  };

  const emptyState = query.data ? (
    <MessageCard
      icon="tennisball-outline"
      title="No courts yet."
      message="When the university opens its courts for booking, they appear here."
    />
  ) : (
    <QueryFallback
      query={query}
      errorTitle="Couldn't load the courts"
      skeletonHeights={[110, 72, 248]}
    />
  );

  return (
    <Screen
      title="Courts"
      hasBackButton
      query={query}
      onRefresh={refreshCourtsAndSlots}>
      {court ? (
        <>
          <CourtPicker courts={courts} value={court.id} onChange={setCourtId} />
          <DayPicker dates={dates} value={date} onChange={setDate} />
          <DaySlots
            court={court}
            date={date}
            onChangeDate={setDate}
            onPressSlot={handleSlotPress}
          />
          <MyBookings bookings={bookings} onCancel={setBookingToCancel} />
        </>
      ) : (
        emptyState
      )}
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
