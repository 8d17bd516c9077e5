import {buildDenial, buildGrant, calendar} from './builders';
import {describePreviousScan} from '../describePreviousScan';

test('has no text without a previous scan', () => {
  expect(describePreviousScan(buildGrant(), calendar)).toBeNull();
});

test.each([
  ['2027-04-01T11:59:40Z', 'Also scanned 20 s ago at Gate 2'],
  ['2027-04-01T11:58:30Z', 'Also scanned 1 min ago at Gate 2'],
  ['2027-04-01T12:00:01Z', 'Also scanned 1 s ago at Gate 2'],
])('describes a grant that was also scanned at %s', (scannedAt, expected) => {
  const grant = buildGrant({previousScan: {scannedAt, gateName: 'Gate 2'}});

  expect(describePreviousScan(grant, calendar)).toBe(expected);
});

test.each([
  ['2027-04-01T11:00:01Z', '59 min ago, at 13:00'],
  ['2027-03-31T22:30:00Z', 'Today, at 00:30'],
  ['2027-03-31T21:30:00Z', 'Yesterday, at 23:30'],
])('describes a check-in at %s in campus time', (scannedAt, expected) => {
  const denial = buildDenial({previousScan: {scannedAt, gateName: 'Gate 2'}});

  expect(describePreviousScan(denial, calendar)).toBe(
    `Checked in at Gate 2\n${expected}`,
  );
});
