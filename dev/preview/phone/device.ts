import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {
  createListeners,
  type CameraAccess,
  type HapticsService,
  type ShareService,
} from '@/di';

import type {LaunchOptions} from '../launchOptions';

type SharedLink = Parameters<ShareService['shareLink']>[0];

/** What the camera points at. */
export type CameraTarget =
  | {kind: 'nothing'}
  | {kind: 'webcam'}
  | {kind: 'image'; getImageUrl: () => string | null};

/** The operating system's settings, and a record of what the app asked of it. */
export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  clockSkewMs: number;
  cameraStatus: CameraAccess['status'];
  cameraTarget: CameraTarget;
  isTorchOn: boolean;
  isBrightnessRaised: boolean;
  haptics: Parameters<HapticsService['playFeedback']>[0][];
  openedUrls: string[];
  settingsOpenCount: number;
  sharedLinks: SharedLink[];
  shareSheet: {link: SharedLink; onClose: () => void} | null;
}

export type Device = ReturnType<typeof createDevice>;

declare global {
  interface Window {
    /** The handle through which the workbench and the tests control a phone. */
    device: Device;
  }
}

/** Dispatched on a phone's `<iframe>` once its `window.device` is set. */
export const DEVICE_READY_EVENT = 'deviceready';

export const createDevice = (options: LaunchOptions) => {
  const stateListeners = createListeners();
  const deepLinkListeners = createListeners<[url: string]>();
  let state: DeviceState = {
    isOnline: options.isOnline,
    isForeground: true,
    clockSkewMs: options.clockSkewMs,
    cameraStatus: options.cameraStatus,
    cameraTarget: {kind: options.usesWebcam ? 'webcam' : 'nothing'},
    isTorchOn: false,
    isBrightnessRaised: false,
    haptics: [],
    openedUrls: [],
    settingsOpenCount: 0,
    sharedLinks: [],
    shareSheet: null,
  };

  return {
    storage: createAsyncStorage(`phone-${options.phoneId}`),
    getState: () => state,
    setState: (changedState: Partial<DeviceState>) => {
      state = {...state, ...changedState};
      stateListeners.notifyAll();
    },
    subscribe: stateListeners.subscribe,
    openDeepLink: deepLinkListeners.notifyAll,
    subscribeToDeepLinks: deepLinkListeners.subscribe,
  };
};
