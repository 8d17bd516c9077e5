import {useClockValue} from '@/shared/hooks';
import {useSession} from '@/shared/session';
import {hasEventEnded, type Ticket} from '@contract';

import {groupTickets} from '../model/ticketGroups';

export const useTicketGroups = (tickets: Ticket[] = []) => {
  const {serverClock} = useSession();

  // Renders again whenever the number of ended events changes.
  useClockValue(
    nowMs => tickets.filter(({event}) => hasEventEnded(event, nowMs)).length,
  );

  return groupTickets(tickets, serverClock.getNowMs());
};
