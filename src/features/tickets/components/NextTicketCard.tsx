import {QueryFallback} from '@/shared/components';
import {Row, RowGroup, Section} from '@/shared/design-system';
import {useToday} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

import {TicketStub} from './TicketStub';
import {useTicketGroups} from '../hooks/useTicketGroups';
import {useTicketsQuery} from '../hooks/useTicketsQuery';

export const NextTicketCard = () => {
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useTicketsQuery();
  const {upcoming} = useTicketGroups(query.data?.tickets);
  const nextTicket = upcoming.find(ticket => ticket.status !== 'cancelled');

  const emptyState = query.data ? (
    <RowGroup>
      <Row
        title="No upcoming tickets"
        subtitle="Your next event will appear here."
        icon="ticket-outline"
        tone="gray"
        onPress={() => navigation.navigate('StudentTabs', {screen: 'Tickets'})}
      />
    </RowGroup>
  ) : (
    <QueryFallback
      query={query}
      errorTitle="Couldn't load your tickets"
      skeletonHeights={[100]}
    />
  );

  return (
    <Section title="Next ticket">
      {nextTicket ? (
        <TicketStub ticket={nextTicket} today={today} />
      ) : (
        emptyState
      )}
    </Section>
  );
};
