import {LIMITS} from './limits';
import type {ScanEvent} from './scans';

export const isInUndoWindow = (
  {scannedAt}: Pick<ScanEvent, 'scannedAt'>,
  nowMs: number,
): boolean => nowMs - Date.parse(scannedAt) <= LIMITS.scanUndoSeconds * 1000;
