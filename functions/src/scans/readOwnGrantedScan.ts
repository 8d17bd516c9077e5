import {REFUSALS} from '@contract';

import {
  readAsCaller,
  Refusal,
  requireActiveStaff,
  type CallContext,
} from '../callable';
import type {ScanDocument, Stored} from '../store';

export const readOwnGrantedScan = async (
  context: CallContext,
  scanId: string,
): Promise<Stored<ScanDocument>> => {
  const {caller, scan} = await readAsCaller(context, {
    scan: context.store.scans.doc(scanId),
  });
  requireActiveStaff(caller);
  if (scan?.staffId !== caller.id) {
    throw new Refusal('not-found', REFUSALS.scanNotFound);
  }
  if (scan.result !== 'granted') {
    throw new Refusal('failed-precondition', REFUSALS.scanNotGranted);
  }
  return scan;
};
