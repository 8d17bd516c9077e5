import fc from 'fast-check';

import {DENIALS} from '@contract';

import {buildToken} from './builders';
import {createDecodeFilter, REPEAT_TIMEOUT_MS} from '../decodeFilter';

const TOKEN = buildToken('first');
const ROTATED_TOKEN = buildToken('first', 130);

const createFilterAfterScan = (text = TOKEN) => {
  const clock = {nowMs: 0};
  const filter = createDecodeFilter(() => clock.nowMs);
  expect(filter.processFrame(text)).toBe('new');
  return {clock, filter};
};

test('ignores every frame until the result is closed', () => {
  const {filter} = createFilterAfterScan();

  expect(filter.processFrame(TOKEN)).toBe('ignored');
  expect(filter.processFrame(buildToken('second'))).toBe('ignored');
});

test("accepts the next person's code at once", () => {
  const {filter} = createFilterAfterScan();
  filter.unlockFilter();

  expect(filter.processFrame(buildToken('second'))).toBe('new');
});

test.each([TOKEN, '', 'https://example.edu'])(
  'treats "%s" as a repeat however long its result was open',
  text => {
    const {clock, filter} = createFilterAfterScan(text);
    clock.nowMs += 60_000;
    filter.unlockFilter();

    expect(filter.processFrame(text)).toBe('repeat');
  },
);

test('never accepts a rotating code again while it stays in view', () => {
  const frames = fc.array(
    fc.record({
      gapMs: fc.nat(REPEAT_TIMEOUT_MS - 1),
      expiresAt: fc.integer({min: 1}),
    }),
  );
  fc.assert(
    fc.property(frames, sequence => {
      const {clock, filter} = createFilterAfterScan();
      filter.unlockFilter();
      for (const {gapMs, expiresAt} of sequence) {
        clock.nowMs += gapMs;
        expect(filter.processFrame(buildToken('first', expiresAt))).toBe(
          'repeat',
        );
      }
    }),
    {seed: 1},
  );
});

test('accepts the same code after it was out of view for the timeout', () => {
  const {clock, filter} = createFilterAfterScan();
  filter.unlockFilter();
  clock.nowMs += REPEAT_TIMEOUT_MS;

  expect(filter.processFrame(TOKEN)).toBe('new');
});

test('accepts the same code when a repeat is allowed', () => {
  const {filter} = createFilterAfterScan();
  filter.unlockFilter();
  filter.allowRepeat();

  expect(filter.processFrame(TOKEN)).toBe('new');
});

test.each([DENIALS.codeExpired, DENIALS.invalidCode])(
  'after "%s", accepts only a different token of that subject',
  reason => {
    const {filter} = createFilterAfterScan();
    filter.recordDenial(reason);
    filter.unlockFilter();

    expect(filter.processFrame(TOKEN)).toBe('repeat');
    expect(filter.processFrame(ROTATED_TOKEN)).toBe('new');
  },
);

test('after a denial of the subject, treats its next token as a repeat', () => {
  const {filter} = createFilterAfterScan();
  filter.recordDenial(DENIALS.ticketUsed);
  filter.unlockFilter();

  expect(filter.processFrame(ROTATED_TOKEN)).toBe('repeat');
});
