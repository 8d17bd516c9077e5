import {RefusalError} from '@/di';
import {REFUSALS} from '@contract';

import {buildDenial} from './builders';
import {isRetryable, toFailureOutcome} from '../scanOutcome';

test('a refusal keeps its reason', () => {
  expect(toFailureOutcome(new RefusalError(REFUSALS.scanUndone))).toEqual({
    result: 'refused',
    reason: REFUSALS.scanUndone,
  });
});

test('any other error loses its message', () => {
  expect(toFailureOutcome(new Error('ECONNRESET'))).toEqual({
    result: 'noConnection',
  });
});

test.each([
  ['a missing connection', true, {result: 'noConnection'}],
  ['a busy server', true, {result: 'refused', reason: REFUSALS.serverBusy}],
  ['another refusal', false, {result: 'refused', reason: REFUSALS.scanUndone}],
  ['a denial', false, buildDenial()],
])('for %s, isRetryable is %s', (_description, expected, outcome) => {
  expect(isRetryable(outcome)).toBe(expected);
});
