import {RefusalError} from '@/di';
import {REFUSALS, type SubjectType, type Verdict} from '@contract';

export type Grant = Extract<Verdict, {result: 'granted'}>;

/** Everything that the full-screen result can show. */
export type ScanOutcome =
  | Verdict
  | {result: 'noConnection'}
  | {result: 'refused'; reason: string}
  | {result: 'undone'; subjectType: SubjectType};

/** A refusal is about the officer or the request, so it is never a denial. */
export const toFailureOutcome = (error: Error): ScanOutcome =>
  error instanceof RefusalError
    ? {result: 'refused', reason: error.message}
    : {result: 'noConnection'};

export const isRetryable = (outcome: ScanOutcome): boolean =>
  outcome.result === 'noConnection' ||
  (outcome.result === 'refused' && outcome.reason === REFUSALS.serverBusy);
