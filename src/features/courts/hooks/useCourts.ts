import {useQueryClient} from '@tanstack/react-query';

import {useCallableQuery, useCurrentMinuteMs} from '@/shared/hooks';

import {listMyBookings} from '../model/bookings';

export const useCourts = () => {
  const queryClient = useQueryClient();
  const query = useCallableQuery('listCourts', {});
  const nowMs = useCurrentMinuteMs();

  return {
    query,
    courts: query.data?.courts ?? [],
    bookings: query.data ? listMyBookings(query.data, nowMs) : [],
    refreshCourtsAndSlots: () =>
      Promise.all([
        query.refetch(),
        queryClient.invalidateQueries({queryKey: ['getSlots']}),
      ]),
  };
};
