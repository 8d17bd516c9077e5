import {QueryFallback} from '@/shared/components';
import {MessageCard} from '@/shared/design-system';
import type {CallableQuery} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

interface AdmissionFallbackProps {
  query: CallableQuery<unknown>;
  notFoundTitle: string;
}

/** The loading, error or not-found state of a ticket or a pass. */
export const AdmissionFallback = ({
  query,
  notFoundTitle,
}: AdmissionFallbackProps) => {
  const navigation = useAppNavigation();

  // Cached data can predate the ticket, so only a current reply proves its absence.
  if (!query.data || query.isRestored || query.error) {
    return (
      <QueryFallback
        query={query}
        errorTitle="Couldn't load this ticket"
        skeletonHeights={[420]}
      />
    );
  }
  return (
    <MessageCard
      icon="ticket-outline"
      title={notFoundTitle}
      message="It may belong to another account."
      action={{
        label: 'See your tickets',
        onPress: () => navigation.popTo('StudentTabs', {screen: 'Tickets'}),
      }}
    />
  );
};
