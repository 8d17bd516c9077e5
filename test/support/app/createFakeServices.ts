import {createListeners} from '@/di';
import {campusConfig} from '@campus';

const createSettableValue = initialValue => {
  const listeners = createListeners();
  let value = initialValue;
  return {
    getValue: () => value,
    subscribe: listeners.subscribe,
    setValue: nextValue => {
      value = nextValue;
      listeners.notifyAll();
    },
  };
};

const createMemoryStorage = () => {
  const items = new Map();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async key => items.get(key) ?? null,
    removeItem: async key => items.delete(key),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
  };
};

const createAsyncMock = () => jest.fn(async () => {});

/** In-memory services. Signing in uses the email as the account id. */
export const createFakeServices = () => {
  const clock = {
    wallTimeMs: Date.parse('2027-04-01T12:00:00Z'),
    monotonicTimeMs: 0,
    getWallTimeMs: () => clock.wallTimeMs,
    getMonotonicTimeMs: () => clock.monotonicTimeMs,
  };

  return {
    campus: {...campusConfig, name: 'Test University'},
    auth: {
      signIn: jest.fn(async email => email),
      signOut: createAsyncMock(),
      sendPasswordReset: createAsyncMock(),
      subscribeToAccount: jest.fn(() => () => {}),
    },
    functions: {callFunction: jest.fn()},
    storage: createMemoryStorage(),
    clock,
    isOnline: createSettableValue(true),
    isForeground: createSettableValue(true),
    linking: {
      openUrl: createAsyncMock(),
      getInitialUrl: jest.fn(async () => null),
      subscribeToUrls: jest.fn(() => () => {}),
    },
    hideSplashScreen: createAsyncMock(),
  };
};
