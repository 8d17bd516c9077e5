import {useState} from 'react';

import {getErrorMessage} from '@/shared/api';
import {useCallableMutation} from '@/shared/hooks';
import type {GuestPass, Ticket} from '@contract';

export const useCreatePass = (
  ticket: Ticket,
  onPassCreated: (pass: GuestPass) => void,
) => {
  const {mutate, isPending, error} = useCallableMutation('createGuestPass', [
    'getTickets',
  ]);
  const [initialPassIds] = useState(() => ticket.passes.map(pass => pass.id));

  const createPass = (label: string) =>
    mutate(
      {ticketId: ticket.id, label},
      {
        onSuccess: ({pass}) => {
          // A reused `requestId` replayed a pass that another guest may hold.
          if (initialPassIds.includes(pass.id)) {
            createPass(label);
          } else {
            onPassCreated(pass);
          }
        },
      },
    );

  return {createPass, isPending, errorMessage: error && getErrorMessage(error)};
};
