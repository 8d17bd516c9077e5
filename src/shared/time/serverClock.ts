import {createListeners, type Clock} from '@/di';

import type {AccountStorage} from '../session/accountStorage';

const OFFSET_KEY = 'clockOffsetMs';

/** Latency and rounding can make a reply's timestamp this much too early. */
const MAX_TIMESTAMP_LAG_MS = 10_000;

/**
 * Estimates the server's time. It advances on the monotonic clock, so a wrong
 * or changed phone clock does not affect it. The monotonic clock can pause
 * during sleep, so across a sleep or a restart it uses the wall clock plus the
 * last known offset.
 */
export const createServerClock = (clock: Clock, storage: AccountStorage) => {
  const listeners = createListeners();
  let monotonicOffsetMs = 0;

  const getNowMs = () => clock.getMonotonicTimeMs() + monotonicOffsetMs;

  const setNow = (nowMs: number) => {
    monotonicOffsetMs = nowMs - clock.getMonotonicTimeMs();
    listeners.notifyAll();
  };

  const saveWallOffset = () =>
    storage.setValue(
      OFFSET_KEY,
      Math.round(getNowMs() - clock.getWallTimeMs()),
    );

  const restoreFromWallClock = () =>
    setNow(clock.getWallTimeMs() + (Number(storage.getValue(OFFSET_KEY)) || 0));

  const synchronizeTo = (serverTimeMs: number) => {
    const lagMs = getNowMs() - serverTimeMs;
    if (lagMs < 0 || lagMs > MAX_TIMESTAMP_LAG_MS) {
      setNow(serverTimeMs);
    }
    saveWallOffset();
  };

  restoreFromWallClock();

  return {
    getNowMs,
    saveWallOffset,
    restoreFromWallClock,
    synchronizeTo,
    subscribeToJumps: listeners.subscribe,
  };
};

export type ServerClock = ReturnType<typeof createServerClock>;

/** A negative age means that the clock moved back, so the true age is unknown. */
export const getAgeMs = (receivedAtMs: number, nowMs: number): number =>
  nowMs < receivedAtMs ? Infinity : nowMs - receivedAtMs;
