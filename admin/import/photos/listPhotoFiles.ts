import {readdir} from 'node:fs/promises';
import path from 'node:path';

import {partition} from 'es-toolkit';

export const PHOTO_DIRECTORY_NAME = 'photos';

export interface PhotoFile {
  /** Relative to the import directory. */
  fileName: string;
  filePath: string;
  personSourceId: string;
}

export const listPhotoFiles = async (
  importDirectory: string,
): Promise<{photoFiles: PhotoFile[]; ignoredNames: string[]}> => {
  const entryNames = await readdir(
    path.join(importDirectory, PHOTO_DIRECTORY_NAME),
  );
  const [photoNames, ignoredNames] = partition(
    entryNames.sort().map(name => `${PHOTO_DIRECTORY_NAME}/${name}`),
    fileName => /\/[^.].*\.(jpe?g|png)$/i.test(fileName),
  );
  const photoFiles = photoNames.map(fileName => ({
    fileName,
    filePath: path.join(importDirectory, fileName),
    personSourceId: path.parse(fileName).name,
  }));
  return {photoFiles, ignoredNames};
};
