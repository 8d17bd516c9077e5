import {useWindowDimensions} from 'react-native';

import {SPACE, type TextVariant} from '@/shared/design-system';

export interface CardLayout {
  /** A multiple of the code's 45 modules, so that each has a whole size. */
  codeSize: number;
  /** The code's position among the holder and the card's numbers. */
  codePosition: 'first' | 'middle' | 'last';
  portraitWidth: number;
  padding: number;
  nameVariant: TextVariant;
}

const TALL_LAYOUT: CardLayout = {
  codeSize: 270,
  codePosition: 'last',
  portraitWidth: 120,
  padding: SPACE.lg,
  nameVariant: 'heading2',
};
const MEDIUM_LAYOUT: CardLayout = {
  codeSize: 225,
  codePosition: 'last',
  portraitWidth: 84,
  padding: SPACE.md,
  nameVariant: 'heading3',
};
const SHORT_LAYOUT: CardLayout = {
  ...MEDIUM_LAYOUT,
  codePosition: 'middle',
  portraitWidth: 60,
  padding: SPACE.sm,
};
const LARGE_TEXT_LAYOUT: CardLayout = {...MEDIUM_LAYOUT, codePosition: 'first'};
const COMPACT_SIZES = {codeSize: 180, portraitWidth: 60, padding: SPACE.sm};

/** Heights are in points at the default text size. */
const BREAKPOINTS = [
  {minHeight: 820, layout: TALL_LAYOUT},
  {minHeight: 640, layout: MEDIUM_LAYOUT},
  {minHeight: 568, layout: SHORT_LAYOUT},
];

/** Arranges the ID card so that its code shows without scrolling. */
export const useCardLayout = (isCompact: boolean): CardLayout => {
  const {height, fontScale} = useWindowDimensions();
  const scaledHeight = height / Math.max(fontScale, 1);
  const layout =
    BREAKPOINTS.find(({minHeight}) => scaledHeight >= minHeight)?.layout ??
    LARGE_TEXT_LAYOUT;
  return isCompact ? {...layout, ...COMPACT_SIZES} : layout;
};
