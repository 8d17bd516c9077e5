import sharp from 'sharp';

import {IMPORT_LIMITS} from '../../limits';

const MAX_JPEG_BYTES = 30_000;
const MAX_SIDE_PIXELS = 480;
/** Tried in order. At the last one, even random noise fits `MAX_JPEG_BYTES`. */
const JPEG_QUALITIES = [80, 65, 50, 30, 15, 5, 1];

const openImage = (bytes: Buffer) =>
  sharp(bytes, {
    autoOrient: true,
    // Cameras often write files that decode correctly with a warning.
    failOn: 'error',
    limitInputPixels: IMPORT_LIMITS.maxPhotoMegapixels * 1_000_000,
  });

/** Decodes all of `bytes` at a low resolution, and rejects unless it is a valid JPEG or PNG. */
export const assertDecodable = async (bytes: Buffer): Promise<void> => {
  const image = openImage(bytes);
  const {format} = await image.metadata();
  if (format !== 'jpeg' && format !== 'png') {
    throw new Error(`its format is ${format}`);
  }
  await image.resize(16, 16, {fit: 'fill'}).raw().toBuffer();
};

/** Returns an upright JPEG without metadata, as a `data:` URL. */
export const convertPhoto = async (bytes: Buffer): Promise<string> => {
  const image = openImage(bytes)
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'});
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image.jpeg({quality}).toBuffer();
    if (jpeg.length <= MAX_JPEG_BYTES) {
      return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    }
  }
  throw new Error(`No JPEG quality fits the photo in ${MAX_JPEG_BYTES} bytes`);
};
