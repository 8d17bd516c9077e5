import {useEffect} from 'react';

import {
  useCallableQuery,
  useCampusCalendar,
  useIsScreenVisible,
  useToday,
  type CallableQuery,
} from '@/shared/hooks';
import {useSession} from '@/shared/session';
import type {ReplyOf, RequestOf} from '@contract';

import {getReplyDate, type DailyCallableName} from '../model/dailyReplies';

/** The app's estimate of midnight can be a few seconds ahead of the server's. */
const REFETCH_INTERVAL_MS = 5_000;

/** Withholds a reply from an earlier campus day, and refetches until it has today's. */
export const useTodayQuery = <Name extends DailyCallableName>(
  name: Name,
  request: RequestOf<Name>,
): CallableQuery<ReplyOf<Name>> => {
  const {queryClient} = useSession();
  const calendar = useCampusCalendar();
  const today = useToday();
  const isVisible = useIsScreenVisible();
  const query = useCallableQuery(name, request);
  const isOutdated =
    query.data !== undefined &&
    query.receivedAtMs !== undefined &&
    getReplyDate(query.data, query.receivedAtMs, calendar) < today;

  useEffect(() => {
    if (!isOutdated || !isVisible) {
      return;
    }
    const refetchQuery = () =>
      queryClient.invalidateQueries({queryKey: [name]}, {cancelRefetch: false});
    void refetchQuery();
    const timer = setInterval(refetchQuery, REFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOutdated, isVisible, name, queryClient]);

  return isOutdated ? {...query, data: undefined} : query;
};
