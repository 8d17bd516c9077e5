import {RefusalError} from '@/di';
import {useCallableQuery, useClockValue, useIsOnline} from '@/shared/hooks';
import {getAgeMs} from '@/shared/time';
import {LIMITS, type Subject} from '@contract';

export const REFRESH_INTERVAL_MS = LIMITS.tokenRefreshSeconds * 1000;
const LIFETIME_MS = LIMITS.tokenLifetimeSeconds * 1000;

export type TokenState =
  | {status: 'valid'; token: string; receivedAtMs: number}
  /** `token` is the last one received, which has expired. */
  | {status: 'loading' | 'offline'; token?: string}
  | {status: 'refused'; token?: undefined; reason: string};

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

  if (error instanceof RefusalError) {
    return {status: 'refused', reason: error.message};
  }
  if (data && !isExpired) {
    return {status: 'valid', token: data.token, receivedAtMs};
  }
  return {
    status: error || !isOnline ? 'offline' : 'loading',
    token: data?.token,
  };
};
