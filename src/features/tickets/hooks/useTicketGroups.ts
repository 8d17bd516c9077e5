import {useClockValue} from '@/shared/hooks';
import {useSession} from '@/shared/session';
import {hasEventEnded} from '@contract';

import {useTicketsQuery} from './useTicketsQuery';
import {groupTickets} from '../model/ticketGroups';

export const useTicketGroups = () => {
  const {serverClock} = useSession();
  const query = useTicketsQuery();
  const tickets = query.data?.tickets ?? [];

  // Renders again whenever the number of ended events changes.
  useClockValue(
    nowMs => tickets.filter(({event}) => hasEventEnded(event, nowMs)).length,
  );

  return {query, ...groupTickets(tickets, serverClock.getNowMs())};
};
