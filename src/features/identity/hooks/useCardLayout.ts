import {useWindowDimensions} from 'react-native';

import {SPACE, type TextVariant} from '@/shared/design-system';

interface CardLayout {
  /** A multiple of the code's 45 modules, so that each has a whole size. */
  codeSize: number;
  portraitWidth: number;
  padding: number;
  nameVariant: TextVariant;
  hasNumbersBelowCode: boolean;
}

const MEDIUM_LAYOUT: CardLayout = {
  codeSize: 225,
  portraitWidth: 84,
  padding: SPACE.sm,
  nameVariant: 'heading3',
  hasNumbersBelowCode: false,
};
const SHORT_LAYOUT: CardLayout = {
  ...MEDIUM_LAYOUT,
  portraitWidth: 72,
  hasNumbersBelowCode: true,
};
const TALL_LAYOUT: CardLayout = {
  codeSize: 270,
  portraitWidth: 120,
  padding: SPACE.lg,
  nameVariant: 'heading2',
  hasNumbersBelowCode: false,
};

const MEDIUM_SCREEN_MIN_HEIGHT = 640;
const TALL_SCREEN_MIN_HEIGHT = 830;

/** Sizes the ID card so that its code shows without scrolling. */
export const useCardLayout = (): CardLayout => {
  const {height} = useWindowDimensions();
  if (height >= TALL_SCREEN_MIN_HEIGHT) {
    return TALL_LAYOUT;
  }
  return height >= MEDIUM_SCREEN_MIN_HEIGHT ? MEDIUM_LAYOUT : SHORT_LAYOUT;
};
