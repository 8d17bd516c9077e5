import {useWindowDimensions} from 'react-native';

import {SPACE} from '@/shared/design-system';

/** Code sizes are multiples of 45 modules, so every module has whole points. */
const SHORT_SCREEN_LAYOUT = {
  codeSize: 225,
  portraitWidth: 84,
  padding: SPACE.sm,
  nameVariant: 'heading3',
} as const;
const TALL_SCREEN_LAYOUT = {
  codeSize: 270,
  portraitWidth: 120,
  padding: SPACE.lg,
  nameVariant: 'heading2',
} as const;

const TALL_SCREEN_MIN_HEIGHT = 780;

/** Sizes the ID card so that the whole of it fits without scrolling. */
export const useCardLayout = () =>
  useWindowDimensions().height >= TALL_SCREEN_MIN_HEIGHT
    ? TALL_SCREEN_LAYOUT
    : SHORT_SCREEN_LAYOUT;
