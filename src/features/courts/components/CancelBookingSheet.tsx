import {getErrorMessage} from '@/shared/api';
import {ConfirmSheet} from '@/shared/design-system';
import {useCallableMutation} from '@/shared/hooks';

import {SlotSummary} from './SlotSummary';
import type {MyBooking} from '../model/bookings';

interface CancelBookingSheetProps {
  booking: MyBooking;
  onClose: () => void;
}

export const CancelBookingSheet = ({
  booking,
  onClose,
}: CancelBookingSheetProps) => {
  const {mutate, isPending, error} = useCallableMutation('cancelBooking', [
    'listCourts',
    'getSlots',
  ]);

  return (
    <ConfirmSheet
      title="Cancel this booking?"
      message="The slot becomes free for anyone to book."
      confirmLabel="Cancel booking"
      cancelLabel="Keep booking"
      errorMessage={error && getErrorMessage(error)}
      isPending={isPending}
      onConfirm={() => mutate({bookingId: booking.id}, {onSuccess: onClose})}
      onClose={onClose}>
      <SlotSummary slot={booking} />
    </ConfirmSheet>
  );
};
