import {useSyncExternalStore} from 'react';

import type {Device, DeviceState} from './device';

export const useDeviceState = <Key extends keyof DeviceState>(
  device: Device,
  key: Key,
): DeviceState[Key] =>
  useSyncExternalStore(device.subscribe, () => device.getState()[key]);
