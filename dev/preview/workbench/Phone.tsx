import {type RefObject, useEffect, useMemo, useState} from 'react';

import {captureQrCode} from './phoneScreen';
import {PhoneSwitches} from './PhoneSwitches';
import {buildPhonePath, parseLaunchOptions} from '../launchOptions';
import {
  type CameraTarget,
  type Device,
  DEVICE_READY_EVENT,
} from '../phone/device';

export interface PhoneHandle {
  side: 'Left' | 'Right';
  iframeRef: RefObject<HTMLIFrameElement | null>;
}

interface PhoneProps {
  phone: PhoneHandle;
  otherPhone: PhoneHandle;
}

export const Phone = ({phone: {side, iframeRef}, otherPhone}: PhoneProps) => {
  const [device, setDevice] = useState<Device>();
  const otherScreen = useMemo<CameraTarget>(
    () => ({
      kind: 'image',
      getImageUrl: () => captureQrCode(otherPhone.iframeRef.current),
    }),
    [otherPhone],
  );

  useEffect(() => {
    const iframe = iframeRef.current;
    const handleDeviceReady = () => {
      const readyDevice = iframe?.contentWindow?.device;
      readyDevice?.setState({cameraTarget: otherScreen});
      setDevice(readyDevice);
    };
    iframe?.addEventListener(DEVICE_READY_EVENT, handleDeviceReady);
    return () =>
      iframe?.removeEventListener(DEVICE_READY_EVENT, handleDeviceReady);
  }, [iframeRef, otherScreen]);

  const name = `${side} phone`;
  const path = buildPhonePath({
    ...parseLaunchOptions(window.location.search),
    phoneId: side,
    hasSystemBars: true,
    usesWebcam: false,
  });

  return (
    <section className="phone" aria-label={name}>
      <div className="phone-body">
        <iframe ref={iframeRef} title={name} src={path} allow="camera" />
      </div>
      <div className="phone-switches">
        {device && (
          <PhoneSwitches device={device} defaultCameraTarget={otherScreen} />
        )}
      </div>
    </section>
  );
};
