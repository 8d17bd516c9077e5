import type {Ticket} from '@contract';

import type {CallContext} from '../callable';
import {getTicketStatus, readByIds, readQuery} from '../store';

/** Reads the tickets of `ownerId` with their events, sorted by event start. */
export const readTickets = async (
  {store, nowMs}: CallContext,
  ownerId: string,
): Promise<Omit<Ticket, 'passes'>[]> => {
  const tickets = await readQuery(
    store.tickets.where('ownerId', '==', ownerId),
  );
  const eventsById = await readByIds(
    store.events,
    tickets.map(ticket => ticket.eventId),
  );

  return tickets
    .flatMap(ticket => {
      const event = eventsById[ticket.eventId];
      if (!event) {
        return [];
      }
      return {
        ...ticket,
        event,
        status: getTicketStatus(ticket, event, nowMs),
        checkedInAt: ticket.checkIn?.scannedAt ?? null,
      };
    })
    .sort((a, b) => a.event.startsAt.localeCompare(b.event.startsAt));
};
