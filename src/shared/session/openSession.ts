import type {QueryClient} from '@tanstack/react-query';

import type {Services} from '@/di';
import {REFUSALS} from '@contract';

import {createApiClient, createReplyCache, type ApiClient} from '../api';
import {createServerClock, type ServerClock} from '../time';
import {openAccountStorage, type AccountStorage} from './accountStorage';

/** All state of the signed-in account. Nothing in it outlives sign-out. */
export interface Session {
  api: ApiClient;
  queryClient: QueryClient;
  serverClock: ServerClock;
  storage: AccountStorage;
  close: () => Promise<void>;
}

export const openSession = async (
  services: Services,
  accountId: string,
  onRevoked: (reason: string) => void,
): Promise<Session> => {
  const storage = await openAccountStorage(services.storage, accountId);
  const serverClock = createServerClock(services.clock, storage);
  const queryClient = createReplyCache(storage);
  let isClosed = false;

  const handleRefusal = (reason: string) => {
    // A late refusal must not sign out the next account.
    if (isClosed) {
      return;
    }
    switch (reason) {
      case REFUSALS.signInRequired:
      case REFUSALS.sessionRevoked:
      case REFUSALS.noProfile:
        onRevoked(reason);
        break;
      case REFUSALS.staffOnly:
        // The role has changed: drop what the old role could read.
        queryClient.removeQueries({
          predicate: ({queryKey}) => queryKey[0] !== 'getProfile',
        });
        void queryClient.resetQueries();
        break;
    }
  };

  const unsubscribeFromAccount = services.auth.subscribeToAccount(currentId => {
    if (currentId !== accountId) {
      handleRefusal(REFUSALS.sessionRevoked);
    }
  });

  let wasForeground = services.isForeground.getValue();
  const unsubscribeFromForeground = services.isForeground.subscribe(() => {
    const isForeground = services.isForeground.getValue();
    if (isForeground === wasForeground) {
      return;
    }
    wasForeground = isForeground;
    if (isForeground) {
      serverClock.restoreFromWallClock();
    } else {
      serverClock.saveWallOffset();
      // A reply delivered after a long sleep would be taken for a fresh one.
      void queryClient.cancelQueries();
    }
  });

  return {
    api: createApiClient({
      functions: services.functions,
      isOnline: services.isOnline,
      getNowMs: serverClock.getNowMs,
      onRefusal: handleRefusal,
    }),
    queryClient,
    serverClock,
    storage,
    close: async () => {
      isClosed = true;
      unsubscribeFromAccount();
      unsubscribeFromForeground();
      await storage.close();
      queryClient.clear();
    },
  };
};
