import HapticFeedback from 'react-native-haptic-feedback';

import type {HapticsService} from '@/di';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  warning: 'notificationWarning',
} as const;

export const haptics: HapticsService = {
  playFeedback: kind =>
    HapticFeedback.trigger(FEEDBACK_TYPES[kind], {enableVibrateFallback: true}),
};
