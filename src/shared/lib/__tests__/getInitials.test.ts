import {getInitials} from '../getInitials';

test.each([
  ['Maya de la Cruz', 'MC'],
  ['  sukarno ', 'S'],
  ['𠮷田 太郎', '𠮷太'],
  ['ليلى حداد', 'ل\u200Cح'],
  ['', ''],
])('getInitials(%j) is %j', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
