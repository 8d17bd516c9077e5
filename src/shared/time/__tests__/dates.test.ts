import {formatRelativeDate, getWeekday, shiftDate} from '../dates';

test('shiftDate crosses a leap day', () => {
  expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('getWeekday numbers Sunday 7', () => {
  expect(getWeekday('2027-03-28')).toBe(7);
});

test.each([
  ['2027-03-31', 'Yesterday'],
  ['2027-04-01', 'Today'],
  ['2027-04-02', 'Tomorrow'],
  ['2027-04-03', 'Sat 3 Apr'],
])('formatRelativeDate formats %s as "%s" on 1 April', (date, expected) => {
  expect(formatRelativeDate(date, '2027-04-01')).toBe(expected);
});
