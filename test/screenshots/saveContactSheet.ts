import sharp from 'sharp';

const COLUMN_COUNT = 6;
const GAP = 12;
const LABEL_HEIGHT = 28;
const BACKGROUND_COLOR = '#94A3B8';

export interface Screenshot {
  name: string;
  png: Buffer;
}

const addLabel = ({name, png}: Screenshot) => {
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="${LABEL_HEIGHT}">
    <text x="4" y="20" font-family="sans-serif" font-size="16">${name}</text>
  </svg>`;
  return sharp(png)
    .extend({top: LABEL_HEIGHT, background: BACKGROUND_COLOR})
    .composite([{input: Buffer.from(label), gravity: 'northwest'}])
    .toBuffer();
};

/** Saves two or more screenshots of one size as a labelled grid. */
export const saveContactSheet = async (
  screenshots: Screenshot[],
  outputPath: string,
) =>
  sharp(await Promise.all(screenshots.map(addLabel)), {
    join: {across: COLUMN_COUNT, shim: GAP, background: BACKGROUND_COLOR},
  }).toFile(outputPath);
