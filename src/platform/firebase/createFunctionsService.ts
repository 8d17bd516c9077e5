import {FirebaseError} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import * as z from 'zod';

import {type FunctionsService, RefusalError} from '@/di';
import {LIMITS, REFUSALS} from '@contract';

import type {FirebaseConnection} from './connectFirebase';

/** Below the reply timeout, so that an abandoned request is never sent. */
const SEND_DEADLINE_MS = (LIMITS.replyTimeoutSeconds - 1) * 1000;

const REVOKED_SESSION_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-token-expired',
];

const refusalSchema = z.object({details: z.object({reason: z.string()})});

/**
 * When a token refresh fails, the Functions SDK sends the request without a
 * token, and the server refuses it as signed out. Refreshing first keeps a
 * network fault distinct from a revoked session.
 */
const ensureIdToken = async (
  auth: Auth,
  {forceRefresh = false} = {},
): Promise<void> => {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new RefusalError(REFUSALS.signInRequired);
  }
  try {
    await auth.currentUser.getIdToken(forceRefresh);
  } catch (error) {
    const isRevoked =
      error instanceof FirebaseError &&
      REVOKED_SESSION_CODES.includes(error.code);
    throw isRevoked ? new RefusalError(REFUSALS.sessionRevoked) : error;
  }
};

const toRefusalError = (error: unknown, auth: Auth): RefusalError | null => {
  const reason = refusalSchema.safeParse(error).data?.details.reason;
  // The token can expire between `ensureIdToken` and the SDK's own refresh.
  const wasTokenOmitted =
    reason === REFUSALS.signInRequired && auth.currentUser !== null;
  return reason === undefined || wasTokenOmitted
    ? null
    : new RefusalError(reason);
};

/** The SDK keeps sending an expired token if the phone's clock was set back. */
const isTokenRejected = (error: unknown): boolean =>
  error instanceof FirebaseError && error.code === 'functions/unauthenticated';

export const createFunctionsService = (
  getConnection: () => FirebaseConnection,
): FunctionsService => ({
  callFunction: async (name, request) => {
    const {auth, functions} = getConnection();

    // Wall time, because the monotonic clock can pause while the phone sleeps.
    const deadlineMs = Date.now() + SEND_DEADLINE_MS;
    await ensureIdToken(auth);
    if (Date.now() > deadlineMs) {
      throw new Error(
        `${name} was not sent: no ID token within ${SEND_DEADLINE_MS} ms`,
      );
    }

    try {
      const {data} = await httpsCallable(functions, name)(request);
      return data;
    } catch (error) {
      const refusal = toRefusalError(error, auth);
      if (refusal) {
        throw refusal;
      }
      if (isTokenRejected(error)) {
        await ensureIdToken(auth, {forceRefresh: true});
      }
      throw error;
    }
  },
});
