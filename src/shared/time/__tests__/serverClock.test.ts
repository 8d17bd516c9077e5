import {createFakeServices} from '../../../../test/support/app/createFakeServices';
import {openAccountStorage} from '../../session/accountStorage';
import {createServerClock, getAgeMs} from '../serverClock';

const DAY_MS = 86_400_000;

const createSynchronizedClock = async (phoneSkewMs = DAY_MS) => {
  const {clock, storage} = createFakeServices();
  const accountStorage = await openAccountStorage(storage, 'alice');
  const serverClock = createServerClock(clock, accountStorage);
  const serverTimeMs = clock.wallTimeMs - phoneSkewMs;
  serverClock.synchronizeTo(serverTimeMs);
  return {clock, accountStorage, serverClock, serverTimeMs};
};

test.each([DAY_MS, -DAY_MS])(
  'corrects a phone clock that is %i ms off',
  async skewMs => {
    const {serverClock, serverTimeMs} = await createSynchronizedClock(skewMs);
    expect(serverClock.getNowMs()).toBe(serverTimeMs);
  },
);

test('ignores a wall clock change while the app is in the foreground', async () => {
  const {clock, serverClock, serverTimeMs} = await createSynchronizedClock();
  clock.wallTimeMs += DAY_MS;
  clock.monotonicTimeMs += 5_000;
  expect(serverClock.getNowMs()).toBe(serverTimeMs + 5_000);
});

test('counts a sleep during which the monotonic clock paused', async () => {
  const {clock, serverClock, serverTimeMs} = await createSynchronizedClock();
  serverClock.saveWallOffset();
  clock.wallTimeMs += 600_000;
  serverClock.restoreFromWallClock();
  expect(serverClock.getNowMs()).toBe(serverTimeMs + 600_000);
});

test('applies the stored offset after a restart', async () => {
  const {clock, accountStorage, serverTimeMs} = await createSynchronizedClock();
  clock.wallTimeMs += 20_000;
  expect(createServerClock(clock, accountStorage).getNowMs()).toBe(
    serverTimeMs + 20_000,
  );
});

test('does not move back for a slow reply', async () => {
  const {serverClock, serverTimeMs} = await createSynchronizedClock();
  serverClock.synchronizeTo(serverTimeMs - 7_000);
  expect(serverClock.getNowMs()).toBe(serverTimeMs);
});

test('getAgeMs treats a negative age as infinite', () => {
  expect(getAgeMs(2_000, 1_000)).toBe(Infinity);
});
