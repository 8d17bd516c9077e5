import {getErrorMessage} from '@/shared/api';
import {AppText, ConfirmSheet} from '@/shared/design-system';
import {useCallableMutation} from '@/shared/hooks';

import type {NamedPass} from '../model/guestPasses';

interface RevokePassSheetProps {
  pass: NamedPass;
  onClose: () => void;
}

export const RevokePassSheet = ({pass, onClose}: RevokePassSheetProps) => {
  const {mutate, isPending, error} = useCallableMutation('revokeGuestPass', [
    'getTickets',
  ]);

  return (
    <ConfirmSheet
      title="Revoke this pass?"
      message="Its link stops working at once, and it no longer counts towards your guest limit."
      confirmLabel="Revoke pass"
      cancelLabel="Keep pass"
      errorMessage={error && getErrorMessage(error)}
      isPending={isPending}
      onConfirm={() => mutate({passId: pass.id}, {onSuccess: onClose})}
      onClose={onClose}>
      <AppText weight="semiBold">{pass.name}</AppText>
    </ConfirmSheet>
  );
};
