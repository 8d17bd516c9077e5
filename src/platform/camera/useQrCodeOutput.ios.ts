import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type {ViewfinderProps} from '@/di';

// A new array would create a new output and restart the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export const useQrCodeOutput = ({
  onDecode,
}: Pick<ViewfinderProps, 'onDecode'>): CameraOutput =>
  useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => {
      const code = objects.find(isScannedCode);
      if (code) {
        onDecode(code.value ?? '');
      }
    },
  });
