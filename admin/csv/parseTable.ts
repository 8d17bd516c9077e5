import {isUtf8} from 'node:buffer';

import {isEqual} from 'es-toolkit';
import type * as z from 'zod';

import {quoteCell, UnreadableFileError, type Fault} from './faults';
import {findHeader, type Header} from './header';
import {parseRecords, type CsvRecord} from './records';
import {IMPORT_LIMITS} from '../limits';

/** Includes the text that database exports write for a missing value. */
const EMPTY_CELLS = ['', 'NULL', '\\N'];

/** Receives null for an empty cell, and no key for an absent column. */
export type RowSchema = z.ZodObject<Record<string, z.ZodType>>;

type CellsByColumn = Record<string, string | null>;

export interface Row<Values> {
  line: number;
  values: Values;
}

export interface Table<Values> {
  fileName: string;
  rows: Row<Values>[];
  /** The unparsed cells of the rows that have a fault. */
  invalidRows: CellsByColumn[];
  /** False if a fault of the whole file prevented reading its rows. */
  isReadable: boolean;
  faults: Fault[];
  ignoredColumns: string[];
}

export const createEmptyTable = <Values>(fileName: string): Table<Values> => ({
  fileName,
  rows: [],
  invalidRows: [],
  isReadable: true,
  faults: [],
  ignoredColumns: [],
});

const decodeLines = (bytes: Uint8Array): string[] => {
  if (!isUtf8(bytes)) {
    throw new UnreadableFileError(
      'is not UTF-8 text. Save it again as "CSV UTF-8"',
    );
  }
  const {maxFileLines} = IMPORT_LIMITS;
  const lines = new TextDecoder()
    .decode(bytes)
    .trimEnd()
    .split(/\r\n?|\n/, maxFileLines + 1);
  if (lines.length > maxFileLines) {
    throw new UnreadableFileError(
      `has more than ${maxFileLines.toLocaleString('en')} lines. Split it over several imports`,
    );
  }
  return lines;
};

/** Returns null for an empty cell. Pasted tabs and no-break spaces become one space. */
const cleanCell = (cell = ''): string | null =>
  EMPTY_CELLS.includes(cell) ? null : cell.replace(/[\t\u00A0 ]+/g, ' ');

const mapCellsToColumns = (cells: string[], header: Header): CellsByColumn => {
  const cellsByColumn: CellsByColumn = {};
  header.columns.forEach((column, index) => {
    if (column) {
      cellsByColumn[column] = cleanCell(cells[index]);
    }
  });
  return cellsByColumn;
};

const describeIssue = (
  {path, message}: z.core.$ZodIssue,
  cells: CellsByColumn,
) => {
  const column = String(path[0]);
  const cell = cells[column];
  return {column, cause: cell ? `${quoteCell(cell)} ${message}` : 'is empty'};
};

/** Even an empty surplus cell can mean that an unquoted delimiter shifted the others. */
const describeSurplusCells = ({cells}: CsvRecord, header: Header): string =>
  `has ${cells.length} cells, but the header has ${header.cells.length}. Remove the extra ${quoteCell(header.delimiter)}, or put quotation marks around the cell that holds it`;

const parseRows = <Schema extends RowSchema>(
  fileName: string,
  lines: string[],
  header: Header,
  schema: Schema,
): Table<z.output<Schema>> => {
  const table = createEmptyTable<z.output<Schema>>(fileName);
  table.ignoredColumns = header.cells.filter(
    (cell, index) => cell && !header.columns[index],
  );

  // Concatenated exports repeat the header.
  const records = parseRecords(
    lines.slice(header.line),
    header.delimiter,
    header.line + 1,
  ).filter(({cells}) => !isEqual(cells, header.cells));

  for (const record of records) {
    const {line} = record;
    const cells = mapCellsToColumns(record.cells, header);
    const result = schema.safeParse(cells);
    if (record.cells.length > header.cells.length) {
      const cause = describeSurplusCells(record, header);
      table.invalidRows.push(cells);
      table.faults.push({fileName, line, cause});
    } else if (result.success) {
      table.rows.push({line, values: result.data});
    } else {
      table.invalidRows.push(cells);
      table.faults.push(
        ...result.error.issues.map(issue => ({
          fileName,
          line,
          ...describeIssue(issue, cells),
        })),
      );
    }
  }
  return table;
};

/** Parses the CSV in `bytes` into rows of `schema`, collecting every fault. */
export const parseTable = <Schema extends RowSchema>(
  fileName: string,
  bytes: Uint8Array,
  schema: Schema,
): Table<z.output<Schema>> => {
  const requiredColumns = Object.entries(schema.shape)
    .filter(([, cell]) => !cell.safeParse(undefined).success)
    .map(([column]) => column);
  try {
    const lines = decodeLines(bytes);
    const header = findHeader(
      lines,
      Object.keys(schema.shape),
      requiredColumns,
    );
    return parseRows(fileName, lines, header, schema);
  } catch (error) {
    if (error instanceof UnreadableFileError) {
      return {
        ...createEmptyTable(fileName),
        isReadable: false,
        faults: [{fileName, line: error.line, cause: error.message}],
      };
    }
    throw error;
  }
};
