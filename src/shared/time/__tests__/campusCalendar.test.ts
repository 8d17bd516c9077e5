import {tzOffset, tzScan} from '@date-fns/tz';
import fc from 'fast-check';

import {createCampusCalendar} from '../campusCalendar';

const BERLIN_OFFSETS = [
  {startsAt: '2026-10-25T01:00:00Z', offsetMinutes: 60},
  {startsAt: '2027-03-28T01:00:00Z', offsetMinutes: 120},
  {startsAt: '2027-10-31T01:00:00Z', offsetMinutes: 60},
];
const berlin = createCampusCalendar(BERLIN_OFFSETS);

const start = new Date('2027-01-01T00:00:00Z');
const end = new Date('2027-12-31T00:00:00Z');
const instantArbitrary = fc.integer({min: start.getTime(), max: end.getTime()});

const createZoneCalendar = timeZone =>
  createCampusCalendar(
    [
      {date: start, offset: tzOffset(timeZone, start)},
      ...tzScan(timeZone, {start, end}),
    ].map(({date, offset}) => ({
      startsAt: date.toISOString(),
      offsetMinutes: offset,
    })),
  );

describe.each([
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Auckland',
])('%s', timeZone => {
  const calendar = createZoneCalendar(timeZone);
  const formatLocal = instantMs =>
    `${calendar.getDate(instantMs)} ${calendar.getTime(instantMs)}`;

  test('agrees with Intl on the date and time of any instant', () => {
    const reference = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    fc.assert(
      fc.property(instantArbitrary, instantMs => {
        expect(formatLocal(instantMs)).toBe(reference.format(instantMs));
      }),
      {seed: 1},
    );
  });

  test('getInstantMs inverts getDate and getTime', () => {
    fc.assert(
      fc.property(instantArbitrary, instantMs => {
        const local = formatLocal(instantMs);
        expect(formatLocal(calendar.getInstantMs(...local.split(' ')))).toBe(
          local,
        );
      }),
      {seed: 2},
    );
  });
});

test.each([
  ['just before a transition', '2027-03-28', '01:30', '2027-03-28T00:30:00Z'],
  ['that is skipped', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['just after a transition', '2027-03-28', '08:00', '2027-03-28T06:00:00Z'],
  ['that is repeated', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
])('resolves a time %s', (_description, date, time, expectedInstant) => {
  expect(berlin.getInstantMs(date, time)).toBe(Date.parse(expectedInstant));
});

test('uses the first offset for an instant before the table', () => {
  expect(berlin.getTime('2020-01-01T00:00:00Z')).toBe('01:00');
});
