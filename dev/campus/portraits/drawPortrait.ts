import sharp from 'sharp';

import {HAIRSTYLES} from './hairstyles';

const SKIN_TONES = {
  fair: {base: '#F8D9C4', shadow: '#E6B79C'},
  light: {base: '#F1C9A5', shadow: '#DBA77F'},
  tan: {base: '#D9A273', shadow: '#BE8355'},
  brown: {base: '#B0764A', shadow: '#925C35'},
  deep: {base: '#8A5636', shadow: '#6C4026'},
};
const HAIR_COLORS = {
  black: '#221C1E',
  brown: '#54362A',
  auburn: '#9A4526',
  blond: '#C99B4E',
  gray: '#8C8D94',
};
const BACKGROUND_COLORS = [
  '#FBE3C3',
  '#D5E6F7',
  '#E6DDF5',
  '#D6EEE0',
  '#F9DAD9',
];
const CLOTHING_COLORS = [
  '#1F7A68',
  '#C9573F',
  '#3D5A98',
  '#7A4B8C',
  '#24344F',
  '#D49A2E',
  '#4E7D4A',
];
const INK = '#2A1E1C';

export interface Appearance {
  skinTone: keyof typeof SKIN_TONES;
  hairstyle: keyof typeof HAIRSTYLES;
  hairColor: keyof typeof HAIR_COLORS;
  accessory?: keyof typeof ACCESSORIES;
}

const ACCESSORIES = {
  beard:
    '<path d="M106 204c4 20 12 36 26 40 14-10 30-12 48-12s34 2 48 12c14-4 22-20 26-40 4 62-28 100-74 100s-78-38-74-100Z"/>',
  earrings:
    '<g fill="none" stroke="#E7B53C" stroke-width="4"><circle cx="102" cy="234" r="11"/><circle cx="258" cy="234" r="11"/></g>',
  glasses: `<g fill="#FFF" fill-opacity=".16" stroke="${INK}" stroke-width="3.5"><rect x="125" y="181" width="46" height="37" rx="16"/><rect x="189" y="181" width="46" height="37" rx="16"/><path d="M171 195q9-6 18 0M125 194l-18-4m128 4 18-4" fill="none"/></g>`,
};

const drawSvg = (
  {skinTone, hairstyle, hairColor, accessory}: Appearance,
  paletteIndex: number,
): string => {
  const skin = SKIN_TONES[skinTone];
  const hair = HAIR_COLORS[hairColor];
  const background = BACKGROUND_COLORS[paletteIndex % BACKGROUND_COLORS.length];
  const clothing = CLOTHING_COLORS[paletteIndex % CLOTHING_COLORS.length];
  const hairstyleFill = hairstyle === 'headscarf' ? '#B5566B' : hair;
  const {back, front} = HAIRSTYLES[hairstyle];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="450">
    <rect width="360" height="450" fill="${background}"/>
    <circle cx="180" cy="210" r="158" fill="#FFF" opacity=".35"/>
    <g fill="${hairstyleFill}">${back}</g>
    <path d="M26 450c2-74 30-106 118-126h72c88 20 116 52 118 126Z" fill="${clothing}"/>
    <path d="M134 326c4 58 88 58 92 0l-14-5h-64Z" fill="#FFF" opacity=".9"/>
    <path d="M150 260h60v60c8 48-68 48-60 0Z" fill="${skin.base}"/>
    <path d="M150 260h60v36c-18 16-42 16-60 0Z" fill="${skin.shadow}"/>
    <g fill="${skin.shadow}"><ellipse cx="105" cy="207" rx="12" ry="18"/><ellipse cx="255" cy="207" rx="12" ry="18"/></g>
    <path d="M180 104c46 0 74 32 74 88 0 62-32 100-74 100s-74-38-74-100c0-56 28-88 74-88Z" fill="${skin.base}"/>
    <g fill="#E8604C" opacity=".18"><ellipse cx="134" cy="229" rx="15" ry="10"/><ellipse cx="226" cy="229" rx="15" ry="10"/></g>
    <g fill="${INK}"><ellipse cx="149" cy="199" rx="7" ry="8.5"/><ellipse cx="211" cy="199" rx="7" ry="8.5"/></g>
    <g fill="#FFF"><circle cx="151.5" cy="196" r="2.3"/><circle cx="213.5" cy="196" r="2.3"/></g>
    <g fill="none" stroke-linecap="round" stroke-width="5">
      <path d="M134 176q14-10 29-4m34 0q15-6 29 4" stroke="${hair}"/>
      <path d="M170 223q10 9 20 0" stroke="${skin.shadow}"/>
    </g>
    <g fill="${hair}">${accessory ? ACCESSORIES[accessory] : ''}</g>
    <path d="M154 245q26 6 52 0c-4 30-48 30-52 0Z" fill="#8E3437"/>
    <path d="M158 247q22 5 44 0c-4 15-40 15-44 0Z" fill="#FFF"/>
    <g fill="${hairstyleFill}">${front}</g>
  </svg>`;
};

/** Returns a JPEG. `paletteIndex` selects the background and clothing colors. */
export const drawPortrait = (
  appearance: Appearance,
  paletteIndex: number,
): Promise<Buffer> =>
  sharp(Buffer.from(drawSvg(appearance, paletteIndex)))
    .jpeg({quality: 95, chromaSubsampling: '4:4:4'})
    .toBuffer();
