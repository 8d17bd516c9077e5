import {buildScan, SCANNED_AT} from './builders';
import {getEntrantName, getScanStatus, summarizeScan} from '../describeScan';

test.each([
  ['Maya Okafor', {}],
  ['Gran', {subjectType: 'guest_pass', guestLabel: 'Gran'}],
  ['Guest of Maya Okafor', {subjectType: 'guest_pass'}],
  ['Unknown code', {subjectType: 'unknown', holderName: null}],
])('names the entrant "%s"', (expected, overrides) => {
  expect(getEntrantName(buildScan(overrides))).toBe(expected);
});

test.each([
  ['Granted', {}],
  ['Denied', {result: 'denied'}],
  ['Undone', {undoneAt: SCANNED_AT}],
])('labels a scan "%s"', (expected, overrides) => {
  expect(getScanStatus(buildScan(overrides)).label).toBe(expected);
});

test.each([
  ['Ticket', {}],
  ['ID · Manual · Logged', {subjectType: 'user', isManual: true, logged: true}],
  ['Event has ended', {result: 'denied', reason: 'Event has ended'}],
])('summarizes a scan as "%s"', (expected, overrides) => {
  expect(summarizeScan(buildScan(overrides))).toBe(expected);
});
