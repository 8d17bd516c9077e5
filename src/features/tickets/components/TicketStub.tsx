import {StyleSheet, View} from 'react-native';

import {AppText, Badge, Card, SPACE} from '@/shared/design-system';
import {useCampusCalendar} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';
import type {Ticket} from '@contract';

import {DateBlock} from './DateBlock';
import {Perforation} from './Perforation';
import {TICKET_BADGES} from './statusBadges';
import {formatInstant} from '../model/eventTimes';

interface TicketStubProps {
  ticket: Ticket;
  /** A prop, so that a long list runs one clock timer and not one per row. */
  today: string;
}

export const TicketStub = ({ticket, today}: TicketStubProps) => {
  const navigation = useAppNavigation();
  const calendar = useCampusCalendar();
  const {title, venue, startsAt} = ticket.event;
  const badge = TICKET_BADGES[ticket.status];

  return (
    <Card
      hasPadding={false}
      onPress={() => navigation.navigate('TicketDetail', {ticketId: ticket.id})}
      style={styles.stub}>
      <View style={styles.date}>
        <DateBlock
          date={calendar.getDate(startsAt)}
          tone={ticket.status === 'valid' ? 'brand' : 'gray'}
        />
      </View>
      <Perforation orientation="vertical" />
      <View style={styles.details}>
        <AppText weight="semiBold" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText
          variant="bodySmall"
          color="secondary"
          maxFontSizeMultiplier={1.5}>
          {venue}
        </AppText>
        <View style={styles.footer}>
          <AppText
            variant="caption"
            weight="semiBold"
            color="secondary"
            style={styles.time}>
            {formatInstant(startsAt, calendar, today)}
          </AppText>
          <Badge {...badge} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  stub: {flexDirection: 'row'},
  date: {
    justifyContent: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  details: {flex: 1, padding: SPACE.md, paddingLeft: SPACE.xs},
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    justifyContent: 'space-between',
    marginTop: SPACE.sm,
  },
  time: {flexShrink: 1},
});
