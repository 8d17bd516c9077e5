import {StyleSheet, View} from 'react-native';

import {AppText, CORNERS, SPACE, useTheme} from '@/shared/design-system';
import {formatDate} from '@/shared/time';

interface WeekGridHeadingProps {
  date: string;
  isToday: boolean;
}

export const WeekGridHeading = ({date, isToday}: WeekGridHeadingProps) => {
  const {tones} = useTheme();

  return (
    <View
      accessible
      role="heading"
      aria-label={isToday ? 'Today' : formatDate(date, 'EEEE d MMMM')}
      style={styles.heading}>
      <AppText
        variant="micro"
        weight="semiBold"
        color={isToday ? 'brand' : 'secondary'}>
        {formatDate(date, 'EEE')}
      </AppText>
      <View
        style={[
          styles.dayNumber,
          isToday && {backgroundColor: tones.brand.color},
        ]}>
        <AppText weight="bold" color={isToday ? 'onTone' : 'primary'} isTabular>
          {formatDate(date, 'd')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: 2, paddingVertical: SPACE.sm},
  dayNumber: {
    borderRadius: CORNERS.pill,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
  },
});
