import {StyleSheet} from 'react-native';

import {CORNERS} from '@/shared/design-system';

/** Dark enough that white text keeps a 4.5:1 contrast over a white camera image. */
export const CAMERA_SCRIM = 'rgba(17, 24, 39, 0.72)';

export const overlayStyles = StyleSheet.create({
  // The border outlines a control against a dark camera image.
  control: {
    backgroundColor: CAMERA_SCRIM,
    borderColor: 'rgba(255, 255, 255, 0.28)',
    borderRadius: CORNERS.sheet,
    borderWidth: 1,
  },
});
