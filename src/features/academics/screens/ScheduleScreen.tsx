import {StyleSheet, View} from 'react-native';

import {Screen} from '@/shared/components';
import {Button, SegmentedPicker, SPACE} from '@/shared/design-system';
import {useProfileQuery} from '@/shared/hooks';
import type {ScreenProps} from '@/shared/navigation';

import {CourseList} from '../components/CourseList';
import {ScheduleClasses} from '../components/ScheduleClasses';
import {WeekSwitcher} from '../components/WeekSwitcher';
import {useSchedule} from '../hooks/useSchedule';

const VIEW_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
] as const;

export const ScheduleScreen = ({route}: ScreenProps<'Schedule'>) => {
  const query = useProfileQuery();
  const schedule = useSchedule(route.params?.date);

  return (
    <Screen
      title="Schedule"
      hasBackButton
      query={query}
      footer={
        !schedule.isShowingToday && (
          <Button
            label="Back to today"
            variant="tinted"
            icon="today-outline"
            isCompact
            onPress={schedule.showToday}
          />
        )
      }>
      <View style={styles.timetable}>
        <SegmentedPicker
          label="View"
          options={VIEW_OPTIONS}
          value={schedule.view}
          onChange={schedule.setView}
        />
        <WeekSwitcher
          title={schedule.weekTitle}
          subtitle={schedule.weekSubtitle}
          onShift={schedule.shiftWeek}
        />
        <ScheduleClasses schedule={schedule} />
      </View>
      {schedule.view === 'week' && <CourseList hasClassTimes />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  timetable: {gap: SPACE.md},
});
