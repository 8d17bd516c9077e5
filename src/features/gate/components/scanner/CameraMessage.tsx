import {MessageCard} from '@/shared/design-system';

import type {CameraState} from '../../hooks/useCamera';

interface CameraMessageProps {
  camera: CameraState;
}

/** Explains why there is no camera image, and what to do about it. */
export const CameraMessage = ({camera}: CameraMessageProps) => {
  const content = {
    granted: null,
    undetermined: {
      title: 'Scanning needs the camera',
      message: 'Lanyard uses it only to read QR codes, and saves no pictures.',
      action: {label: 'Continue', onPress: camera.requestPermission},
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Lanyard needs the camera to read QR codes. Allow it in Settings, then come back here.',
      action: {label: 'Open settings', onPress: camera.openSettings},
    },
    unavailable: {
      title: 'No camera found',
      message:
        'This phone cannot scan. You can still admit people by their number or card code.',
    },
    failed: {
      title: 'The camera stopped',
      message: 'Close any other app that is using it, then try again.',
      action: {label: 'Try again', onPress: camera.restartCamera},
    },
  }[camera.status];

  return (
    content && <MessageCard icon="camera-outline" tone="amber" {...content} />
  );
};
