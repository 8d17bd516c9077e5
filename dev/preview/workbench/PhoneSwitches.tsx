import {Switch} from './Switch';
import type {CameraTarget, Device} from '../phone/device';
import {useDeviceState} from '../phone/useDeviceState';

interface PhoneSwitchesProps {
  device: Device;
  /** What the camera points at while the webcam is off. */
  defaultCameraTarget: CameraTarget;
}

export const PhoneSwitches = ({
  device,
  defaultCameraTarget,
}: PhoneSwitchesProps) => {
  const isOnline = useDeviceState(device, 'isOnline');
  const cameraStatus = useDeviceState(device, 'cameraStatus');
  const cameraTarget = useDeviceState(device, 'cameraTarget');

  return (
    <>
      <Switch
        label="Offline"
        isOn={!isOnline}
        onChange={isOn => device.setState({isOnline: !isOn})}
      />
      <Switch
        label="Camera allowed"
        isOn={cameraStatus === 'granted'}
        onChange={isOn =>
          device.setState({cameraStatus: isOn ? 'granted' : 'denied'})
        }
      />
      <Switch
        label="Webcam"
        isOn={cameraTarget.kind === 'webcam'}
        onChange={isOn =>
          device.setState({
            cameraTarget: isOn ? {kind: 'webcam'} : defaultCameraTarget,
          })
        }
      />
    </>
  );
};
