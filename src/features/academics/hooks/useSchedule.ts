import {daysInWeek} from 'date-fns/constants';
import {useState} from 'react';

import {useToday} from '@/shared/hooks';
import {shiftDate} from '@/shared/time';

import {useTimetable} from './useTimetable';
import {formatSemesterWeek} from '../model/semester';
import {listClassesOnDate} from '../model/timetable';
import {
  countWeeksBetween,
  formatWeekRange,
  listWeekDates,
} from '../model/weeks';

/** Opens on the day `initialDate`, or without it on the current week. */
export const useSchedule = (initialDate: string | undefined) => {
  const timetable = useTimetable();
  const today = useToday();
  const [view, setView] = useState<'day' | 'week'>(
    initialDate ? 'day' : 'week',
  );
  // With no selection the schedule follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const date = selectedDate ?? today;

  return {
    view,
    setView,
    date,
    selectDate: setSelectedDate,
    isShowingToday:
      view === 'day' ? date === today : countWeeksBetween(today, date) === 0,
    showToday: () => setSelectedDate(undefined),
    shiftWeek: (weekCount: number) =>
      setSelectedDate(shiftDate(date, weekCount * daysInWeek)),
    weekTitle: formatWeekRange(date),
    weekSubtitle: formatSemesterWeek(timetable.semester, date),
    days: listWeekDates(date).map(weekDate => ({
      date: weekDate,
      classes: listClassesOnDate(timetable, weekDate),
    })),
  };
};

export type Schedule = ReturnType<typeof useSchedule>;
