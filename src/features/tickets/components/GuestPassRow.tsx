import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Badge, SPACE} from '@/shared/design-system';
import {useCampusCalendar, useToday} from '@/shared/hooks';

import {PASS_BADGES} from './statusBadges';
import {formatInstant} from '../model/eventTimes';
import type {NamedPass} from '../model/guestPasses';

interface GuestPassRowProps {
  pass: NamedPass;
  children?: ReactNode;
}

export const GuestPassRow = ({pass, children}: GuestPassRowProps) => {
  const calendar = useCampusCalendar();
  const today = useToday();
  const timeText = pass.checkedInAt
    ? `Arrived · ${formatInstant(pass.checkedInAt, calendar, today)}`
    : `Created · ${formatInstant(pass.createdAt, calendar, today)}`;

  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <View style={styles.text}>
          <AppText
            weight="semiBold"
            color={pass.status === 'revoked' ? 'secondary' : 'primary'}>
            {pass.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {timeText}
          </AppText>
        </View>
        <Badge {...PASS_BADGES[pass.status]} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1},
});
