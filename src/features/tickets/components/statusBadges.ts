import type {IconName, Tone} from '@/shared/design-system';
import type {GuestPass, Ticket} from '@contract';

export interface StatusBadge {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const TICKET_BADGES: Record<Ticket['status'], StatusBadge> = {
  valid: {label: 'Valid', tone: 'brand', icon: 'ticket'},
  used: {label: 'Used', tone: 'blue', icon: 'checkmark-circle'},
  cancelled: {label: 'Cancelled', tone: 'red', icon: 'close-circle'},
  expired: {label: 'Expired', tone: 'gray', icon: 'time'},
};

export const PASS_BADGES: Record<GuestPass['status'], StatusBadge> = {
  unused: {label: 'Unused', tone: 'gray', icon: 'ellipse-outline'},
  checked_in: {label: 'Checked in', tone: 'brand', icon: 'checkmark-circle'},
  revoked: {label: 'Revoked', tone: 'red', icon: 'close-circle'},
};
