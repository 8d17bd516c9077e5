import {getShareRefusal, REFUSALS, type Ticket} from '@contract';

interface ShareConditions {
  isCardActive: boolean;
  isOnline: boolean;
  nowMs: number;
}

/** Returns why `ticket` cannot get a new pass on this phone, or null if it can. */
export const getNewPassRefusal = (
  ticket: Ticket,
  {isCardActive, isOnline, nowMs}: ShareConditions,
): string | null => {
  if (!isCardActive) {
    return REFUSALS.cardSuspended;
  }
  return (
    getShareRefusal(ticket, nowMs) ??
    (isOnline ? null : 'No connection. Reconnect to share a pass.')
  );
};

/** Sharing a link again creates no pass, so the guest limit does not apply. */
export const getShareAgainRefusal = (
  ticket: Ticket,
  conditions: ShareConditions,
): string | null =>
  getNewPassRefusal({...ticket, activePassCount: 0}, conditions);
