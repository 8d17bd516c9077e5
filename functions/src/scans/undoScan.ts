import {isInUndoWindow, REFUSALS} from '@contract';

import {Refusal, type Handler} from '../callable';
import {readOwnGrantedScan} from './readOwnGrantedScan';

export const undoScan: Handler<'undoScan'> = async (context, {scanId}) => {
  const {store, nowMs} = context;
  const scan = await readOwnGrantedScan(context, scanId);
  if (scan.undoneAt) {
    return {};
  }
  if (!isInUndoWindow(scan, nowMs)) {
    throw new Refusal('failed-precondition', REFUSALS.undoExpired);
  }

  // The precondition undoes a scan once, so a later scan's check-in is never cleared.
  const batch = store.database.batch();
  batch.update(
    store.scans.doc(scanId),
    {undoneAt: new Date(nowMs).toISOString()},
    {lastUpdateTime: scan.updateTime},
  );
  if (scan.subjectId && scan.subjectType === 'ticket') {
    batch.update(store.tickets.doc(scan.subjectId), {checkIn: null});
  }
  if (scan.subjectId && scan.subjectType === 'guest_pass') {
    batch.update(store.guestPasses.doc(scan.subjectId), {checkIn: null});
  }
  await batch.commit();
  return {};
};
