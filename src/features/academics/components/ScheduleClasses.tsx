import {useState} from 'react';

import {MessageCard} from '@/shared/design-system';

import {ClassSheet} from './ClassSheet';
import {DayList} from './DayList';
import {WeekGrid} from './WeekGrid';
import type {Schedule} from '../hooks/useSchedule';
import type {ClassOccurrence} from '../model/timetable';

interface ScheduleClassesProps {
  schedule: Schedule;
}

export const ScheduleClasses = ({
  schedule: {view, days, date, selectDate},
}: ScheduleClassesProps) => {
  const [selectedClass, setSelectedClass] = useState<ClassOccurrence | null>(
    null,
  );

  if (days.every(({classes}) => classes.length === 0)) {
    return (
      <MessageCard
        icon="calendar-clear-outline"
        title="No classes this week."
        message="The classes of your enrolled courses appear here during the semester."
      />
    );
  }
  return (
    <>
      {view === 'week' ? (
        <WeekGrid
          days={days}
          focusedDate={date}
          onSelectClass={setSelectedClass}
        />
      ) : (
        <DayList
          days={days}
          date={date}
          onSelectDate={selectDate}
          onSelectClass={setSelectedClass}
        />
      )}
      {selectedClass && (
        <ClassSheet
          occurrence={selectedClass}
          onClose={() => setSelectedClass(null)}
        />
      )}
    </>
  );
};
