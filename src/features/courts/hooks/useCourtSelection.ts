import {useState} from 'react';

import {useToday} from '@/shared/hooks';
import type {Court} from '@contract';

import {listBookableDates} from '../model/slots';

/** Defaults to the first court, and to today once the selected date has passed. */
export const useCourtSelection = (courts: Court[]) => {
  const today = useToday();
  const dates = listBookableDates(today);
  const [courtId, setCourtId] = useState<string>();
  const [selectedDate, setDate] = useState(today);

  return {
    court: courts.find(({id}) => id === courtId) ?? courts[0],
    setCourtId,
    dates,
    date: dates.includes(selectedDate) ? selectedDate : today,
    setDate,
  };
};
