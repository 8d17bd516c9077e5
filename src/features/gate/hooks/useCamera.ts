import {useEffect, useState} from 'react';

import {useServices, type CameraAccess} from '@/di';
import {ignoreError} from '@/shared/lib/ignoreError';

type CameraStatus = CameraAccess['status'] | 'failed';

/** Asks for the permission on first use, and tracks the torch and camera errors. */
export const useCamera = () => {
  const {camera, linking} = useServices();
  const access = camera.useCameraAccess();
  const {hasTorch, requestPermission} = access;
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const status: CameraStatus =
    access.status === 'granted' && hasFailed ? 'failed' : access.status;

  useEffect(() => {
    if (status === 'undetermined') {
      requestPermission().catch(ignoreError);
    }
  }, [requestPermission, status]);

  return {
    status,
    hasTorch,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    handleError: () => setHasFailed(true),
    restartCamera: () => setHasFailed(false),
    requestPermission: () => requestPermission().catch(ignoreError),
    openSettings: () => linking.openSettings().catch(ignoreError),
  };
};

export type CameraState = ReturnType<typeof useCamera>;
