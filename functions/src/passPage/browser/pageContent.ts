import type {PassCode, PassDetails, PassView} from '../passView';
import {getStatusNotice, NOTICES, type Notice} from './notices';

export interface PageState {
  /** The server's last answer; null before the first one. */
  view: PassView | null;
  /** When `view` arrived, on the monotonic clock of `performance.now()`. */
  receivedAtMs: number;
  /** When `view` arrived, on the wall clock of `Date.now()`. */
  receivedAtWallMs: number;
  isOffline: boolean;
}

export interface Countdown {
  remainingSeconds: number;
  remainingFraction: number;
}

/** The parts of the page. A null part is hidden. */
export interface PageContent {
  details: PassDetails | null;
  token: string | null;
  countdown: Countdown | null;
  notice: Notice | null;
}

const getCountdown = ({refreshInMs}: PassCode, ageMs: number): Countdown => {
  const remainingMs = Math.max(0, refreshInMs - ageMs);
  return {
    remainingSeconds: Math.ceil(remainingMs / 1000),
    remainingFraction: remainingMs / refreshInMs,
  };
};

export const getPageContent = (
  {view, receivedAtMs, isOffline}: PageState,
  monotonicNowMs: number,
): PageContent => {
  const base = {details: view?.details ?? null, token: null, countdown: null};
  if (!view) {
    return {...base, notice: isOffline ? NOTICES.offline : NOTICES.loading};
  }
  if (view.status !== 'unused') {
    return {...base, notice: getStatusNotice(view)};
  }

  const {token, expiresInMs} = view.code;
  const ageMs = monotonicNowMs - receivedAtMs;
  const isExpired = ageMs > expiresInMs;
  if (isOffline) {
    const notice = isExpired ? NOTICES.offlineWithExpiredCode : NOTICES.offline;
    return {...base, token, notice};
  }
  if (isExpired) {
    return {...base, notice: NOTICES.loading};
  }
  return {
    ...base,
    token,
    countdown: getCountdown(view.code, ageMs),
    notice: null,
  };
};
