import {useCallableQuery, useClockValue, useProfile} from '@/shared/hooks';
import {getAgeMs} from '@/shared/time';

import {useTicketGroups} from './useTicketGroups';
import {isCheckInPossible} from '../model/admission';

const CHECK_IN_POLL_INTERVAL_MS = 5_000;

/** Fetches one ticket. The list's reply is used for as long as it is the newer one. */
const useTicketQuery = (ticketId: string) => {
  const query = useCallableQuery('getTickets', {ticketId});
  const {
    data,
    receivedAtMs = 0,
    isRestored,
  } = useCallableQuery('getTickets', {}, {maxAgeMs: Infinity});
  // Compares ages, because a clock correction can leave a timestamp in the future.
  const isListNewer = useClockValue(
    nowMs =>
      getAgeMs(receivedAtMs, nowMs) < getAgeMs(query.receivedAtMs ?? 0, nowMs),
  );
  return data && (isListNewer || !query.data)
    ? {...query, data, receivedAtMs, isRestored}
    : query;
};

/** Returns one ticket, and polls for as long as a check-in could change it. */
export const useTicket = (ticketId: string) => {
  const {user} = useProfile();
  const query = useTicketQuery(ticketId);
  const {upcoming, past} = useTicketGroups(query.data?.tickets);
  const ticket = [...upcoming, ...past].find(({id}) => id === ticketId);

  const isPolling = useClockValue(
    nowMs => ticket !== undefined && isCheckInPossible(ticket, user, nowMs),
  );
  // A second observer of `query`, because the interval depends on its data.
  useCallableQuery(
    'getTickets',
    {ticketId},
    {pollIntervalMs: isPolling ? CHECK_IN_POLL_INTERVAL_MS : undefined},
  );

  return {query, ticket};
};
