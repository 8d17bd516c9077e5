import {AccessibilityInfo} from 'react-native';

import {RefusalError, useServices} from '@/di';
import {getErrorMessage} from '@/shared/api';
import {useCallableMutation, useClockValue, useProfile} from '@/shared/hooks';

import {getBookingRefusal, type MyBooking} from '../model/bookings';
import type {CourtSlot} from '../model/slots';

export const useBookSlot = (
  slot: CourtSlot,
  bookings: MyBooking[],
  onBooked: () => void,
) => {
  const {haptics} = useServices();
  const {isCardActive} = useProfile().user;
  const {mutate, isIdle, isPending, error} = useCallableMutation('bookSlot', [
    'listCourts',
    'getSlots',
  ]);
  const localRefusal = useClockValue(nowMs =>
    // After a lost reply, `bookings` includes this slot, which must not block the retry.
    isIdle ? getBookingRefusal(slot, {bookings, isCardActive, nowMs}) : null,
  );

  const bookSlot = () =>
    mutate(
      {courtId: slot.court.id, date: slot.date, startHour: slot.startHour},
      {
        onSuccess: ({booking}) => {
          // A reused `requestId` replayed a booking that was cancelled since.
          if (booking.status === 'cancelled') {
            bookSlot();
            return;
          }
          haptics.playFeedback('success');
          AccessibilityInfo.announceForAccessibility('Court booked');
          onBooked();
        },
      },
    );

  return {
    bookSlot,
    isPending,
    isRefused: localRefusal !== null || error instanceof RefusalError,
    errorMessage: error ? getErrorMessage(error) : localRefusal,
  };
};
