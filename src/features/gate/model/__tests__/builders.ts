import {createCampusCalendar} from '@/shared/time';

export const SCANNED_AT = '2027-04-01T12:00:00Z';

export const UTC_OFFSETS = [
  {startsAt: '2020-01-01T00:00:00Z', offsetMinutes: 120},
];

export const calendar = createCampusCalendar(UTC_OFFSETS);

export const buildToken = (subjectId, expiresAt = 100) =>
  `v1.ticket.${subjectId}.${expiresAt}.signature`;

const VERDICT_BASE = {
  scanId: 'scan1',
  scannedAt: SCANNED_AT,
  isManual: false,
  previousScan: null,
};

export const buildGrant = overrides => ({
  ...VERDICT_BASE,
  result: 'granted',
  subjectType: 'user',
  card: {
    fullName: 'Maya Okafor',
    photoUrl: '',
    role: 'student',
    studentNumber: '20301234',
    staffNumber: null,
    program: null,
  },
  guestLabel: null,
  eventTitle: null,
  ...overrides,
});

export const buildDenial = overrides => ({
  ...VERDICT_BASE,
  result: 'denied',
  reason: 'Invalid code',
  ...overrides,
});

export const buildScan = overrides => ({
  id: 'scan1',
  scannedAt: SCANNED_AT,
  subjectType: 'ticket',
  holderName: 'Maya Okafor',
  guestLabel: null,
  result: 'granted',
  reason: null,
  logged: false,
  isManual: false,
  undoneAt: null,
  ...overrides,
});
