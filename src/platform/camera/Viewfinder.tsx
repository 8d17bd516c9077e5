import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';

import type {ViewfinderProps} from '@/di';

import {useQrCodeOutput} from './useQrCodeOutput';

/** CameraX cancels a torch request when a newer request or a stop supersedes it. */
const isCancellation = (error: Error): boolean =>
  error.message.includes('OperationCanceledException');

export const Viewfinder = ({
  isActive,
  isTorchOn,
  onDecode,
  onError,
}: ViewfinderProps) => {
  const device = useCameraDevice('back');
  const qrCodeOutput = useQrCodeOutput({onDecode, onError});
  const [isRunning, setIsRunning] = useState(false);

  if (!device) {
    return null;
  }

  // CameraX rejects any torch mode, even 'off', without a running torch unit.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  const handleError = (error: Error) => {
    if (!isCancellation(error)) {
      onError(error);
    }
  };

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[qrCodeOutput]}
      isActive={isActive}
      orientationSource="interface"
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
};
