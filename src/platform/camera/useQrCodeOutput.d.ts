import type {CameraOutput} from 'react-native-vision-camera';

import type {ViewfinderProps} from '@/di';

/**
 * Decodes the first QR code of each frame, with ML Kit on Android and
 * AVFoundation on iOS. A code that holds no text decodes to an empty string.
 */
export declare const useQrCodeOutput: (
  handlers: Pick<ViewfinderProps, 'onDecode' | 'onError'>,
) => CameraOutput;
