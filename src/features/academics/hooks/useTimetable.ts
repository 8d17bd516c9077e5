import {useMemo} from 'react';

import {useCampusCalendar, useProfile} from '@/shared/hooks';

import {joinCourses} from '../model/courses';
import type {Timetable} from '../model/timetable';

export const useTimetable = (): Timetable => {
  const {semester, courses, classSessions} = useProfile();
  const calendar = useCampusCalendar();

  return useMemo(
    () => ({semester, calendar, courses: joinCourses(courses, classSessions)}),
    [calendar, classSessions, courses, semester],
  );
};
