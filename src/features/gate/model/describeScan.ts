import type {ScanEvent} from '@contract';

import {joinTexts} from './joinTexts';
import type {Grant} from './scanOutcome';

export const SUBJECT_LABELS = {
  user: 'ID',
  ticket: 'Ticket',
  guest_pass: 'Guest',
  unknown: 'Unknown code',
};

const SCAN_STATUSES = {
  granted: {label: 'Granted', icon: 'checkmark-circle', tone: 'brand'},
  denied: {label: 'Denied', icon: 'close-circle', tone: 'red'},
  undone: {label: 'Undone', icon: 'arrow-undo', tone: 'gray'},
} as const;

export const getScanStatus = (scan: ScanEvent) =>
  SCAN_STATUSES[scan.undoneAt === null ? scan.result : 'undone'];

/** Names the person at the gate, who for a guest pass is not the holder. */
export const getEntrantName = ({
  subjectType,
  holderName,
  guestLabel,
}: Pick<ScanEvent, 'subjectType' | 'holderName' | 'guestLabel'>): string => {
  if (holderName === null) {
    return SUBJECT_LABELS.unknown;
  }
  return subjectType === 'guest_pass'
    ? (guestLabel ?? `Guest of ${holderName}`)
    : holderName;
};

export const getGrantName = (grant: Grant): string =>
  getEntrantName({...grant, holderName: grant.card.fullName});

/** Returns a line such as "Ticket · Manual · Logged", or a denial's reason. */
export const summarizeScan = (scan: ScanEvent): string =>
  joinTexts([
    scan.reason ?? SUBJECT_LABELS[scan.subjectType],
    scan.isManual && 'Manual',
    scan.logged && 'Logged',
  ]);
