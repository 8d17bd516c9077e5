import {StyleSheet, View} from 'react-native';

import {AppText, Icon, SPACE, type IconName} from '@/shared/design-system';
import {useCampusCalendar, useIsTextLarge, useToday} from '@/shared/hooks';
import type {CampusEvent} from '@contract';

import {formatEventPeriod} from '../model/eventTimes';

interface EventDetailsProps {
  event: CampusEvent;
  hasTitle: boolean;
}

export const EventDetails = ({event, hasTitle}: EventDetailsProps) => {
  const calendar = useCampusCalendar();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const lines: {icon: IconName; text: string}[] = [
    {icon: 'calendar-outline', text: formatEventPeriod(event, calendar, today)},
    {icon: 'location-outline', text: event.venue},
  ];
  if (hasTitle) {
    lines.unshift({icon: 'ticket-outline', text: event.title});
  }
  if (event.doorsOpenAt) {
    const text = `Doors open at ${calendar.getTime(event.doorsOpenAt)}`;
    lines.push({icon: 'enter-outline', text});
  }

  return (
    <View style={styles.details}>
      {lines.map(({icon, text}) => (
        <View key={icon} style={styles.line}>
          {!isTextLarge && <Icon name={icon} color="secondary" />}
          <AppText variant="bodySmall" weight="semiBold" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  details: {gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm},
  line: {alignItems: 'center', flexDirection: 'row', gap: SPACE.md},
  text: {flexShrink: 1},
});
