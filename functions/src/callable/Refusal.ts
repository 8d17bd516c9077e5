import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';

/** The app treats every other code as a request that got no answer. */
type RefusalCode = Extract<
  FunctionsErrorCode,
  | 'aborted'
  | 'already-exists'
  | 'failed-precondition'
  | 'invalid-argument'
  | 'not-found'
  | 'out-of-range'
  | 'permission-denied'
  | 'resource-exhausted'
  | 'unauthenticated'
>;

/**
 * An error whose `reason` the app shows unchanged. `details.reason` tells it
 * apart from a proxy's 4xx response, which the client SDK maps to the same codes.
 */
export class Refusal extends HttpsError {
  constructor(code: RefusalCode, reason: string) {
    super(code, reason, {reason});
  }
}
