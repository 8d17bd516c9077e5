import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {ViewfinderProps} from '@/di';

// A new array would create a new output and restart the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export const useQrCodeOutput = ({
  onDecode,
  onError,
}: Pick<ViewfinderProps, 'onDecode' | 'onError'>): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([code]) => {
      if (code) {
        onDecode(code.rawValue ?? '');
      }
    },
    onError,
  });
