import {useCallableQuery, useClockValue, useProfile} from '@/shared/hooks';

import {useTicketGroups} from './useTicketGroups';
import {isCheckInPossible} from '../model/admission';

const CHECK_IN_POLL_INTERVAL_MS = 5_000;

/** Returns one ticket, and polls for as long as a check-in could change it. */
export const useTicket = (ticketId: string) => {
  const {user} = useProfile();
  const {query, upcoming, past} = useTicketGroups();
  const ticket = [...upcoming, ...past].find(({id}) => id === ticketId);

  const isPolling = useClockValue(
    nowMs => ticket !== undefined && isCheckInPossible(ticket, user, nowMs),
  );
  // A second observer of `query`, because the interval depends on its data.
  useCallableQuery(
    'getTickets',
    {},
    {pollIntervalMs: isPolling ? CHECK_IN_POLL_INTERVAL_MS : undefined},
  );

  return {query, ticket};
};
