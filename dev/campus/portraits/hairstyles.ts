interface Hairstyle {
  /** SVG drawn behind the neck and the face. */
  back: string;
  /** SVG drawn over the face. */
  front: string;
}

/** Draws `count` circles along an arc around the head. Angles are in degrees. */
const drawCurls = (
  count: number,
  distance: number,
  radius: number,
  spanDegrees: number,
): string =>
  Array.from({length: count}, (_, index) => {
    const angle = spanDegrees * (index / (count - 1) - 0.5);
    return `<circle cx="180" cy="${184 - distance}" r="${radius}" transform="rotate(${angle} 180 184)"/>`;
  }).join('');

const CENTER_PARTING =
  '<path d="M102 204C88 122 128 86 180 86s92 36 78 118c-10-38-48-46-78-76-30 30-68 38-78 76Z"/>';

/** The shapes inherit the hair color. The face spans x 106–254 and y 104–292. */
export const HAIRSTYLES = {
  afro: {
    back: `<circle cx="180" cy="180" r="104"/>${drawCurls(13, 92, 32, 250)}`,
    front: drawCurls(9, 70, 22, 160),
  },
  bob: {
    back: '<path d="M180 82c66 0 98 48 98 120 0 44 2 72-14 86-14 10-40 8-84 8s-70 2-84-8c-16-14-14-42-14-86 0-72 32-120 98-120Z"/>',
    front:
      '<path d="M92 230C82 130 118 88 180 88s98 42 88 142c-14-16-20-44-24-72-40 6-88 6-128 0-4 28-10 56-24 72Z"/>',
  },
  bun: {back: '<circle cx="180" cy="76" r="34"/>', front: CENTER_PARTING},
  crop: {
    back: '',
    front:
      '<path d="M104 196C94 128 124 92 180 92s86 36 76 104c-8-12-10-30-14-46-4-12-30-14-62-14s-58 2-62 14c-4 16-6 34-14 46Z"/>',
  },
  curls: {
    back: drawCurls(9, 80, 24, 150),
    front: `<ellipse cx="180" cy="116" rx="66" ry="20"/>${drawCurls(8, 64, 20, 140)}`,
  },
  headscarf: {
    back: '',
    front:
      '<path fill-rule="evenodd" d="M180 82c62 0 94 48 94 116 0 44-10 76-22 104 14 14 22 32 22 48-24 30-58 46-94 46s-70-16-94-46c0-16 8-34 22-48-12-28-22-60-22-104 0-68 32-116 94-116Zm0 46c-38 10-66 36-66 78 0 46 28 82 66 82s66-36 66-82c0-42-28-68-66-78Z"/><path d="M112 304c34 36 96 36 136-2M108 338c40 34 96 36 136 4" fill="none" stroke="#000" stroke-opacity=".14" stroke-width="4" stroke-linecap="round"/>',
  },
  long: {
    back: '<path d="M180 82c64 0 94 46 94 116 0 60 18 100 8 162H78c-10-62 8-102 8-162 0-70 30-116 94-116Z"/>',
    front: CENTER_PARTING,
  },
  sidePart: {
    back: '',
    front:
      '<path d="M104 200c-14-50-8-88 22-98 14-22 50-28 82-20 52 10 62 62 48 118-8-14-12-32-16-52-32 8-76 2-104-14-18 12-24 42-32 66Z"/>',
  },
} satisfies Record<string, Hairstyle>;
