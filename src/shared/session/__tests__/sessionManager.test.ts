import {RefusalError} from '@/di';
import {REFUSALS} from '@contract';

import {createFakeServices} from '../../../../test/support/app/createFakeServices';
import {createSessionManager} from '../sessionManager';

let services;
let manager;

const flushPromises = () => new Promise(setImmediate);

const signIn = async accountId => {
  await manager.signIn(accountId, 'password');
  return manager.getValue().session;
};

const restartApp = async () => {
  await flushPromises();
  manager = createSessionManager(services);
  await manager.restoreSession();
};

beforeEach(async () => {
  services = createFakeServices();
  await restartApp();
});

test('a first launch does not start Firebase', () => {
  expect(manager.getValue().status).toBe('signedOut');
  Object.values(services.auth).forEach(method =>
    expect(method).not.toHaveBeenCalled(),
  );
});

test('a restart restores the session without waiting for Firebase', async () => {
  await signIn('alice');
  await restartApp();
  expect(manager.getValue().status).toBe('signedIn');
});

test('sign-out removes a write that was in flight', async () => {
  const session = await signIn('alice');
  services.storage.setItem.mockImplementationOnce(async (key, value) => {
    await flushPromises();
    services.storage.items.set(key, value);
  });
  session.storage.setValue('note', 'private');
  await Promise.resolve();

  manager.signOut();
  await signIn('bob');
  await flushPromises();

  expect([...services.storage.items]).toEqual([['lanyard/accountId', 'bob']]);
});

test('a write after sign-out is ignored', async () => {
  const session = await signIn('alice');
  manager.signOut();
  await flushPromises();

  session.storage.setValue('note', 'private');
  await flushPromises();

  expect(services.storage.items.size).toBe(0);
});

test('a launch completes a sign-out that was interrupted', async () => {
  await signIn('alice');
  services.auth.signOut.mockReturnValueOnce(new Promise(() => {}));
  manager.signOut();

  await restartApp();
  await flushPromises();

  expect(services.auth.signOut).toHaveBeenCalledTimes(2);
  expect(services.storage.items.size).toBe(0);
});

test("a late refusal of the previous account's call keeps the next one signed in", async () => {
  const previousSession = await signIn('alice');
  manager.signOut();
  await signIn('bob');
  services.functions.callFunction.mockRejectedValue(
    new RefusalError(REFUSALS.signInRequired),
  );

  await expect(
    previousSession.api.callFunction('getTickets', {}),
  ).rejects.toThrow(RefusalError);

  expect(manager.getValue().status).toBe('signedIn');
});

test('the session ends when Firebase reports no account', async () => {
  await signIn('alice');
  const [notifyAccount] = services.auth.subscribeToAccount.mock.lastCall;

  notifyAccount(null);

  expect(manager.getValue()).toEqual({
    status: 'signedOut',
    reason: REFUSALS.sessionRevoked,
  });
});
