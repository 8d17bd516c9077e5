import {millisecondsInHour} from 'date-fns/constants';

import {readAsCaller, type Handler} from '../callable';
import {readQuery, sortByName} from '../store';

export const listCourts: Handler<'listCourts'> = async context => {
  const {store, nowMs} = context;
  const {caller} = await readAsCaller(context, {});

  const oneHourAgo = new Date(nowMs - millisecondsInHour).toISOString();
  const [courts, bookings] = await Promise.all([
    readQuery(store.courts),
    readQuery(
      store.bookings
        .where('userId', '==', caller.id)
        .where('status', '==', 'active')
        .where('startsAt', '>', oneHourAgo)
        .orderBy('startsAt'),
    ),
  ]);
  return {courts: sortByName(courts), bookings};
};
