import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import * as z from 'zod';

import {codeCell, textCell} from '../cells';
import {formatFault} from '../faults';
import {parseTable} from '../parseTable';

const schema = z.object({
  id: codeCell,
  fullName: textCell,
  program: textCell.nullish(),
});

const parsePeople = contents =>
  parseTable('people.csv', Buffer.from(contents), schema);
const parseValues = contents =>
  parsePeople(contents).rows.map(({values}) => values);
const parseFaults = contents => parsePeople(contents).faults.map(formatFault);

test.each([
  ['a byte order mark', '\uFEFFid,fullName\n007,Ann Lee\n'],
  ['CRLF', 'id,fullName\r\n007,Ann Lee\r\n'],
  ['mixed line endings', 'id,fullName\r007,Ann Lee\r\n\n'],
  ['semicolons', '"id";"fullName"\n007;Ann Lee'],
  ['tabs', 'id\tnote\tfullName\n007\t\tAnn Lee'],
  ['a spelled-out header', 'ID,Full Name\n007,Ann Lee'],
  ['an upper-case header', 'FULL_NAME,ID\nAnn Lee,007'],
  ['padded cells', ' id , fullName \n 007\u00A0, " Ann\u00A0Lee " '],
  ['extra columns', 'id,note,fullName,\n007,"a\nb",Ann Lee,'],
  ['a delimiter after every line', 'id,fullName,\n007,Ann Lee,'],
  ['empty rows', '\nid,fullName\n,\n\n007,Ann Lee\n , \n'],
  [
    'a title above the header',
    '"Roster, by id\nsep=;\n\nid;fullName\n007;Ann Lee',
  ],
  ['a repeated header', 'id,fullName\n007,Ann Lee\nid,fullName'],
])('reads a file with %s', (_, contents) => {
  const {rows, faults} = parsePeople(contents);

  expect(faults).toEqual([]);
  expect(rows.map(({values}) => values)).toEqual([
    {id: '007', fullName: 'Ann Lee'},
  ]);
});

test('reads back any names in any dialect', () => {
  const character = fc.constantFrom(...'aé王ع😀,;|"\'=\\');
  const row = fc.record({
    id: fc.stringMatching(/^\d{1,9}$/),
    fullName: fc.string({unit: character, minLength: 1}),
  });
  const dialect = fc.record({
    bom: fc.boolean(),
    quoted: fc.boolean(),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n'),
  });

  fc.assert(
    fc.property(fc.array(row, {minLength: 1}), dialect, (rows, options) => {
      expect(parseValues(stringify(rows, {...options, header: true}))).toEqual(
        rows,
      );
    }),
    {seed: 20270109, numRuns: 300},
  );
});

test('reports a fault or returns every row, whatever is inserted into a file', () => {
  const body = '1,Ann,Law\n2,"Lee, Bo",Art\n3,Cy,\n';
  fc.assert(
    fc.property(
      fc.nat(body.length),
      fc.constantFrom('"', '""', ',', '\0', ',"'),
      (index, insertedText) => {
        const {rows, faults} = parsePeople(
          `id,fullName,program\n${body.slice(0, index)}${insertedText}${body.slice(index)}`,
        );
        expect(faults.length > 0 || rows.length === 3).toBe(true);
      },
    ),
    {seed: 20270109, numRuns: 300},
  );
});

test('gives no key for an absent column', () => {
  expect(parseValues('id,fullName\n1,Ann')[0]).not.toHaveProperty('program');
});

test.each(['1,Ann,', '1,Ann', '1,Ann,NULL'])(
  'gives null for the last cell of %j',
  row => {
    expect(parseValues(`id,fullName,program\n${row}`)[0].program).toBeNull();
  },
);

test('lists the ignored columns', () => {
  expect(parsePeople('id,fullName,progrm\n1,Ann,Law').ignoredColumns).toEqual([
    'progrm',
  ]);
});

test('counts titles, empty rows and multi-line cells in line numbers', () => {
  expect(
    parseFaults('Roster\r\nid,fullName,note\r\n\r\n1,Ann,"a\r\nb"\r\n2,,'),
  ).toEqual(['people.csv, line 6, column fullName: is empty']);
});

test.each([
  [
    'Latin-1',
    Buffer.from('id,fullName\n1,José', 'latin1'),
    'is not UTF-8 text. Save it again as "CSV UTF-8"',
  ],
  [
    'UTF-16',
    Buffer.from('\uFEFFid,fullName\n1,Ann', 'utf16le'),
    'is not UTF-8 text',
  ],
  ['no contents', '', 'has no header'],
  [
    'a missing column',
    'id,name\n1,Ann',
    'line 1: the header lacks these columns: fullName',
  ],
  [
    'a repeated column',
    'id,fullName,Full name\n1,Ann,Bo',
    'line 1: the header names the column fullName twice',
  ],
  [
    'an unclosed quote',
    'id,fullName\n1,Ann\n2,"Bo\n3,Cy',
    'line 3: has an unmatched quotation mark',
  ],
  [
    'an unquoted comma',
    'id,fullName,program\n2,Lee, Bo,',
    'line 2: has 4 cells, but the header has 3',
  ],
  [
    'too many lines',
    `id,fullName\n${'1,A\n'.repeat(500_000)}`,
    'has more than 500,000 lines',
  ],
])('refuses a file with %s', (_, contents, cause) => {
  expect(parseFaults(contents)).toEqual([expect.stringContaining(cause)]);
});
