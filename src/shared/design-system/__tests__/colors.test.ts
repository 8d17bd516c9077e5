import {campusConfig} from '@campus';

import {createTheme, FIXED_COLORS} from '../tokens';

/** WCAG 2 relative luminance of `#RRGGBB`. */
const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = colorPair => {
  const [darker, lighter] = colorPair.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

test.each(['light', 'dark'])(
  'all text in the %s theme has a contrast of 4.5:1',
  scheme => {
    const {colors, tones} = createTheme(
      campusConfig.brandColors,
      scheme === 'dark',
    );
    const {white, granted, denied, slate} = FIXED_COLORS;
    const surfaces = [colors.page, colors.card, colors.inset];
    const colorPairs = [
      ...[colors.text, colors.textSecondary].flatMap(color =>
        surfaces.map(surface => [color, surface]),
      ),
      ...Object.values(tones).flatMap(({color, tint}) =>
        [...surfaces, tint, colors.onTone].map(surface => [color, surface]),
      ),
      ...[colors.brandSurface, granted, denied, slate].map(surface => [
        white,
        surface,
      ]),
    ];

    expect(colorPairs.filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
  },
);
