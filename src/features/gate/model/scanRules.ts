import {isInUndoWindow, LIMITS, type ScanEvent} from '@contract';

const isActiveGrant = (scan: ScanEvent) =>
  scan.result === 'granted' && scan.undoneAt === null;

export const canLogEntry = (scan: ScanEvent): boolean =>
  isActiveGrant(scan) && !scan.logged;

export const canUndoScan = (scan: ScanEvent, nowMs: number): boolean =>
  isActiveGrant(scan) && isInUndoWindow(scan, nowMs);

/** The server refuses longer text, but gives its first part a verdict. */
export const truncateScannedText = (text: string): string =>
  text.slice(0, LIMITS.maxScannedTextLength);
