import {formatSlotPeriod, listBookableDates, listFutureSlots} from '../slots';

test('lists today and the six days after it, across a year boundary', () => {
  expect(listBookableDates('2027-12-28')).toEqual([
    '2027-12-28',
    '2027-12-29',
    '2027-12-30',
    '2027-12-31',
    '2028-01-01',
    '2028-01-02',
    '2028-01-03',
  ]);
});

test.each([
  ['2027-04-01T07:59:59.999Z', 1],
  ['2027-04-01T08:00:00.000Z', 0],
])('at %s, lists the 08:00 slot %i times', (now, expectedCount) => {
  const slots = listFutureSlots(
    [{startHour: 8, startsAt: '2027-04-01T08:00:00.000Z', state: 'free'}],
    Date.parse(now),
  );

  expect(slots).toHaveLength(expectedCount);
});

test.each([
  ['2027-04-01', 8, 'Today, 08:00–09:00'],
  ['2027-04-02', 23, 'Tomorrow, 23:00–24:00'],
  ['2027-04-05', 0, 'Mon 5 Apr, 00:00–01:00'],
])('formats %s at hour %i as "%s"', (date, startHour, expected) => {
  expect(formatSlotPeriod({date, startHour}, '2027-04-01')).toBe(expected);
});
