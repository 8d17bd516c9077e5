import {Screen} from '@/shared/components';
import type {ScreenProps} from '@/shared/navigation';
import {REFUSALS} from '@contract';

import {AdmissionCard} from '../components/AdmissionCard';
import {AdmissionFallback} from '../components/AdmissionFallback';
import {useTicket} from '../hooks/useTicket';
import {listNamedPasses} from '../model/guestPasses';

export const GuestPassCodeScreen = ({route}: ScreenProps<'GuestPassCode'>) => {
  const {ticketId, passId} = route.params;
  const {query, ticket} = useTicket(ticketId);
  const pass = ticket && listNamedPasses(ticket).find(({id}) => id === passId);

  return (
    <Screen title="Guest pass" hasBackButton query={query}>
      {ticket && pass ? (
        <AdmissionCard ticket={ticket} pass={pass} />
      ) : (
        <AdmissionFallback
          query={query}
          notFoundTitle={REFUSALS.passNotFound}
        />
      )}
    </Screen>
  );
};
