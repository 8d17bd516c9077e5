import fc from 'fast-check';

import {getWeekday} from '@/shared/time';

import {dateArbitrary, PROPERTY_OPTIONS} from './builders';
import {countWeeksBetween, formatWeekRange, listWeekDates} from '../weeks';

describe('listWeekDates', () => {
  test('runs from Monday to Sunday around any date', () => {
    fc.assert(
      fc.property(dateArbitrary, date => {
        const dates = listWeekDates(date);
        expect(dates).toContain(date);
        expect(dates.map(getWeekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countWeeksBetween', () => {
  test.each([
    ['2027-03-29', '2027-04-04', 0],
    ['2027-04-04', '2027-04-05', 1],
    ['2027-01-04', '2026-12-31', -1],
  ])('from %s to %s is %i', (startDate, endDate, expected) => {
    expect(countWeeksBetween(startDate, endDate)).toBe(expected);
  });
});

describe('formatWeekRange', () => {
  test.each([
    ['2027-04-07', '5 – 11 Apr'],
    ['2027-04-01', '29 Mar – 4 Apr'],
    ['2027-01-01', '28 Dec – 3 Jan'],
  ])('formats the week of %s as "%s"', (date, expected) => {
    expect(formatWeekRange(date)).toBe(expected);
  });
});
