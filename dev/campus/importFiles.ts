import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {stringify} from 'csv-stringify/sync';

/** The contents of an import directory, by relative file name. */
export type ImportFiles = Record<string, string | Buffer>;

/** Formats each table as `<name>.csv`. Its first row decides the columns. */
export const formatTables = (tables: Record<string, object[]>): ImportFiles =>
  Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [
      `${name}.csv`,
      stringify(rows, {header: true}),
    ]),
  );

/** Runs `operation` on a temporary directory that holds `files`. */
export const runWithDirectory = async <Result>(
  files: ImportFiles,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> => {
  const directory = await mkdtemp(path.join(tmpdir(), 'lanyard-import-'));
  try {
    for (const [fileName, contents] of Object.entries(files)) {
      const filePath = path.join(directory, fileName);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, contents);
    }
    return await operation(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
};
