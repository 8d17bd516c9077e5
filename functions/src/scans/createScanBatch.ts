import {FieldValue, type WriteBatch} from 'firebase-admin/firestore';

import {
  deriveOfficerDayId,
  type CheckIn,
  type ScanDocument,
  type Store,
} from '../store';
import type {ScanSubject} from './types';

/** The preconditions let only one of several concurrent scans use a ticket or pass. */
const addCheckIn = (
  store: Store,
  batch: WriteBatch,
  subject: ScanSubject,
  checkIn: CheckIn,
): void => {
  switch (subject.type) {
    case 'user':
      batch.set(store.lastScans.doc(subject.holder.id), checkIn);
      break;
    case 'ticket':
      batch.update(
        store.tickets.doc(subject.ticket.id),
        {checkIn},
        {lastUpdateTime: subject.ticket.updateTime},
      );
      break;
    case 'guest_pass':
      batch.update(
        store.guestPasses.doc(subject.pass.id),
        {checkIn},
        {lastUpdateTime: subject.pass.updateTime},
      );
      break;
  }
};

/** Returns the atomic write of a scan, the officer's counts and a grant's check-in. */
export const createScanBatch = (
  store: Store,
  scanId: string,
  scan: ScanDocument,
  subject: ScanSubject | null,
): WriteBatch => {
  const {staffId, date, scannedAt, gateName} = scan;
  const isGranted = scan.result === 'granted';

  const batch = store.database.batch();
  batch.create(store.scans.doc(scanId), scan);
  batch.set(
    store.scanCounts.doc(deriveOfficerDayId(staffId, date)),
    {[isGranted ? 'valid' : 'invalid']: FieldValue.increment(1)},
    {merge: true},
  );
  if (isGranted && subject) {
    addCheckIn(store, batch, subject, {scanId, scannedAt, gateName});
  }
  return batch;
};
