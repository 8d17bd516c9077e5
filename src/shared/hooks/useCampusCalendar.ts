import {useMemo} from 'react';

import {createCampusCalendar, type CampusCalendar} from '../time';
import {useClockValue} from './useClock';
import {useProfile} from './useProfile';

export const useCampusCalendar = (): CampusCalendar => {
  const {utcOffsets} = useProfile();
  return useMemo(() => createCampusCalendar(utcOffsets), [utcOffsets]);
};

/** The current campus date, `YYYY-MM-DD`. Changes at campus midnight. */
export const useToday = (): string =>
  useClockValue(useCampusCalendar().getDate);
