import {RefusalError} from '@/di';
import {useCallableQuery, useClockValue, useIsOnline} from '@/shared/hooks';
import {getAgeMs} from '@/shared/time';
import {LIMITS, type Subject} from '@contract';

const REFRESH_INTERVAL_MS = LIMITS.tokenRefreshSeconds * 1000;
const LIFETIME_MS = LIMITS.tokenLifetimeSeconds * 1000;

export interface Countdown {
  /** Without a connection no new code is coming, so it counts to the expiry. */
  target: 'refresh' | 'expiry';
  durationMs: number;
  /** On the server clock. */
  endsAtMs: number;
}

export type TokenState =
  | {status: 'valid'; token: string; countdown: Countdown}
  /** `token` is the last one received, which has expired. */
  | {status: 'offline'; token: string | null}
  | {status: 'loading'; token: null}
  | {status: 'refused'; token: null; reason: string};

const createCountdown = (
  target: Countdown['target'],
  receivedAtMs: number,
): Countdown => {
  const durationMs = target === 'refresh' ? REFRESH_INTERVAL_MS : LIFETIME_MS;
  return {target, durationMs, endsAtMs: receivedAtMs + durationMs};
};

export const useRotatingToken = (subject: Subject): TokenState => {
  const isOnline = useIsOnline();
  const {
    data,
    error,
    receivedAtMs = -Infinity,
  } = useCallableQuery('issueToken', subject, {
    maxAgeMs: REFRESH_INTERVAL_MS,
    pollIntervalMs: REFRESH_INTERVAL_MS,
  });
  const isExpired = useClockValue(
    nowMs => getAgeMs(receivedAtMs, nowMs) >= LIFETIME_MS,
  );
  const isServerReachable = isOnline && !error;

  if (error instanceof RefusalError) {
    return {status: 'refused', token: null, reason: error.message};
  }
  if (data && !isExpired) {
    const target = isServerReachable ? 'refresh' : 'expiry';
    return {
      status: 'valid',
      token: data.token,
      countdown: createCountdown(target, receivedAtMs),
    };
  }
  return isServerReachable
    ? {status: 'loading', token: null}
    : {status: 'offline', token: data?.token ?? null};
};
