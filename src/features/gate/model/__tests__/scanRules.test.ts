import {buildScan, SCANNED_AT} from './builders';
import {canLogEntry, canUndoScan} from '../scanRules';

const SCANNED_AT_MS = Date.parse(SCANNED_AT);

test('a grant can be logged once', () => {
  expect(canLogEntry(buildScan())).toBe(true);
  expect(canLogEntry(buildScan({logged: true}))).toBe(false);
});

test('a grant can be undone for 15 minutes, also after it was logged', () => {
  const scan = buildScan({logged: true});
  const deadlineMs = SCANNED_AT_MS + 15 * 60_000;

  expect(canUndoScan(scan, deadlineMs)).toBe(true);
  expect(canUndoScan(scan, deadlineMs + 1)).toBe(false);
});

test.each([{result: 'denied'}, {undoneAt: SCANNED_AT}])(
  'a scan with %j has no action',
  overrides => {
    expect(canLogEntry(buildScan(overrides))).toBe(false);
    expect(canUndoScan(buildScan(overrides), SCANNED_AT_MS)).toBe(false);
  },
);
