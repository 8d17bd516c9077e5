import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';

import type {BrightnessService} from '@/di';

const MAX_LEVEL = 1;
/** Android's `BRIGHTNESS_OVERRIDE_NONE`: follow the system setting. */
const NO_OVERRIDE_LEVEL = -1;

/** Overrides only the app's window, which needs no permission. */
const createAndroidService = (): BrightnessService => ({
  raiseBrightness: async () => {
    await ScreenBrightness.setAppBrightness(MAX_LEVEL);
  },
  restoreBrightness: async () => {
    await ScreenBrightness.setAppBrightness(NO_OVERRIDE_LEVEL);
  },
});

/** iOS has only the system-wide level, so the user's level must be put back. */
const createIosService = (): BrightnessService => {
  let originalLevel: number | null = null;
  let queue = Promise.resolve();

  // Overlapping calls would otherwise save `MAX_LEVEL` as the original level.
  const enqueueOperation = (operation: () => Promise<void>) => {
    queue = queue.then(operation, operation);
    return queue;
  };

  return {
    raiseBrightness: () =>
      enqueueOperation(async () => {
        originalLevel ??= await ScreenBrightness.getBrightness();
        await ScreenBrightness.setBrightness(MAX_LEVEL);
      }),
    restoreBrightness: () =>
      enqueueOperation(async () => {
        if (originalLevel !== null) {
          await ScreenBrightness.setBrightness(originalLevel);
          originalLevel = null;
        }
      }),
  };
};

export const createBrightnessService = (): BrightnessService =>
  Platform.OS === 'android' ? createAndroidService() : createIosService();
