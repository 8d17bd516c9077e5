import {getDayPeriod} from '../getDayPeriod';

test.each([
  ['00:00', 'evening'],
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
])('%s is in the %s', (time, expected) => {
  expect(getDayPeriod(time)).toBe(expected);
});
