import {StyleSheet, View} from 'react-native';

import {AppText, SPACE} from '@/shared/design-system';

import {formatKind, formatRoom, formatWeeklyTime} from '../model/classLabels';
import type {EnrolledCourse} from '../model/courses';

interface ClassTimesProps {
  course: EnrolledCourse;
}

export const ClassTimes = ({course: {sessions, tone}}: ClassTimesProps) => {
  if (sessions.length === 0) {
    return (
      <AppText variant="caption" weight="semiBold" color="secondary">
        No class times
      </AppText>
    );
  }
  return sessions.map(session => (
    <View key={session.id} style={styles.line}>
      <AppText
        variant="caption"
        weight="semiBold"
        color={tone}
        isTabular
        style={styles.text}>
        {formatWeeklyTime(session)}
      </AppText>
      <AppText variant="caption" color="secondary" style={styles.text}>
        {formatRoom(session)} · {formatKind(session)}
      </AppText>
    </View>
  ));
};

const styles = StyleSheet.create({
  line: {
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1},
});
