import {browserLocalPersistence} from 'firebase/auth';

import type {
  BrightnessService,
  CameraService,
  LinkingService,
  Services,
  ShareService,
} from '@/di';
import {connectFirebase} from '@/platform/firebase/connectFirebase';
import {createFirebaseServices} from '@/platform/firebase/createFirebaseServices';

import type {Device} from './device';
import {useDeviceState} from './useDeviceState';
import {Viewfinder} from './Viewfinder';
import {demoCampusConfig} from '../../campus/config';
import {attachEmulators} from '../../emulators/attachEmulators';
import {HOST} from '../../emulators/settings';
import type {LaunchOptions} from '../launchOptions';

const createCamera = (
  device: Device,
  {cameraPromptAnswer}: LaunchOptions,
): CameraService => {
  const requestPermission = async () => {
    if (device.getState().cameraStatus === 'undetermined') {
      device.setState({cameraStatus: cameraPromptAnswer});
    }
  };
  const useCameraAccess = () => ({
    status: useDeviceState(device, 'cameraStatus'),
    hasTorch: true,
    requestPermission,
  });
  return {
    useCameraAccess,
    Viewfinder: props => <Viewfinder device={device} {...props} />,
  };
};

const createBrightness = (
  device: Device,
  {isBrightnessFailing}: LaunchOptions,
): BrightnessService => {
  const setBrightness = async (isBrightnessRaised: boolean) => {
    if (isBrightnessFailing) {
      throw new Error('The phone was launched with isBrightnessFailing=true');
    }
    device.setState({isBrightnessRaised});
  };
  return {
    raiseBrightness: () => setBrightness(true),
    restoreBrightness: () => setBrightness(false),
  };
};

const createShare = (device: Device): ShareService => ({
  shareLink: async link => {
    await new Promise<void>(resolve =>
      device.setState({
        sharedLinks: [...device.getState().sharedLinks, link],
        shareSheet: {link, onClose: resolve},
      }),
    );
    device.setState({shareSheet: null});
  },
});

const createLinking = (
  device: Device,
  {initialUrl}: LaunchOptions,
): LinkingService => ({
  openUrl: async url => {
    device.setState({openedUrls: [...device.getState().openedUrls, url]});
    window.open(url, '_blank', 'noopener');
  },
  openSettings: async () =>
    device.setState({
      settingsOpenCount: device.getState().settingsOpenCount + 1,
    }),
  getInitialUrl: async () => initialUrl ?? null,
  subscribeToUrls: device.subscribeToDeepLinks,
});

/** The real Firebase services on the emulators, and stand-ins for the rest. */
export const createPreviewServices = (
  device: Device,
  options: LaunchOptions,
): Services => {
  const {getState, setState, subscribe} = device;
  const {firebase} = demoCampusConfig;
  const connectToEmulators = () =>
    attachEmulators(
      connectFirebase(firebase, browserLocalPersistence, options.phoneId),
      HOST,
      {auth: options.authPort, functions: options.functionsPort},
    );

  return {
    ...createFirebaseServices(connectToEmulators),
    campus: demoCampusConfig,
    storage: device.storage,
    clock: {
      getWallTimeMs: () => Date.now() + getState().clockSkewMs,
      getMonotonicTimeMs: () => performance.now(),
    },
    isOnline: {getValue: () => getState().isOnline, subscribe},
    isForeground: {getValue: () => getState().isForeground, subscribe},
    camera: createCamera(device, options),
    brightness: createBrightness(device, options),
    share: createShare(device),
    haptics: {
      playFeedback: kind => setState({haptics: [...getState().haptics, kind]}),
    },
    linking: createLinking(device, options),
    hideSplashScreen: async () => {},
  };
};
