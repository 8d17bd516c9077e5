import {setTimeout as sleep} from 'node:timers/promises';

export const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;

/** Calls `assertion` until it stops throwing, and resolves with its result. */
export const waitFor = async <Result>(
  assertion: () => Result | Promise<Result>,
): Promise<Result> => {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    try {
      return await assertion();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertion();
};
