import type {GuestPass, Ticket} from '@contract';

export interface NamedPass extends GuestPass {
  /** The label, or "Guest 1", "Guest 2" and so on in order of creation. */
  name: string;
}

/** Returns the passes of `ticket` oldest first, with the revoked ones last. */
export const listNamedPasses = (ticket: Ticket): NamedPass[] => {
  const passes = ticket.passes.map((pass, index) => ({
    ...pass,
    name: pass.label ?? `Guest ${index + 1}`,
  }));
  return [
    ...passes.filter(pass => pass.status !== 'revoked'),
    ...passes.filter(pass => pass.status === 'revoked'),
  ];
};

export const countCheckedInGuests = (ticket: Ticket): number =>
  ticket.passes.filter(pass => pass.status === 'checked_in').length;
