import {DENIALS, LIMITS, REFUSALS, type Verdict} from '@contract';

import {Refusal} from '../callable';
import {isCardActive, type ScanDocument, type WithId} from '../store';
import type {ScanRequest, ScanSubject} from './types';
import {toVerdict} from './verdict';
import {hasExpired} from './verification';

/** Compares the subject and the gate, and not the token, which rotates. */
export const isSameScan = (
  scan: ScanDocument,
  {credential, gateId, isManual}: ScanRequest,
): boolean =>
  scan.subjectType === (credential?.subjectType ?? 'unknown') &&
  scan.subjectId === (credential?.subjectId ?? null) &&
  scan.gateId === gateId &&
  scan.isManual === isManual;

/**
 * True when `scan` was denied for an expired token and the request carries a
 * newer one. Replaying that denial would deny a valid token.
 */
export const hasRefreshedToken = (
  scan: ScanDocument,
  {credential}: ScanRequest,
): boolean =>
  scan.reason === DENIALS.codeExpired &&
  credential !== null &&
  !hasExpired(credential, Date.parse(scan.scannedAt));

/** Returns the verdict of `scan` again, unless its grant is no longer valid. */
export const replayVerdict = (
  scan: WithId<ScanDocument>,
  subject: ScanSubject | null,
  nowMs: number,
): Verdict => {
  if (scan.result === 'denied') {
    return toVerdict(scan.id, scan, subject);
  }
  if (scan.undoneAt) {
    throw new Refusal('failed-precondition', REFUSALS.scanUndone);
  }
  if (nowMs - Date.parse(scan.scannedAt) > LIMITS.scanReplaySeconds * 1000) {
    throw new Refusal('failed-precondition', REFUSALS.scanReplayExpired);
  }
  const isSuspended = subject !== null && !isCardActive(subject.holder);
  const reason = isSuspended ? DENIALS.cardSuspended : null;
  return toVerdict(scan.id, {...scan, reason}, subject);
};
