import type {ReactNativeAsyncStorage} from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {storage} from './storage';

const KEYCHAIN_SERVICE = 'lanyard.credentials';

/**
 * The iOS keychain survives a reinstall and AsyncStorage does not, so the
 * keychain entry is valid only while this key exists.
 */
const MARKER_KEY = 'keychain/hasCredentials';

const readCredentials = async (): Promise<string | null> => {
  if ((await storage.getItem(MARKER_KEY)) === null) {
    return null;
  }
  try {
    const entry = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return entry ? entry.password : null;
  } catch (error) {
    console.warn('Keychain read failed; starting signed out', error);
    return null;
  }
};

const writeCredentials = async (key: string, value: string): Promise<void> => {
  try {
    await setGenericPassword(key, value, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(MARKER_KEY, 'true');
  } catch (error) {
    console.warn('Keychain write failed; the session will not persist', error);
    await storage.removeItem(MARKER_KEY);
  }
};

export const deleteCredentials = async (): Promise<void> => {
  await storage.removeItem(MARKER_KEY);
  try {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  } catch (error) {
    console.warn('Keychain delete failed; the entry will be ignored', error);
  }
};

/** Matches Firebase Auth's user record, which holds its ID and refresh tokens. */
const isCredentialsKey = (key: string): boolean =>
  key.startsWith('firebase:authUser:');

/** AsyncStorage for Firebase Auth, with the credentials kept in the keychain. */
export const credentialStorage: ReactNativeAsyncStorage = {
  getItem: key =>
    isCredentialsKey(key) ? readCredentials() : storage.getItem(key),
  setItem: (key, value) =>
    isCredentialsKey(key)
      ? writeCredentials(key, value)
      : storage.setItem(key, value),
  removeItem: key =>
    isCredentialsKey(key) ? deleteCredentials() : storage.removeItem(key),
};
