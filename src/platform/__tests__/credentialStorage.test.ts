/**
 * @jest-environment ./test/native/support/environment.js
 */
import {
  ACCOUNT,
  mockFirebaseServer,
} from '../../../test/native/support/firebaseServer';
import {
  keychainEntries,
  keychainModule,
} from '../../../test/native/support/nativeModules';
import {
  getAccountId,
  launchApp,
  launchSignedIn,
  waitForMs,
} from '../../../test/native/support/phone';

const workingKeychainModule = {...keychainModule};

let server;

beforeEach(() => {
  server = mockFirebaseServer();
  Object.assign(keychainModule, workingKeychainModule);
  jest.spyOn(console, 'warn').mockImplementation();
});

const makeKeychainThrow = (...methodNames) => {
  for (const name of methodNames) {
    keychainModule[name] = () =>
      Promise.reject(new Error('Keystore unavailable'));
  }
};

test('keeps the refresh token in the keychain', async () => {
  await launchSignedIn();

  expect(JSON.stringify([...keychainEntries])).toContain(ACCOUNT.refreshToken);
});

test('writes no token to AsyncStorage', async () => {
  const {storage} = await launchSignedIn();

  const storedText = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );

  expect(storedText).not.toContain(ACCOUNT.refreshToken);
  expect(storedText).not.toContain(ACCOUNT.idToken);
});

test('stays signed in after a restart', async () => {
  await launchSignedIn();

  expect(await getAccountId(await launchApp())).toBe(ACCOUNT.id);
});

test('stays signed in after a restart without a connection', async () => {
  await launchSignedIn();
  server.lookup.mockRejectedValue(new TypeError('Network request failed'));

  expect(await getAccountId(await launchApp())).toBe(ACCOUNT.id);
});

describe('a reinstall', () => {
  let accountId;

  beforeEach(async () => {
    const {storage} = await launchSignedIn();
    await storage.clear();
    accountId = await getAccountId(await launchApp());
  });

  test('starts signed out', () => {
    expect(accountId).toBeNull();
  });

  test('empties the keychain', () => {
    expect(keychainEntries.size).toBe(0);
  });
});

describe('sign-out empties the keychain', () => {
  test('and AsyncStorage', async () => {
    const {auth, storage} = await launchSignedIn();

    await auth.signOut();

    expect(keychainEntries.size).toBe(0);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('with a write in flight', async () => {
    await launchSignedIn();
    const writeSlowly = jest.fn(async (...args) => {
      await waitForMs(1000);
      return workingKeychainModule.setGenericPasswordForOptions(...args);
    });
    keychainModule.setGenericPasswordForOptions = writeSlowly;
    const {auth} = await launchApp();
    auth.subscribeToAccount(jest.fn());
    await jest.advanceTimersByTimeAsync(500);
    expect(writeSlowly).toHaveBeenCalled();

    await Promise.all([auth.signOut(), jest.advanceTimersByTimeAsync(1000)]);

    expect(keychainEntries.size).toBe(0);
  });

  test("without waiting for Auth's start-up request", async () => {
    await launchSignedIn();
    server.lookup.mockImplementation(() => waitForMs(120_000));
    const {auth} = await launchApp();
    auth.subscribeToAccount(jest.fn());
    await jest.advanceTimersByTimeAsync(1);

    void auth.signOut();
    await jest.advanceTimersByTimeAsync(1);

    expect(keychainEntries.size).toBe(0);
  });
});

describe('a keychain that throws', () => {
  test('still lets a user sign in', async () => {
    makeKeychainThrow(...Object.keys(keychainModule));

    expect(await getAccountId(await launchSignedIn())).toBe(ACCOUNT.id);
  });

  test('on read starts signed out', async () => {
    await launchSignedIn();
    makeKeychainThrow('getGenericPasswordForOptions');

    expect(await getAccountId(await launchApp())).toBeNull();
  });

  test('on delete does not restore the session after sign-out', async () => {
    const {auth} = await launchSignedIn();
    makeKeychainThrow('resetGenericPasswordForOptions');

    await auth.signOut();

    expect(await getAccountId(await launchApp())).toBeNull();
  });
});
