import type {CampusConfig} from '@contract';

const LIGHT_COLORS = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  line: '#E5E7EB',
  fieldBorder: '#8B93A1',
  text: '#111827',
  textSecondary: '#4B5563',
  /** Text on a surface that is filled with a tone's `color`. */
  onTone: '#FFFFFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  page: '#0B0F17',
  card: '#161C28',
  inset: '#212938',
  line: '#2C3547',
  fieldBorder: '#6B7689',
  text: '#F3F4F6',
  textSecondary: '#AEB6C4',
  onTone: '#0B0F17',
};

/** In every tone, `color` has a contrast of at least 4.5:1 on `tint`. */
const LIGHT_TONES = {
  blue: {color: '#1D4ED8', tint: '#E6EFFE'},
  orange: {color: '#B43C0B', tint: '#FFF1E0'},
  purple: {color: '#7E22CE', tint: '#F5EBFF'},
  pink: {color: '#BE185D', tint: '#FDEBF5'},
  cyan: {color: '#0E6B85', tint: '#E0F7FB'},
  amber: {color: '#854D0E', tint: '#FEF6D0'},
  red: {color: '#B91C1C', tint: '#FEECEC'},
  gray: {color: '#4B5563', tint: '#F3F4F6'},
};

const DARK_TONES: typeof LIGHT_TONES = {
  blue: {color: '#93C5FD', tint: '#16294A'},
  orange: {color: '#FDBA74', tint: '#3B2413'},
  purple: {color: '#D8B4FE', tint: '#2F1D49'},
  pink: {color: '#F9A8D4', tint: '#40182F'},
  cyan: {color: '#67E8F9', tint: '#0E313C'},
  amber: {color: '#FCD34D', tint: '#372C0F'},
  red: {color: '#FCA5A5', tint: '#42191C'},
  gray: {color: '#AEB6C4', tint: '#212938'},
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.28)',
  granted: '#15803D',
  denied: '#B91C1C',
  slate: '#334155',
} as const;

export const createTheme = (
  brandColors: CampusConfig['brandColors'],
  isDark: boolean,
) => ({
  isDark,
  colors: {
    ...(isDark ? DARK_COLORS : LIGHT_COLORS),
    /** A brand surface under white text, such as the ID card's band. */
    brandSurface: brandColors.light.color,
  },
  tones: {
    ...(isDark ? DARK_TONES : LIGHT_TONES),
    brand: isDark ? brandColors.dark : brandColors.light,
  },
});

export type Theme = ReturnType<typeof createTheme>;
export type Tone = keyof Theme['tones'];

/** A colour for text or an icon. */
export type ForegroundColor =
  Tone | 'primary' | 'secondary' | 'onTone' | 'white' | 'black';

export const resolveForegroundColor = (
  {colors, tones}: Theme,
  color: ForegroundColor,
): string => {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onTone':
      return colors.onTone;
    case 'white':
    case 'black':
      return FIXED_COLORS[color];
    default:
      return tones[color].color;
  }
};
