import {AppText, Button, Notice, Sheet} from '@/shared/design-system';

import {SlotSummary} from './SlotSummary';
import {useBookSlot} from '../hooks/useBookSlot';
import type {MyBooking} from '../model/bookings';
import type {CourtSlot} from '../model/slots';

interface BookSlotSheetProps {
  slot: CourtSlot;
  bookings: MyBooking[];
  onClose: () => void;
}

export const BookSlotSheet = ({
  slot,
  bookings,
  onClose,
}: BookSlotSheetProps) => {
  const {bookSlot, isPending, isRefused, errorMessage} = useBookSlot(
    slot,
    bookings,
    onClose,
  );

  return (
    <Sheet
      title={isRefused ? "Can't book this slot" : 'Book this slot?'}
      isPending={isPending}
      onClose={onClose}>
      <SlotSummary slot={slot} />
      {errorMessage === null ? (
        <AppText color="secondary">You can cancel until it starts.</AppText>
      ) : (
        <Notice kind="error" message={errorMessage} />
      )}
      {isRefused ? (
        <Button label="Back to the slots" variant="tinted" onPress={onClose} />
      ) : (
        <Button
          label="Confirm booking"
          isLoading={isPending}
          onPress={bookSlot}
        />
      )}
    </Sheet>
  );
};
