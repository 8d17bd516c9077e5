import {useState} from 'react';

import {useCallableQuery, useToday} from '@/shared/hooks';
import type {Court} from '@contract';

import {listBookableDates} from '../model/slots';

/** Holds the selected court and date. A date that has passed resets to today. */
export const useCourtSelection = (courts: Court[], defaultCourt: Court) => {
  const today = useToday();
  const dates = listBookableDates(today);
  const [selectedCourtId, setCourtId] = useState(defaultCourt.id);
  const [selectedDate, setDate] = useState(today);

  const court = courts.find(({id}) => id === selectedCourtId) ?? defaultCourt;
  const date = dates.includes(selectedDate) ? selectedDate : today;
  const slotsQuery = useCallableQuery('getSlots', {courtId: court.id, date});

  return {court, setCourtId, dates, date, setDate, slotsQuery};
};
