import {useState} from 'react';

import {Button} from '@/shared/design-system';
import type {GuestPass, Ticket} from '@contract';

import {SharePassSheet} from './SharePassSheet';
import {useGuestLabelForm} from '../hooks/useGuestLabelForm';

interface SharePassButtonProps {
  ticket: Ticket;
  isDisabled: boolean;
  onPassCreated: (pass: GuestPass) => void;
}

export const SharePassButton = ({
  ticket,
  isDisabled,
  onPassCreated,
}: SharePassButtonProps) => {
  // The form outlives the sheet, so dismissing the sheet keeps the typed label.
  const form = useGuestLabelForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handlePassCreated = (pass: GuestPass) => {
    setIsSheetOpen(false);
    form.reset();
    onPassCreated(pass);
  };

  return (
    <>
      <Button
        label="Share pass"
        icon="person-add-outline"
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SharePassSheet
          ticket={ticket}
          form={form}
          onPassCreated={handlePassCreated}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
