import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import {stringify} from 'csv-stringify';

export type ExportRow<Column extends string> = Record<
  Column,
  string | boolean | null
>;

export interface ExportTable<Column extends string = string> {
  columns: readonly Column[];
  rows: Iterable<ExportRow<Column>> | AsyncIterable<ExportRow<Column>>;
}

/** Streams `table` to `output` as CSV that is safe in a spreadsheet, and returns the row count. */
export const writeCsv = async (
  {columns, rows}: ExportTable,
  output: Writable,
): Promise<number> => {
  let rowCount = 0;
  const countRows = async function* () {
    for await (const row of rows) {
      rowCount += 1;
      yield row;
    }
  };
  const stringifier = stringify({
    columns,
    header: true,
    // Excel needs the byte order mark to read the file as UTF-8.
    bom: true,
    escape_formulas: true,
    // A spreadsheet that also splits at these would start a new, unescaped cell.
    quoted_match: /[;\t\r]/,
    cast: {boolean: value => (value ? 'yes' : 'no')},
  });
  // Ending stdout also closes stderr if both are one socket, as under systemd.
  await pipeline(countRows, stringifier, output, {
    end: output !== process.stdout,
  });
  return rowCount;
};
