import {useState} from 'react';

import {useServices} from '@/di';
import {
  useCampusCalendar,
  useClockValue,
  useIsOnline,
  useProfile,
} from '@/shared/hooks';
import type {GuestPass, Ticket} from '@contract';

import {formatInvitation} from '../model/formatInvitation';
import {getNewPassRefusal, getShareAgainRefusal} from '../model/sharing';

export const usePassSharing = (ticket: Ticket) => {
  const {share} = useServices();
  const calendar = useCampusCalendar();
  const {isCardActive} = useProfile().user;
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const newPassRefusal = useClockValue(nowMs =>
    getNewPassRefusal(ticket, {isCardActive, isOnline, nowMs}),
  );
  const shareAgainRefusal = useClockValue(nowMs =>
    getShareAgainRefusal(ticket, {isCardActive, isOnline, nowMs}),
  );

  const sharePassLink = (pass: GuestPass) => {
    setErrorMessage(null);
    share
      .shareLink({
        title: `Guest pass: ${ticket.event.title}`,
        message: formatInvitation(ticket.event, calendar),
        url: pass.link,
      })
      .catch(() =>
        setErrorMessage(
          "Couldn't share the link. The pass is saved, so try Share again.",
        ),
      );
  };

  return {
    newPassRefusal,
    canShareAgain: shareAgainRefusal === null,
    sharePassLink,
    errorMessage,
  };
};
