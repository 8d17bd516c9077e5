import {StyleSheet, View} from 'react-native';

import {AppText, Icon, SPACE} from '../design-system';
import {
  useCampusCalendar,
  useIsOnline,
  useToday,
  type CallableQuery,
} from '../hooks';
import {formatDate} from '../time';

const STATUSES = {
  offline: {label: 'Offline', icon: 'cloud-offline-outline', color: 'amber'},
  failed: {
    label: "Can't refresh",
    icon: 'alert-circle-outline',
    color: 'amber',
  },
  updating: {label: 'Updating', icon: 'sync-outline', color: 'secondary'},
} as const;

const getStatus = (query: CallableQuery<unknown>, isOnline: boolean) => {
  if (!isOnline) {
    return STATUSES.offline;
  }
  if (query.error) {
    return STATUSES.failed;
  }
  return query.isRestored ? STATUSES.updating : null;
};

interface LastUpdatedProps {
  query: CallableQuery<unknown>;
}

/** Renders only while the data on screen comes from the cache. */
export const LastUpdated = ({query}: LastUpdatedProps) => {
  const calendar = useCampusCalendar();
  const today = useToday();
  const status = getStatus(query, useIsOnline());
  if (!status || query.receivedAtMs === undefined) {
    return null;
  }
  const date = calendar.getDate(query.receivedAtMs);
  const time = calendar.getTime(query.receivedAtMs);
  const timestamp =
    date === today ? time : `${formatDate(date, 'd MMM')}, ${time}`;

  return (
    <View style={styles.line}>
      <Icon name={status.icon} size={14} color={status.color} />
      <AppText
        variant="caption"
        weight="semiBold"
        color={status.color}
        maxFontSizeMultiplier={1.3}
        style={styles.text}>
        {status.label} · last updated {timestamp}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {alignItems: 'center', flexDirection: 'row', gap: SPACE.xs},
  text: {flexShrink: 1},
});
