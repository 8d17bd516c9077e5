import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import {writeCsv} from '../writeCsv';

const exportNames = async names => {
  const output = new PassThrough();
  const table = {columns: ['name'], rows: names.map(name => ({name}))};
  const [bytes] = await Promise.all([buffer(output), writeCsv(table, output)]);
  return bytes.toString();
};

test('writes the byte order mark and the header when there are no rows', async () => {
  expect(await exportNames([])).toBe('\uFEFFname\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('marks %s as text', async name => {
  expect(await exportNames([name])).toContain(`\n'${name}\n`);
});

test('quotes a cell that a semicolon would split into a formula', async () => {
  expect(await exportNames(['Gran;=1+1'])).toContain('\n"Gran;=1+1"\n');
});
