import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

export const MARK_PATH = 'assets/mark.svg';

interface IconOptions {
  sizePx: number;
  /** The mark's size, as a fraction of `sizePx`. */
  markScale: number;
  /** A CSS colour, or `none` for a transparent icon. */
  background: string;
  isRound?: boolean;
}

/** Writes a PNG with the mark centred on a background. */
export const drawIcon = async (
  outputPath: string,
  {sizePx, markScale, background, isRound = false}: IconOptions,
): Promise<void> => {
  const mark = await sharp(MARK_PATH)
    .resize(Math.round(sizePx * markScale))
    .toBuffer();
  const backgroundSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      <rect width="100%" height="100%" rx="${isRound ? '50%' : 0}" fill="${background}"/>
    </svg>`;
  const icon = sharp(Buffer.from(backgroundSvg)).composite([{input: mark}]);

  // The App Store rejects a main icon that has an alpha channel.
  const isOpaque = background !== 'none' && !isRound;
  await mkdir(path.dirname(outputPath), {recursive: true});
  await (isOpaque ? icon.removeAlpha() : icon).toFile(outputPath);
};
