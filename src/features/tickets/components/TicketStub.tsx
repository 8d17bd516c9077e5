import {StyleSheet, View} from 'react-native';

import {AppText, Badge, Card, SPACE} from '@/shared/design-system';
import {useCampusCalendar, useIsTextLarge} from '@/shared/hooks';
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
  const isTextLarge = useIsTextLarge();
  const {title, venue, startsAt} = ticket.event;

  return (
    <Card
      hasPadding={false}
      onPress={() => navigation.navigate('TicketDetail', {ticketId: ticket.id})}
      style={styles.stub}>
      {!isTextLarge && (
        <>
          <DateBlock
            date={calendar.getDate(startsAt)}
            isMuted={ticket.status !== 'valid'}
          />
          <Perforation orientation="vertical" />
        </>
      )}
      <View style={styles.details}>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="bodySmall" color="secondary">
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
          <Badge {...TICKET_BADGES[ticket.status]} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  stub: {flexDirection: 'row'},
  details: {flex: 1, padding: SPACE.md},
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
