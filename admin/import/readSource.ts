import {readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';

import {filterAsync} from 'es-toolkit';

import {ImportRefusedError} from './ImportRefusedError';
import {
  listPhotoFiles,
  PHOTO_DIRECTORY_NAME,
  type PhotoFile,
} from './photos/listPhotoFiles';
import {createRowSchemas, type TableName, type ValuesOf} from './rowSchemas';
import {quoteCell} from '../csv/faults';
import {
  createEmptyTable,
  parseTable,
  type RowSchema,
  type Table,
} from '../csv/parseTable';
import {BYTES_PER_MEGABYTE, IMPORT_LIMITS} from '../limits';

/** A file that the directory lacks is a table with no rows. */
export type Tables = {[Name in TableName]: Table<ValuesOf<Name>>};

export interface Source {
  tables: Tables;
  photoFiles: PhotoFile[];
  /** Names the ignored files and columns, in case one is a misspelling. */
  warnings: string[];
}

const assertFileSizes = async (directory: string, fileNames: string[]) => {
  const {maxFileMegabytes} = IMPORT_LIMITS;
  const oversizedNames = await filterAsync(fileNames, async fileName => {
    const {size} = await stat(path.join(directory, fileName));
    return size > maxFileMegabytes * BYTES_PER_MEGABYTE;
  });
  if (oversizedNames.length > 0) {
    const cause = `is larger than ${maxFileMegabytes} MB. Split it over several imports`;
    throw new ImportRefusedError(
      oversizedNames.map(fileName => ({fileName, cause})),
    );
  }
};

const readTables = async (
  directory: string,
  fileNames: string[],
  schemas: Record<TableName, RowSchema>,
): Promise<Tables> => {
  await assertFileSizes(directory, fileNames);
  const tables: Record<string, Table<unknown>> = {};
  for (const [name, schema] of Object.entries(schemas)) {
    const fileName = `${name}.csv`;
    tables[name] = fileNames.includes(fileName)
      ? parseTable(
          fileName,
          await readFile(path.join(directory, fileName)),
          schema,
        )
      : createEmptyTable(fileName);
  }
  return tables as Tables;
};

const listWarnings = (tables: Tables, ignoredNames: string[]): string[] => [
  ...ignoredNames
    .filter(name => !path.basename(name).startsWith('.'))
    .map(name => `Ignored the file ${quoteCell(name)}`),
  ...Object.values(tables).flatMap(({fileName, ignoredColumns}) =>
    ignoredColumns.map(
      column => `Ignored the column ${quoteCell(column)} of ${fileName}`,
    ),
  ),
];

/** Parses the CSV files in `directory` and lists its photos. */
export const readSource = async (
  directory: string,
  timeZone: string,
): Promise<Source> => {
  const schemas = createRowSchemas(timeZone);
  const tableFileNames = Object.keys(schemas).map(name => `${name}.csv`);
  const knownNames = [...tableFileNames, PHOTO_DIRECTORY_NAME];
  const entryNames = await readdir(directory);
  const unknownNames = entryNames.filter(name => !knownNames.includes(name));
  if (unknownNames.length === entryNames.length) {
    throw new Error(
      `${directory} holds none of these: ${knownNames.join(', ')}`,
    );
  }

  const tables = await readTables(
    directory,
    entryNames.filter(name => tableFileNames.includes(name)),
    schemas,
  );
  const {photoFiles, ignoredNames} = entryNames.includes(PHOTO_DIRECTORY_NAME)
    ? await listPhotoFiles(directory)
    : {photoFiles: [], ignoredNames: []};
  return {
    tables,
    photoFiles,
    warnings: listWarnings(tables, [...unknownNames, ...ignoredNames]),
  };
};
