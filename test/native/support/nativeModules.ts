// Import this before the code under test. It installs each library's own Jest
// mock. Where a library has none, it replaces only the native module, so that
// the library's JavaScript still runs.
import {NativeModules} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => require('./cameraModule').cameraModule,
  },
  getHostComponent: name => name,
  callback: handler => handler,
}));

export const keychainEntries = new Map();

export const keychainModule = {
  getGenericPasswordForOptions: async ({service}) =>
    keychainEntries.get(service) ?? false,
  setGenericPasswordForOptions: async ({service}, username, password) => {
    keychainEntries.set(service, {service, username, password});
    return {service};
  },
  resetGenericPasswordForOptions: async ({service}) =>
    keychainEntries.delete(service),
};

export const brightnessLevels = {system: 0.4, window: -1};

export const shareModule = {getConstants: () => ({}), open: jest.fn()};
export const hapticsModule = {trigger: jest.fn()};
export const splashModule = {hide: jest.fn(async () => undefined)};

Object.assign(NativeModules, {
  RNBootSplash: splashModule,
  RNHapticFeedback: hapticsModule,
  RNKeychainManager: keychainModule,
  RNShare: shareModule,
  ScreenBrightness: {
    getBrightness: async () => brightnessLevels.system,
    setBrightness: async level => (brightnessLevels.system = level),
    setAppBrightness: async level => (brightnessLevels.window = level),
  },
});

beforeEach(() => keychainEntries.clear());
