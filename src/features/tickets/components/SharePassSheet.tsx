import {Keyboard} from 'react-native';

import {
  AppText,
  Button,
  Notice,
  Sheet,
  TextField,
} from '@/shared/design-system';
import type {GuestPass, Ticket} from '@contract';

import {useCreatePass} from '../hooks/useCreatePass';
import type {GuestLabelForm} from '../hooks/useGuestLabelForm';

interface SharePassSheetProps {
  ticket: Ticket;
  form: GuestLabelForm;
  onPassCreated: (pass: GuestPass) => void;
  onClose: () => void;
}

export const SharePassSheet = ({
  ticket,
  form,
  onPassCreated,
  onClose,
}: SharePassSheetProps) => {
  const {createPass, isPending, errorMessage} = useCreatePass(
    ticket,
    onPassCreated,
  );

  const submitForm = form.handleSubmit(({label}) => {
    Keyboard.dismiss();
    createPass(label);
  });

  return (
    <Sheet title="Share a guest pass" isPending={isPending} onClose={onClose}>
      <AppText variant="bodySmall" color="secondary">
        Your guest opens a link and shows its code at the entrance. Each pass
        admits one person.
      </AppText>
      <TextField
        control={form.control}
        name="label"
        label="Guest label (optional)"
        placeholder="Who is it for?"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        isInSheet
        readOnly={isPending}
        onSubmitEditing={submitForm}
      />
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <Button
        label="Create and share"
        icon="share-outline"
        isLoading={isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
};
