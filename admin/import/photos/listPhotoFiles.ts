import {readdir} from 'node:fs/promises';
import path from 'node:path';

import {partition} from 'es-toolkit';

/** Excludes hidden files, such as the `._name.jpg` that macOS adds. */
const PHOTO_NAME_PATTERN = /\/[^.].*\.(jpe?g|png)$/i;

export interface PhotoFile {
  /** Relative to the import directory. */
  fileName: string;
  filePath: string;
  personSourceId: string;
}

export const listPhotoFiles = async (
  importDirectory: string,
  photoDirectoryName: string,
): Promise<{photoFiles: PhotoFile[]; ignoredNames: string[]}> => {
  const entryNames = await readdir(
    path.join(importDirectory, photoDirectoryName),
  );
  const [photoNames, ignoredNames] = partition(
    entryNames.sort().map(name => `${photoDirectoryName}/${name}`),
    fileName => PHOTO_NAME_PATTERN.test(fileName),
  );
  const photoFiles = photoNames.map(fileName => ({
    fileName,
    filePath: path.join(importDirectory, fileName),
    personSourceId: path.parse(fileName).name,
  }));
  return {photoFiles, ignoredNames};
};
