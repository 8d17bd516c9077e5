import {openScanner} from './steps';
import type {Flow} from '../runFlow';

export const captureCameraStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const {phone} = await openScanner(campus, {
    ...phoneOptions,
    cameraStatus: 'undetermined',
    cameraPromptAnswer: 'undetermined',
  });
  await captureState(phone, 'camera-prompt', 'Scanning needs the camera');

  await phone.setCameraStatus('denied');
  await captureState(phone, 'camera-denied', 'Camera access is off');

  await phone.setCameraStatus('granted');
  await phone.showImageToCamera(Buffer.from('not an image'));
  await captureState(phone, 'camera-failed', 'The camera stopped');

  await phone.setCameraStatus('unavailable');
  await phone.setOnline(false);
  await captureState(phone, 'no-camera-offline', 'No camera found', /^Offline/);
};
