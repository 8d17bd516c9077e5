import type {PassView} from '../passView';

export interface Notice {
  tone: 'neutral' | 'success' | 'warning' | 'danger';
  title: string;
  message: string;
}

export const NOTICES = {
  loading: {
    tone: 'neutral',
    title: 'Loading your pass…',
    message: 'This takes a moment.',
  },
  offline: {
    tone: 'warning',
    title: 'You are offline',
    message: 'Connect to the internet. This page updates by itself.',
  },
  offlineWithExpiredCode: {
    tone: 'warning',
    title: 'offline – may be refused',
    message: 'Connect to the internet to get a new code.',
  },
  ended: {
    tone: 'neutral',
    title: 'Event has ended',
    message: 'This pass can no longer be used.',
  },
  cancelled: {
    tone: 'danger',
    title: 'Ticket cancelled',
    message: 'Your host’s ticket was cancelled, so this pass cannot be used.',
  },
  revoked: {
    tone: 'danger',
    title: 'Pass revoked',
    message: 'Ask the person who invited you for a new link.',
  },
  unknown: {
    tone: 'warning',
    title: 'Pass not found',
    message:
      'Check that you opened the whole link, or ask the person who invited you to send it again.',
  },
} satisfies Record<string, Notice>;

/** Returns why `view` has no code. */
export const getStatusNotice = (
  view: Exclude<PassView, {status: 'unused'}>,
): Notice =>
  view.status === 'checked_in'
    ? {tone: 'success', title: 'Checked in', message: view.checkInSummary}
    : NOTICES[view.status];
