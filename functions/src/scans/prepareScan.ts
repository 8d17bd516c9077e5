import type {WriteBatch} from 'firebase-admin/firestore';

import {REFUSALS, type Verdict} from '@contract';

import {Refusal, type CallContext} from '../callable';
import {deriveFollowUpScanId} from '../store';
import {createScanBatch} from './createScanBatch';
import {readScanDocuments} from './readScanDocuments';
import {hasRefreshedToken, isSameScan, replayVerdict} from './replay';
import {buildScanDocument} from './scanDocument';
import type {ScanRequest} from './types';
import {toVerdict} from './verdict';

interface PreparedScan {
  verdict: Verdict;
  holderId: string | null;
  /** Must be committed before `verdict` is returned. Null for a repeated request. */
  batch: WriteBatch | null;
}

/** Reads and verifies a scan or a manual admission. Writes nothing. */
export const prepareScan = async (
  context: CallContext,
  request: ScanRequest,
): Promise<PreparedScan> => {
  const {store, nowMs, timeZone} = context;
  const {scanId} = request;
  const documents = await readScanDocuments(context, request);
  const {existingScan, subject} = documents;

  if (!existingScan) {
    const scan = buildScanDocument({...documents, request, nowMs, timeZone});
    return {
      verdict: toVerdict(scanId, scan, subject),
      holderId: scan.holderId,
      batch: createScanBatch(store, scanId, scan, subject),
    };
  }

  if (!isSameScan(existingScan, request)) {
    throw new Refusal('already-exists', REFUSALS.requestIdReused);
  }
  if (hasRefreshedToken(existingScan, request)) {
    const followUp = {...request, scanId: deriveFollowUpScanId(scanId)};
    return prepareScan(context, followUp);
  }
  return {
    verdict: replayVerdict(existingScan, subject, nowMs),
    holderId: existingScan.holderId,
    batch: null,
  };
};
