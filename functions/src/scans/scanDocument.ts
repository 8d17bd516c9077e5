import {DENIALS, LIMITS, type DenialReason, type Gate} from '@contract';

import type {CheckIn, PersonDocument, ScanDocument, WithId} from '../store';
import type {ScanRequest, ScanSubject} from './types';
import {findDenial} from './verification';
import {toCampusDate} from '../time/campusTime';

interface ScanInput {
  request: ScanRequest;
  officer: WithId<PersonDocument>;
  gate: Gate | null;
  subject: ScanSubject | null;
  nowMs: number;
  timeZone: string;
}

/** Returns a recent grant of the same ID, or the check-in that `reason` refers to. */
const findPreviousScan = (
  subject: ScanSubject | null,
  reason: DenialReason | null,
  nowMs: number,
): CheckIn | null => {
  if (subject?.type === 'ticket' && reason === DENIALS.ticketUsed) {
    return subject.ticket.checkIn;
  }
  if (subject?.type === 'guest_pass' && reason === DENIALS.guestCheckedIn) {
    return subject.pass.checkIn;
  }
  if (subject?.type === 'user' && subject.lastScan && reason === null) {
    const ageMs = nowMs - Date.parse(subject.lastScan.scannedAt);
    const isRecent = ageMs <= LIMITS.previousScanNoticeSeconds * 1000;
    return isRecent ? subject.lastScan : null;
  }
  return null;
};

/** Copies names into the scan, so that listing scans reads no other document. */
const describeSubject = (subject: ScanSubject | null) => {
  const holder = subject?.holder;
  return {
    holderId: holder?.id ?? null,
    holderName: holder?.fullName ?? null,
    holderNumber: holder?.studentNumber ?? holder?.staffNumber ?? null,
    guestLabel: subject?.type === 'guest_pass' ? subject.pass.label : null,
    eventTitle: subject && subject.type !== 'user' ? subject.event.title : null,
  };
};

/** Verifies a scan and returns its record. */
export const buildScanDocument = ({
  request: {credential, gateId, isManual},
  officer,
  gate,
  subject,
  nowMs,
  timeZone,
}: ScanInput): ScanDocument => {
  const reason = findDenial({credential, subject, gate, nowMs});
  const previousScan = findPreviousScan(subject, reason, nowMs);
  return {
    staffId: officer.id,
    staffName: officer.fullName,
    gateId,
    gateName: gate?.name ?? gateId,
    scannedAt: new Date(nowMs).toISOString(),
    date: toCampusDate(nowMs, timeZone),
    subjectType: credential?.subjectType ?? 'unknown',
    subjectId: credential?.subjectId ?? null,
    ...describeSubject(subject),
    result: reason === null ? 'granted' : 'denied',
    reason,
    previousScan: previousScan && {
      scannedAt: previousScan.scannedAt,
      gateName: previousScan.gateName,
    },
    isManual,
    logged: false,
    undoneAt: null,
  };
};
