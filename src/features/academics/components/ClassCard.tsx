import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Badge,
  Card,
  Icon,
  SPACE,
  useTheme,
} from '@/shared/design-system';
import {useCurrentMinuteMs, useToday} from '@/shared/hooks';

import {CourseStripe} from './CourseStripe';
import {
  formatClassStatus,
  formatKind,
  formatRoom,
  formatTimeRange,
} from '../model/classLabels';
import {isInProgress, type ClassOccurrence} from '../model/timetable';

interface ClassCardProps {
  occurrence: ClassOccurrence;
  hasStatus?: boolean;
  onPress: (occurrence: ClassOccurrence) => void;
}

export const ClassCard = ({
  occurrence,
  hasStatus = true,
  onPress,
}: ClassCardProps) => {
  const {tones} = useTheme();
  const nowMs = useCurrentMinuteMs();
  const today = useToday();
  const {code, title, tone} = occurrence.course;
  const outline = {boxShadow: `0 0 0 2px ${tones[tone].color}`};

  return (
    <Card
      onPress={() => onPress(occurrence)}
      style={isInProgress(occurrence, nowMs) && outline}>
      <CourseStripe tone={tone}>
        <View style={styles.timing}>
          <AppText variant="bodySmall" weight="semiBold" color={tone} isTabular>
            {formatTimeRange(occurrence)}
          </AppText>
          {hasStatus && (
            <Badge
              label={formatClassStatus(occurrence, nowMs, today)}
              tone={nowMs < occurrence.endsAtMs ? tone : 'gray'}
            />
          )}
        </View>
        <AppText variant="heading3" maxFontSizeMultiplier={1.6}>
          {title}
        </AppText>
        <View style={styles.details}>
          <View style={styles.room}>
            <Icon name="location-outline" size={16} color="secondary" />
            <AppText variant="bodySmall" color="secondary" style={styles.text}>
              {formatRoom(occurrence)}
            </AppText>
          </View>
          <AppText variant="bodySmall" color="secondary" style={styles.text}>
            {code} · {formatKind(occurrence)}
          </AppText>
        </View>
      </CourseStripe>
    </Card>
  );
};

const styles = StyleSheet.create({
  timing: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  details: {columnGap: SPACE.lg, flexDirection: 'row', flexWrap: 'wrap'},
  room: {alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 2},
  text: {flexShrink: 1},
});
