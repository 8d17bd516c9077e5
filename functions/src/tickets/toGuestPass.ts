import type {GuestPass} from '@contract';

import {getPassStatus, type GuestPassDocument, type WithId} from '../store';

export const toGuestPass = (
  pass: WithId<GuestPassDocument>,
  passPageUrl: string,
): GuestPass => ({
  id: pass.id,
  ticketId: pass.ticketId,
  label: pass.label,
  status: getPassStatus(pass),
  createdAt: pass.createdAt,
  checkedInAt: pass.checkIn?.scannedAt ?? null,
  // A browser never sends the fragment, so the secret stays out of request logs.
  link: `${passPageUrl}#${pass.linkSecret}`,
});
