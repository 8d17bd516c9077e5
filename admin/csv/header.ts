import {attempt, difference, intersection, maxBy} from 'es-toolkit';

import {UnreadableFileError} from './faults';
import {parseRecords, type CsvRecord} from './records';
import {IMPORT_LIMITS} from '../limits';

const DELIMITERS = [',', ';', '\t', '|'];
const ALTERNATIVE_SPELLINGS = new Map([
  ['canceled', 'cancelled'],
  ['programme', 'program'],
]);

export interface Header extends CsvRecord {
  delimiter: string;
  /** The column that each cell names, or undefined for an extra column. */
  columns: (string | undefined)[];
}

/** Ignores case and punctuation, so `Full Name` and `FULL_NAME` match `fullName`. */
const matchColumn = (cell: string, knownColumns: string[]) => {
  const name = cell.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  const standardName = ALTERNATIVE_SPELLINGS.get(name) ?? name;
  return knownColumns.find(column => column.toLowerCase() === standardName);
};

const listCandidates = (lines: string[], knownColumns: string[]): Header[] =>
  lines.slice(0, IMPORT_LIMITS.maxHeaderLine).flatMap((text, index) =>
    DELIMITERS.flatMap(delimiter => {
      // A title, or a header split at the wrong delimiter, need not be valid CSV.
      const [, records] = attempt(() =>
        parseRecords([text], delimiter, index + 1),
      );
      return (records ?? []).map(record => ({
        ...record,
        delimiter,
        columns: record.cells.map(cell => matchColumn(cell, knownColumns)),
      }));
    }),
  );

/** Returns the leading line, and its delimiter, that names the most `knownColumns`. */
export const findHeader = (
  lines: string[],
  knownColumns: string[],
  requiredColumns: string[],
): Header => {
  const header = maxBy(
    listCandidates(lines, knownColumns),
    ({columns}) => intersection(knownColumns, columns).length,
  );
  if (!header?.columns.some(Boolean)) {
    throw new UnreadableFileError(
      `has no header. Save it as "CSV UTF-8" with a first line that names these columns: ${requiredColumns.join(', ')}`,
    );
  }
  const missingColumns = difference(requiredColumns, header.columns);
  if (missingColumns.length > 0) {
    throw new UnreadableFileError(
      `the header lacks these columns: ${missingColumns.join(', ')}`,
      header.line,
    );
  }
  const duplicateColumn = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) < index,
  );
  if (duplicateColumn) {
    throw new UnreadableFileError(
      `the header names the column ${duplicateColumn} twice`,
      header.line,
    );
  }
  return header;
};
