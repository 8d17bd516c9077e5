import {isInUndoWindow, type ScanEvent} from '@contract';

const isActiveGrant = (scan: ScanEvent) =>
  scan.result === 'granted' && scan.undoneAt === null;

export const canLogEntry = (scan: ScanEvent): boolean =>
  isActiveGrant(scan) && !scan.logged;

export const canUndoScan = (scan: ScanEvent, nowMs: number): boolean =>
  isActiveGrant(scan) && isInUndoWindow(scan, nowMs);
