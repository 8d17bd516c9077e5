import fc from 'fast-check';

import {
  booleanCell,
  codeCell,
  createDecimalCell,
  createEnumCell,
  createHourCell,
  createIntegerCell,
  createUrlCell,
  documentIdCell,
  documentIdListCell,
  emailCell,
  textCell,
  weekdayCell,
} from '../cells';

fc.configureGlobal({seed: 20270109});

const CELLS = {
  boolean: booleanCell,
  code: codeCell,
  credits: createIntegerCell(0, 999),
  email: emailCell,
  gateId: documentIdCell,
  gateIds: documentIdListCell,
  gpa: createDecimalCell(0, 4),
  hour: createHourCell(1, 24),
  link: createUrlCell(['https', 'mailto', 'tel']),
  role: createEnumCell(['student', 'staff']),
  text: textCell,
  weekday: weekdayCell,
};

test.each([
  ['boolean', 'Yes', true],
  ['boolean', 'FALSE', false],
  ['boolean', '0', false],
  ['code', '0012345', '0012345'],
  ['code', '12E45', '12E45'],
  ['credits', '0', 0],
  ['credits', '3.0', 3],
  ['email', "Ann.O'Neil@Example.EDU", "ann.o'neil@example.edu"],
  ['gateIds', 'gate-2 gate-1 gate-2', ['gate-1', 'gate-2']],
  ['gpa', '3,45', 3.45],
  ['gpa', '3.3E+00', 3.3],
  ['gpa', '３．７', 3.7],
  ['hour', '08:00', 8],
  ['hour', '24', 24],
  ['link', 'HTTPS://Example.edu/Help', 'https://example.edu/Help'],
  ['link', 'mailto:help@example.edu', 'mailto:help@example.edu'],
  ['link', 'tel:+15550100', 'tel:+15550100'],
  ['role', 'Student', 'student'],
  ['role', 'STAFF', 'staff'],
  ['weekday', 'Mon', 1],
  ['weekday', 'THURSDAY', 4],
  ['weekday', '6.0', 6],
  ['weekday', 'Su', 7],
])('the %s cell reads %j as %j', (kind, text, expected) => {
  expect(CELLS[kind].parse(text)).toEqual(expected);
});

test.each([
  ['boolean', 'maybe', 'is not yes or no'],
  ['code', '1.23457E+11', 'was rounded by a spreadsheet'],
  ['code', '7'.repeat(65), 'is longer than 64 characters'],
  ['credits', '2.5', 'is not a whole number'],
  ['credits', '0x10', 'is not a number from 0 to 999'],
  ['email', 'ann at example.edu', 'is not an email address'],
  ['gateId', 'a/b', 'is not a valid id'],
  ['gateIds', 'gate-1, gate-2', 'separated by spaces'],
  ['gpa', '4.01', 'is not a number from 0 to 4'],
  ['gpa', '-1', 'is not a number from 0 to 4'],
  ['hour', '08:30', 'is not a number from 1 to 24'],
  ['link', 'http://example.edu', 'https: or mailto: or tel:'],
  ['link', 'data:text/html,hello', 'https: or mailto: or tel:'],
  ['link', 'example.edu', 'https: or mailto: or tel:'],
  ['role', 'admin', 'is not one of: student, staff'],
  ['text', '#N/A', 'is a formula error'],
  ['text', 'Ann\nLee', 'holds a line break'],
  ['weekday', '0', 'is not a weekday'],
  ['weekday', 'T', 'is not a weekday'],
])('the %s cell refuses %j with one cause', (kind, text, cause) => {
  expect(CELLS[kind].safeParse(text).error.issues).toMatchObject([
    {message: expect.stringContaining(cause)},
  ]);
});

test('every GPA reads the same with a decimal point or a decimal comma', () => {
  fc.assert(
    fc.property(
      fc.nat(400),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        const gpa = hundredths / 100;
        expect(CELLS.gpa.parse(gpa.toFixed(2).replace('.', separator))).toBe(
          gpa,
        );
      },
    ),
  );
});
