import fc from 'fast-check';

import {getUtcOffsets} from '../utcOffsets';

const NOW_MS = Date.parse('2027-04-01T10:00:00Z');

test('a zone without daylight saving time has one period', () => {
  expect(getUtcOffsets(NOW_MS, 'Asia/Kolkata')).toEqual([
    {startsAt: '2022-01-01T00:00:00.000Z', offsetMinutes: 330},
  ]);
});

test.each([
  ['America/New_York', '2027-11-07T06:00:00.000Z', -300],
  ['Australia/Adelaide', '2027-04-03T16:30:00.000Z', 570],
])(
  'finds the exact transition of %s at %s',
  (timeZone, startsAt, offsetMinutes) => {
    expect(getUtcOffsets(NOW_MS, timeZone)).toContainEqual({
      startsAt,
      offsetMinutes,
    });
  },
);

test('the periods give the same local time as Intl', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        'Europe/Berlin',
        'America/St_Johns',
        'America/Santiago',
        'Africa/Casablanca',
        'Australia/Lord_Howe',
        'Asia/Kathmandu',
      ),
      fc.noBias(
        fc.date({
          min: new Date('2022-01-01'),
          max: new Date('2029-12-31'),
          noInvalidDate: true,
        }),
      ),
      (timeZone, instant) => {
        const {offsetMinutes} = getUtcOffsets(NOW_MS, timeZone).findLast(
          period => period.startsAt <= instant.toISOString(),
        );
        const shifted = new Date(instant.getTime() + offsetMinutes * 60_000);

        expect(shifted.toLocaleString('en', {timeZone: 'UTC'})).toBe(
          instant.toLocaleString('en', {timeZone}),
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
