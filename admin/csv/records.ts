import {CsvError, parse} from 'csv-parse/sync';

import {UnreadableFileError} from './faults';

export interface CsvRecord {
  /** The line on which the record starts. */
  line: number;
  cells: string[];
}

/**
 * Splits `lines` into trimmed cells and drops the empty records. `firstLine` is
 * the line number of `lines[0]`.
 */
export const parseRecords = (
  lines: string[],
  delimiter: string,
  firstLine: number,
): CsvRecord[] => {
  const records: CsvRecord[] = [];
  let line = firstLine;
  try {
    parse(lines.join('\n'), {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      on_record: (rawCells, info) => {
        const cells = rawCells.map(cell => cell.trim());
        if (cells.some(Boolean)) {
          records.push({line, cells});
        }
        line = firstLine + info.lines;
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw new UnreadableFileError(
        'has an unmatched quotation mark. Put the whole cell in quotation marks, and double those inside it',
        line,
      );
    }
    throw error;
  }
  return records;
};
