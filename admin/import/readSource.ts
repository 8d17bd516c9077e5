import {readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';

import {difference, filterAsync} from 'es-toolkit';

import {ImportRefusedError} from './ImportRefusedError';
import type {Progress} from './importStep';
import {listPhotoFiles, type PhotoFile} from './photos/listPhotoFiles';
import {createRowSchemas, type TableName, type ValuesOf} from './rowSchemas';
import {quoteCell} from '../csv/faults';
import {
  createEmptyTable,
  parseTable,
  type RowSchema,
  type Table,
} from '../csv/parseTable';
import {getErrorMessage} from '../getErrorMessage';
import {BYTES_PER_MEGABYTE, IMPORT_LIMITS} from '../limits';

const PHOTO_DIRECTORY_NAME = 'photos';

/** A file that the directory lacks is a table with no rows. */
export type Tables = {[Name in TableName]: Table<ValuesOf<Name>>};

export interface Source {
  tables: Tables;
  photoFiles: PhotoFile[];
  /** Names the ignored files and columns, in case one is a misspelling. */
  warnings: string[];
}

const findName = (names: string[], lowerCaseName: string) =>
  names.find(name => name.toLowerCase() === lowerCaseName);

/** Splits the entries of `directory` by whether they match `knownNames`, in any case. */
const listDirectoryEntries = async (
  directory: string,
  knownNames: string[],
) => {
  const entryNames = await readdir(directory).catch((error: unknown) => {
    throw new Error(
      `Cannot open the directory ${directory}: ${getErrorMessage(error)}`,
    );
  });
  const matchedNames = knownNames.flatMap(
    name => findName(entryNames, name) ?? [],
  );
  if (matchedNames.length === 0) {
    throw new Error(
      `The directory ${directory} holds none of these: ${knownNames.join(', ')}`,
    );
  }
  return {matchedNames, ignoredNames: difference(entryNames, matchedNames)};
};

const assertFileSizes = async (directory: string, entryNames: string[]) => {
  const {maxFileMegabytes} = IMPORT_LIMITS;
  const oversizedNames = await filterAsync(entryNames, async name => {
    const stats = await stat(path.join(directory, name));
    return stats.isFile() && stats.size > maxFileMegabytes * BYTES_PER_MEGABYTE;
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
  entryNames: string[],
  schemas: Record<TableName, RowSchema>,
  progress: Progress,
): Promise<Tables> => {
  const tables: Record<string, Table<unknown>> = {};
  for (const [name, schema] of Object.entries(schemas)) {
    const fileName = findName(entryNames, `${name}.csv`);
    if (fileName) {
      const bytes = await readFile(path.join(directory, fileName));
      tables[name] = parseTable(fileName, bytes, schema);
      progress.advance(1);
    } else {
      tables[name] = createEmptyTable(`${name}.csv`);
    }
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
  progress: Progress,
): Promise<Source> => {
  const schemas = createRowSchemas(timeZone);
  const {matchedNames, ignoredNames} = await listDirectoryEntries(directory, [
    ...Object.keys(schemas).map(name => `${name}.csv`),
    PHOTO_DIRECTORY_NAME,
  ]);
  await assertFileSizes(directory, matchedNames);

  const photoDirectoryName = findName(matchedNames, PHOTO_DIRECTORY_NAME);
  const photos = photoDirectoryName
    ? await listPhotoFiles(directory, photoDirectoryName)
    : {photoFiles: [], ignoredNames: []};
  const csvNames = matchedNames.filter(name => name !== photoDirectoryName);
  progress.start('Reading files', csvNames.length);
  const tables = await readTables(directory, csvNames, schemas, progress);
  return {
    tables,
    photoFiles: photos.photoFiles,
    warnings: listWarnings(tables, [...ignoredNames, ...photos.ignoredNames]),
  };
};
