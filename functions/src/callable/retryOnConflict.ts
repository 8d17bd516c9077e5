import {setTimeout as sleep} from 'node:timers/promises';

import {GrpcStatus} from 'firebase-admin/firestore';
import {warn} from 'firebase-functions/logger';

import {REFUSALS} from '@contract';

import {Refusal} from './Refusal';

const MAX_ATTEMPTS = 8;
const BASE_BACKOFF_MS = 10;

/** A `create` of an existing document, a stale `lastUpdateTime`, and contention. */
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

const isConflict = (error: unknown): boolean =>
  error instanceof Error &&
  'code' in error &&
  CONFLICT_CODES.includes(error.code);

/** Runs `operation` again, after a jittered backoff, when its commit loses a race. */
export const retryOnConflict = async <Result>(
  operation: () => Promise<Result>,
): Promise<Result> => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!isConflict(error)) {
        throw error;
      }
      if (attempt === MAX_ATTEMPTS) {
        // A query that lacks its index is FAILED_PRECONDITION too, so log the cause.
        warn(`The operation failed in all ${MAX_ATTEMPTS} attempts`, error);
        throw new Refusal('aborted', REFUSALS.serverBusy);
      }
      await sleep(Math.random() * BASE_BACKOFF_MS * 2 ** attempt);
    }
  }
};
