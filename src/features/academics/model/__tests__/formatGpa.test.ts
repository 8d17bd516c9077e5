import {formatGpa} from '../formatGpa';

test.each([
  [3.5, '3.50'],
  [3.667, '3.67'],
  [3.425, '3.43'],
  [1.005, '1.01'],
  [0, '0.00'],
  [null, '–'],
])('formats a GPA of %p as "%s"', (gpa, expected) => {
  expect(formatGpa(gpa)).toBe(expected);
});
