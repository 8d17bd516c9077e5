import {SectionList, StyleSheet, View} from 'react-native';

import {QueryFallback, ScreenFrame} from '@/shared/components';
import {MessageCard, Section, SPACE} from '@/shared/design-system';
import {useToday} from '@/shared/hooks';

import {TicketStub} from '../components/TicketStub';
import {useTicketGroups} from '../hooks/useTicketGroups';
import {useTicketsQuery} from '../hooks/useTicketsQuery';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

export const TicketsScreen = () => {
  const today = useToday();
  const query = useTicketsQuery();
  const {upcoming, past} = useTicketGroups(query.data?.tickets);
  const sections = [
    {key: 'upcoming', title: 'Upcoming', data: upcoming},
    {key: 'past', title: 'Past', data: past},
  ].filter(section => section.data.length > 0);

  const emptyState = query.data ? (
    <MessageCard
      icon="ticket-outline"
      title="No tickets yet."
      message="When the university gives you a ticket to an event or a ceremony, it appears here."
    />
  ) : (
    <QueryFallback
      query={query}
      errorTitle="Couldn't load your tickets"
      skeletonHeights={[100, 100, 100]}
    />
  );

  return (
    <ScreenFrame title="Tickets" query={query}>
      {scrollProps => (
        <SectionList
          {...scrollProps}
          sections={sections}
          stickySectionHeadersEnabled={false}
          windowSize={RENDER_WINDOW_SIZE}
          ListEmptyComponent={emptyState}
          renderSectionHeader={({section}) => (
            <View style={styles.cell}>
              <Section title={section.title} />
            </View>
          )}
          renderItem={({item}) => (
            <View style={styles.cell}>
              <TicketStub ticket={item} today={today} />
            </View>
          )}
          renderSectionFooter={() => <View style={styles.cell} />}
        />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  cell: {paddingBottom: SPACE.md},
});
