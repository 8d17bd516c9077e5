import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {RefusalError} from '@/di';
import type {CallableName, ReplyOf, RequestOf} from '@contract';

import type {CachedReply} from '../api';
import {useSession, type Session} from '../session';
import {getAgeMs} from '../time';

const RETRY_INTERVAL_MS = 5_000;

interface CallableQueryOptions {
  /** A younger reply is not fetched again when the screen gains focus. */
  maxAgeMs?: number;
  /** While the screen is visible, fetches again this long after each reply. */
  pollIntervalMs?: number;
}

export interface CallableQuery<Reply> {
  /** The last reply, which stays available while the server is unreachable. */
  data: Reply | undefined;
  error: Error | null;
  /** On the server clock. */
  receivedAtMs: number | undefined;
  /** `data` was read from storage, and the server has not confirmed it. */
  isRestored: boolean;
  refetch: () => Promise<unknown>;
}

const getServerTimeMs = (reply: ReplyOf<CallableName>) => {
  if ('serverTime' in reply) {
    return Date.parse(reply.serverTime);
  }
  return 'issuedAt' in reply ? reply.issuedAt * 1000 : null;
};

const fetchReply = async <Name extends CallableName>(
  {api, serverClock}: Session,
  name: Name,
  request: RequestOf<Name>,
  signal: AbortSignal,
): Promise<CachedReply<Name>> => {
  const reply = await api.callFunction(name, request);
  const serverTimeMs = getServerTimeMs(reply);
  if (serverTimeMs !== null && !signal.aborted) {
    serverClock.synchronizeTo(serverTimeMs);
  }
  const receivedAtMs = serverClock.getNowMs();
  return {name, request, reply, receivedAtMs, isRestored: false};
};

/**
 * Reads through the offline cache. Fetches when the screen gains focus, the app
 * resumes or the network returns, and never while the screen is hidden.
 */
export const useCallableQuery = <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
  {maxAgeMs = 0, pollIntervalMs}: CallableQueryOptions = {},
): CallableQuery<ReplyOf<Name>> => {
  const session = useSession();

  const getReplyAgeMs = (cached: CachedReply<Name> | undefined) =>
    cached && !cached.isRestored
      ? getAgeMs(cached.receivedAtMs, session.serverClock.getNowMs())
      : Infinity;

  const {data, error, refetch} = useQuery({
    queryKey: [name, request],
    queryFn: ({signal}) => fetchReply(session, name, request, signal),
    subscribed: useIsFocused(),
    refetchOnMount: ({state}) =>
      state.isInvalidated || getReplyAgeMs(state.data) >= maxAgeMs
        ? 'always'
        : false,
    refetchInterval: ({state}) => {
      if (
        state.fetchStatus === 'fetching' ||
        state.error instanceof RefusalError
      ) {
        return false;
      }
      if (state.error) {
        // Without data, a retry would replace the error card with a skeleton.
        return state.data || pollIntervalMs ? RETRY_INTERVAL_MS : false;
      }
      return pollIntervalMs
        ? Math.max(pollIntervalMs - getReplyAgeMs(state.data), 1)
        : false;
    },
  });

  return {
    data: data?.reply,
    error,
    receivedAtMs: data?.receivedAtMs,
    isRestored: data?.isRestored ?? false,
    refetch: () => refetch(),
  };
};
