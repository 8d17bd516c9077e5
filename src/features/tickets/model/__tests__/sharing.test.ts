import {REFUSALS} from '@contract';

import {buildEvent, buildTicket} from './builders';
import {getNewPassRefusal, getShareAgainRefusal} from '../sharing';

const EVENT_END_MS = Date.parse(buildEvent().endsAt);
const CONDITIONS = {isCardActive: true, isOnline: true, nowMs: EVENT_END_MS};

test('allows a new pass for a used ticket', () => {
  expect(
    getNewPassRefusal(buildTicket({status: 'used'}), CONDITIONS),
  ).toBeNull();
});

test('applies the guest limit to a new pass, and not to sharing again', () => {
  const ticket = buildTicket({activePassCount: 2});

  expect(getNewPassRefusal(ticket, CONDITIONS)).toBe(
    REFUSALS.guestLimitReached,
  );
  expect(getShareAgainRefusal(ticket, CONDITIONS)).toBeNull();
});

test.each([
  ['Card suspended', {isCardActive: false}],
  ['Event has ended', {nowMs: EVENT_END_MS + 1}],
  ['No connection. Reconnect to share a pass.', {isOnline: false}],
])('refuses all sharing with "%s"', (expected, overrides) => {
  const conditions = {...CONDITIONS, ...overrides};

  expect(getNewPassRefusal(buildTicket(), conditions)).toBe(expected);
  expect(getShareAgainRefusal(buildTicket(), conditions)).toBe(expected);
});
