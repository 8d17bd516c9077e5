import {QueryCache, QueryClient} from '@tanstack/react-query';
import * as z from 'zod';

import {RefusalError} from '@/di';
import {CALLABLES, type CallableName, type ReplyOf} from '@contract';

import type {AccountStorage} from '../session/accountStorage';

const KEY_PREFIX = 'replies/';

/** Bounds the entries that accumulate per court and date, and per ticket. */
const MAX_STORED_REPLY_COUNT = 200;

/** The data of the query `[name, request]`. */
export interface CachedReply<Name extends CallableName> {
  name: Name;
  request: unknown;
  reply: ReplyOf<Name>;
  /** On the server clock. */
  receivedAtMs: number;
  /** The reply was read from storage, and the server has not confirmed it. */
  isRestored: boolean;
}

const storedReplySchema = z.union(
  Object.entries(CALLABLES).map(([name, {request, reply}]) =>
    z.object({name: z.literal(name), request, reply, receivedAtMs: z.number()}),
  ),
);

const restoreReplies = (queryClient: QueryClient, storage: AccountStorage) => {
  const entries = storage
    .getKeys()
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => ({
      key,
      stored: storedReplySchema.safeParse(storage.getValue(key)).data,
    }))
    .sort(
      (a, b) => (b.stored?.receivedAtMs ?? 0) - (a.stored?.receivedAtMs ?? 0),
    );

  entries.forEach(({key, stored}, index) => {
    if (stored && index < MAX_STORED_REPLY_COUNT) {
      queryClient.setQueryData([stored.name, stored.request], {
        ...stored,
        isRestored: true,
      });
    } else {
      storage.setValue(key, undefined);
    }
  });
};

/** Stores each reply under its own key, so a new token does not rewrite the photo. */
const persistReplies = (queryCache: QueryCache, storage: AccountStorage) =>
  queryCache.subscribe(({type, query}) => {
    if (
      query.queryKey[0] in CALLABLES &&
      (type === 'updated' || type === 'removed')
    ) {
      const data = queryCache.get(query.queryHash)?.state.data;
      storage.setValue(KEY_PREFIX + query.queryHash, data);
    }
  });

/** Creates a query client that is restored from `storage` and saved to it. */
export const createReplyCache = (storage: AccountStorage): QueryClient => {
  const queryCache = new QueryCache({
    onError: (error, query) => {
      // The cache is a fallback for a missing answer, never for a refusal.
      if (error instanceof RefusalError) {
        query.setState({data: undefined});
      }
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    // With `networkMode: 'always'`, an offline call fails and is not queued.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // `true` skips a reply that is fresh by `Date.now()`, which can move back.
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: false,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  restoreReplies(queryClient, storage);
  persistReplies(queryCache, storage);
  return queryClient;
};
