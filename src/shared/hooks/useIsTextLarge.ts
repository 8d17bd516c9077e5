import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the system's text size needs a layout with fewer columns. */
export const useIsTextLarge = (): boolean =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
