import {createCampusCalendar} from '@/shared/time';

import {buildEvent} from './builders';
import {formatEventPeriod, formatInstant} from '../eventTimes';

const TODAY = '2027-06-01';
const KOLKATA = createCampusCalendar([
  {startsAt: '2020-01-01T00:00:00.000Z', offsetMinutes: 330},
]);

test.each([
  ['2027-05-31T18:30:00Z', 'Today, 00:00'],
  ['2027-06-07T04:30:00Z', 'Mon 7 Jun, 10:00'],
  ['2026-06-01T04:30:00Z', 'Mon 1 Jun 2026, 10:00'],
])('formats %s in campus time as "%s"', (instant, expected) => {
  expect(formatInstant(instant, KOLKATA, TODAY)).toBe(expected);
});

test('omits the end date of a one-day event', () => {
  expect(formatEventPeriod(buildEvent(), KOLKATA, TODAY)).toBe(
    'Today, 15:30–18:30',
  );
});

test('includes the end date of an event that ends after campus midnight', () => {
  const event = buildEvent({endsAt: '2027-06-01T19:30:00Z'});

  expect(formatEventPeriod(event, KOLKATA, TODAY)).toBe(
    'Today, 15:30 – Tomorrow, 01:00',
  );
});
