import {act, render, renderHook, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {
  cameraHardware,
  cameraModule,
  qrCodeOutput,
} from '../../../test/native/support/cameraModule';
import '../../../test/native/support/nativeModules';
import {useCameraAccess} from '../camera/useCameraAccess';
import {useQrCodeOutput as useAndroidQrCodeOutput} from '../camera/useQrCodeOutput.android';
import {Viewfinder} from '../camera/Viewfinder';

jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera'),
  Camera: 'Camera',
}));

const waitForDevices = () => act(async () => undefined);

beforeEach(() => {
  cameraHardware.backCamera = {id: 'back', hasTorch: true};
  cameraModule.cameraPermissionStatus = 'not-determined';
});

describe('useCameraAccess', () => {
  const renderAccess = async () => {
    const {result} = renderHook(useCameraAccess);
    await waitForDevices();
    return result;
  };

  test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps the permission %s to %s', async (permission, expected) => {
    cameraModule.cameraPermissionStatus = permission;

    expect((await renderAccess()).current.status).toBe(expected);
  });

  test('is unavailable without a back camera, once the devices have loaded', async () => {
    cameraHardware.backCamera = undefined;

    const {result} = renderHook(useCameraAccess);
    expect(result.current.status).toBe('undetermined');
    await waitForDevices();

    expect(result.current.status).toBe('unavailable');
  });

  test.each([true, false])('reports hasTorch %s', async hasTorch => {
    cameraHardware.backCamera.hasTorch = hasTorch;

    expect((await renderAccess()).current.hasTorch).toBe(hasTorch);
  });

  test('is denied after a first denial, which Android reports as not determined', async () => {
    const access = await renderAccess();

    await act(access.current.requestPermission);

    expect(access.current.status).toBe('denied');
  });

  test('is granted on return from the system settings', async () => {
    const access = await renderAccess();
    await act(access.current.requestPermission);

    cameraModule.cameraPermissionStatus = 'authorized';
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    act(() => onAppStateChange('active'));

    expect(access.current.status).toBe('granted');
  });
});

describe('Viewfinder', () => {
  const renderViewfinder = async () => {
    const handlers = {onDecode: jest.fn(), onError: jest.fn()};
    render(<Viewfinder isActive isTorchOn {...handlers} />);
    await waitForDevices();
    return handlers;
  };

  const getCameraProps = () => screen.root.props;

  test('sets the torch only after the session has started', async () => {
    await renderViewfinder();
    expect(getCameraProps().torchMode).toBeUndefined();

    act(getCameraProps().onStarted);

    expect(getCameraProps().torchMode).toBe('on');
  });

  test('never sets the torch of a camera that has none', async () => {
    cameraHardware.backCamera.hasTorch = false;
    await renderViewfinder();

    act(getCameraProps().onStarted);

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  test('reports a session error', async () => {
    const {onError} = await renderViewfinder();
    const error = new Error('Camera is disabled');

    getCameraProps().onError(error);

    expect(onError).toHaveBeenCalledWith(error);
  });

  test('ignores a cancelled torch request', async () => {
    const {onError} = await renderViewfinder();

    getCameraProps().onError(
      new Error(
        'CameraControl$OperationCanceledException: Camera is not active.',
      ),
    );

    expect(onError).not.toHaveBeenCalled();
  });

  test('decodes the first code of a frame on iOS', async () => {
    const {onDecode} = await renderViewfinder();
    const [onObjectsScanned] =
      qrCodeOutput.setOnObjectsScannedCallback.mock.lastCall;

    onObjectsScanned([]);
    onObjectsScanned([{value: 'first'}, {value: 'second'}]);

    expect(onDecode.mock.calls).toEqual([['first']]);
  });

  test('decodes the first code of a frame on Android', () => {
    const onDecode = jest.fn();
    renderHook(() => useAndroidQrCodeOutput({onDecode, onError: jest.fn()}));
    const [{onBarcodeScanned}] =
      cameraModule.createBarcodeScannerOutput.mock.lastCall;

    onBarcodeScanned([]);
    onBarcodeScanned([{rawValue: 'first'}, {rawValue: 'second'}]);

    expect(onDecode.mock.calls).toEqual([['first']]);
  });
});
