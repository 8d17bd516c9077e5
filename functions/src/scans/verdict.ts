import {DENIALS, type PersonCard, type Verdict} from '@contract';

import type {ScanDocument} from '../store';
import type {ScanSubject} from './types';

/** A guest is not the host, so a pass shows neither the host's photo nor number. */
const toPersonCard = (subject: ScanSubject): PersonCard =>
  subject.type === 'guest_pass'
    ? {
        fullName: subject.holder.fullName,
        role: subject.holder.role,
        photoUrl: '',
        studentNumber: null,
        staffNumber: null,
        program: null,
      }
    : {...subject.holder, photoUrl: subject.photoUrl};

export const toVerdict = (
  scanId: string,
  scan: ScanDocument,
  subject: ScanSubject | null,
): Verdict => {
  const {scannedAt, isManual, previousScan, reason} = scan;
  const common = {scanId, scannedAt, isManual, previousScan};
  if (reason !== null || !subject) {
    return {...common, result: 'denied', reason: reason ?? DENIALS.invalidCode};
  }
  return {
    ...common,
    result: 'granted',
    subjectType: subject.type,
    card: toPersonCard(subject),
    guestLabel: scan.guestLabel,
    eventTitle: scan.eventTitle,
  };
};
