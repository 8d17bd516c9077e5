import {createHash} from 'node:crypto';
import {readFile, stat} from 'node:fs/promises';

import {chunk, forEachAsync} from 'es-toolkit';

import type {Store} from '@functions/store';

import {assertDecodable, convertPhoto} from './convertPhoto';
import type {PhotoFile} from './listPhotoFiles';
import type {Fault} from '../../csv/faults';
import {getErrorMessage} from '../../getErrorMessage';
import {BYTES_PER_MEGABYTE, IMPORT_LIMITS} from '../../limits';
import {toPersonId} from '../documentIds';
import type {ImportStep, Progress} from '../importStep';
import type {StoredCampus} from '../readStoredCampus';

/** Bounds the number of source files in memory. */
const FILE_CONCURRENCY = 8;
/** Keeps a commit well under Firestore's request limit of 10 MiB. */
const PHOTO_BATCH_SIZE = 100;

const readPhotoFile = async ({filePath}: PhotoFile) => {
  const {maxPhotoMegabytes} = IMPORT_LIMITS;
  const {size} = await stat(filePath);
  if (size > maxPhotoMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(`it is larger than ${maxPhotoMegabytes} MB`);
  }
  const bytes = await readFile(filePath);
  return {
    bytes,
    sourceDigest: createHash('sha256').update(bytes).digest('hex'),
  };
};

const writePhotos = async (
  store: Store,
  files: PhotoFile[],
  progress: Progress,
) => {
  for (const batchFiles of chunk(files, PHOTO_BATCH_SIZE)) {
    const batch = store.database.batch();
    await forEachAsync(
      batchFiles,
      async file => {
        const {bytes, sourceDigest} = await readPhotoFile(file);
        const url = await convertPhoto(bytes);
        batch.set(store.photos.doc(toPersonId(file.personSourceId)), {
          url,
          sourceDigest,
        });
      },
      {concurrency: FILE_CONCURRENCY},
    );
    await batch.commit();
    progress.advance(batchFiles.length);
  }
};

/**
 * Finds the new and changed photos by digest, and checks that they decode. They
 * are converted while writing, so memory does not grow with their number.
 */
export const planPhotoFiles = async (
  store: Store,
  files: PhotoFile[],
  storedDigests: StoredCampus['photoDigests'],
  progress: Progress,
): Promise<{step: ImportStep; faults: Fault[]}> => {
  const counts = {added: 0, changed: 0, unchanged: 0};
  const pendingFiles: PhotoFile[] = [];
  const faults: Fault[] = [];

  const inspectFile = async (file: PhotoFile) => {
    const stored = storedDigests.get(toPersonId(file.personSourceId));
    try {
      const {bytes, sourceDigest} = await readPhotoFile(file);
      if (stored?.sourceDigest === sourceDigest) {
        counts.unchanged += 1;
      } else {
        await assertDecodable(bytes);
        counts[stored ? 'changed' : 'added'] += 1;
        pendingFiles.push(file);
      }
    } catch (error) {
      const [reason] = getErrorMessage(error).split('\n');
      faults.push({
        fileName: file.fileName,
        cause: `cannot be read as a JPEG or PNG photo: ${reason}`,
      });
    }
    progress.advance(1);
  };

  progress.start('Checking photos', files.length);
  await forEachAsync(files, inspectFile, {concurrency: FILE_CONCURRENCY});
  return {
    faults,
    step: {
      name: 'photos',
      counts,
      write: writeProgress => writePhotos(store, pendingFiles, writeProgress),
    },
  };
};
