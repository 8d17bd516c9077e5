import {Screen} from '@/shared/components';
import type {ScreenProps} from '@/shared/navigation';
import {REFUSALS} from '@contract';

import {AdmissionCard} from '../components/AdmissionCard';
import {AdmissionFallback} from '../components/AdmissionFallback';
import {GuestPanel} from '../components/GuestPanel';
import {useTicket} from '../hooks/useTicket';

export const TicketDetailScreen = ({route}: ScreenProps<'TicketDetail'>) => {
  const {query, ticket} = useTicket(route.params.ticketId);

  return (
    <Screen title="Ticket" hasBackButton query={query}>
      {ticket ? (
        <>
          <AdmissionCard ticket={ticket} />
          <GuestPanel key={ticket.id} ticket={ticket} />
        </>
      ) : (
        <AdmissionFallback
          query={query}
          notFoundTitle={REFUSALS.ticketNotFound}
        />
      )}
    </Screen>
  );
};
