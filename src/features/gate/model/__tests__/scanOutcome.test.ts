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

test('only a missing connection or a busy server can be retried', () => {
  expect(isRetryable({result: 'noConnection'})).toBe(true);
  expect(isRetryable({result: 'refused', reason: REFUSALS.serverBusy})).toBe(
    true,
  );
  expect(isRetryable({result: 'refused', reason: REFUSALS.scanUndone})).toBe(
    false,
  );
  expect(isRetryable(buildDenial())).toBe(false);
});
