import {REFUSALS} from '@contract';

import {Refusal, type Handler} from '../callable';
import {readOwnGrantedScan} from './readOwnGrantedScan';

export const logEntry: Handler<'logEntry'> = async (context, {scanId}) => {
  const scan = await readOwnGrantedScan(context, scanId);
  if (scan.undoneAt) {
    throw new Refusal('failed-precondition', REFUSALS.scanUndone);
  }
  if (!scan.logged) {
    await context.store.scans
      .doc(scanId)
      .update({logged: true}, {lastUpdateTime: scan.updateTime});
  }
  return {};
};
