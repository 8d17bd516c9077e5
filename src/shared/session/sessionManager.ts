import {createListeners, type Services} from '@/di';

import {clearAllAccounts} from './accountStorage';
import {openSession, type Session} from './openSession';
import {ignoreError} from '../lib/ignoreError';

/** Lets a launch open the cache without waiting for Firebase Auth. */
const ACCOUNT_ID_KEY = 'lanyard/accountId';

/** Replaces the account id until sign-out completes, so a launch can resume it. */
const SIGNING_OUT_MARKER = '(signing out)';

type SessionState =
  | {status: 'restoring'}
  | {status: 'signedOut'; reason?: string}
  | {status: 'signedIn'; session: Session};

export const createSessionManager = (services: Services) => {
  const {auth, storage} = services;
  const listeners = createListeners();
  let state: SessionState = {status: 'restoring'};
  let pendingSignOut = Promise.resolve();

  const setState = (nextState: SessionState) => {
    state = nextState;
    listeners.notifyAll();
  };

  const eraseAccount = async (session?: Session) => {
    await Promise.allSettled([
      session?.close(),
      storage.setItem(ACCOUNT_ID_KEY, SIGNING_OUT_MARKER),
    ]);
    await Promise.all([clearAllAccounts(storage), auth.signOut()]);
    await storage.removeItem(ACCOUNT_ID_KEY);
  };

  /** `reason` is shown on Sign-in, for a sign-out that the user did not ask for. */
  const signOut = (reason?: string) => {
    const session = state.status === 'signedIn' ? state.session : undefined;
    pendingSignOut = eraseAccount(session).catch(ignoreError);
    setState({status: 'signedOut', reason});
  };

  const startSession = async (accountId: string) => {
    const session = await openSession(services, accountId, signOut);
    setState({status: 'signedIn', session});
  };

  const signIn = async (email: string, password: string) => {
    await pendingSignOut;
    const accountId = await auth.signIn(email, password);
    // With full storage, the session lasts until the app closes.
    await storage.setItem(ACCOUNT_ID_KEY, accountId).catch(ignoreError);
    await startSession(accountId);
  };

  const restoreSession = async () => {
    try {
      const accountId = await storage.getItem(ACCOUNT_ID_KEY);
      if (accountId === null) {
        setState({status: 'signedOut'});
      } else if (accountId === SIGNING_OUT_MARKER) {
        signOut();
      } else {
        await startSession(accountId);
      }
    } catch {
      setState({status: 'signedOut'});
    }
  };

  return {
    getValue: () => state,
    subscribe: listeners.subscribe,
    restoreSession,
    signIn,
    signOut,
  };
};

export type SessionManager = ReturnType<typeof createSessionManager>;
