import {useCallback, useEffect, useState} from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type {CameraAccess} from '@/di';

/** Assumes a camera while the devices load, so that `unavailable` never flashes. */
const useCameraHardware = () => {
  const [hardware, setHardware] = useState({hasCamera: true, hasTorch: false});

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device =>
        setHardware({
          hasCamera: device !== undefined,
          hasTorch: device?.hasTorch ?? false,
        }),
      () => setHardware({hasCamera: false, hasTorch: false}),
    );
  }, []);

  return hardware;
};

export const useCameraAccess = (): CameraAccess => {
  const {hasCamera, hasTorch} = useCameraHardware();
  const {
    hasPermission,
    canRequestPermission,
    requestPermission: showPermissionDialog,
  } = useCameraPermission();
  // Android still reports `not-determined` after the first denial.
  const [wasDenied, setWasDenied] = useState(false);

  const requestPermission = useCallback(async () => {
    const isGranted = await showPermissionDialog();
    setWasDenied(!isGranted);
  }, [showPermissionDialog]);

  const getStatus = (): CameraAccess['status'] => {
    if (!hasCamera) {
      return 'unavailable';
    }
    if (hasPermission) {
      return 'granted';
    }
    return canRequestPermission && !wasDenied ? 'undetermined' : 'denied';
  };

  return {status: getStatus(), hasTorch, requestPermission};
};
