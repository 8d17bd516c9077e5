import {useEffect, useEffectEvent, useRef} from 'react';

import type {ViewfinderProps} from '@/di';

import type {Device} from './device';
import {scanFrames} from './scanFrames';
import {useDeviceState} from './useDeviceState';

interface PreviewViewfinderProps extends ViewfinderProps {
  device: Device;
}

export const Viewfinder = ({
  device,
  isActive,
  isTorchOn,
  onDecode,
  onError,
}: PreviewViewfinderProps) => {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const target = useDeviceState(device, 'cameraTarget');
  const handleDecode = useEffectEvent(onDecode);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', {
      willReadFrequently: true,
    });
    if (!isActive || !context) {
      return;
    }
    const controller = new AbortController();
    scanFrames({
      target,
      context,
      signal: controller.signal,
      onDecode: handleDecode,
    }).catch(handleError);
    return () => controller.abort();
  }, [isActive, target]);

  useEffect(() => {
    device.setState({isTorchOn: isActive && isTorchOn});
    return () => device.setState({isTorchOn: false});
  }, [device, isActive, isTorchOn]);

  return (
    <canvas
      ref={canvasRef}
      className="viewfinder"
      data-target={target.kind}
      data-torch={isTorchOn}
    />
  );
};
