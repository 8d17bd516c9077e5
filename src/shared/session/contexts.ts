import {createContext, useContext} from 'react';

import type {Session} from './openSession';
import type {SessionManager} from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export const useSessionManager = (): SessionManager => {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager) {
    throw new Error(
      'useSessionManager was called outside SessionManagerContext',
    );
  }
  return sessionManager;
};

export const useSession = (): Session => {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called while signed out');
  }
  return session;
};
