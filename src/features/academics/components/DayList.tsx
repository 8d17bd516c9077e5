import {StyleSheet, View} from 'react-native';

import {DayPicker} from '@/shared/components';
import {MessageCard, SPACE} from '@/shared/design-system';
import {useToday} from '@/shared/hooks';
import {formatDate} from '@/shared/time';

import {ClassCard} from './ClassCard';
import type {ClassOccurrence, ScheduleDay} from '../model/timetable';

interface DayListProps {
  days: ScheduleDay[];
  date: string;
  onSelectDate: (date: string) => void;
  onSelectClass: (occurrence: ClassOccurrence) => void;
}

export const DayList = ({
  days,
  date,
  onSelectDate,
  onSelectClass,
}: DayListProps) => {
  const isToday = useToday() === date;
  const classes = days.find(day => day.date === date)?.classes ?? [];

  return (
    <View style={styles.list}>
      <DayPicker
        dates={days.map(day => day.date)}
        value={date}
        onChange={onSelectDate}
      />
      {classes.map(occurrence => (
        <ClassCard
          key={occurrence.id}
          occurrence={occurrence}
          hasStatus={isToday}
          onPress={onSelectClass}
        />
      ))}
      {classes.length === 0 && (
        <MessageCard
          icon="sunny-outline"
          tone="amber"
          title={`No classes on ${formatDate(date, 'EEEE')}.`}
          message="Choose another day to see its classes."
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: SPACE.md},
});
