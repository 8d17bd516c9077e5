import {FieldPath} from 'firebase-admin/firestore';

import type {Ticket} from '@contract';

import type {CallContext} from '../callable';
import {getTicketStatus, readByIds, readQuery} from '../store';

/** Reads the tickets of `ownerId`, or only `ticketId`, with their events, sorted by event start. */
export const readTickets = async (
  {store, nowMs}: CallContext,
  ownerId: string,
  ticketId?: string | null,
): Promise<Omit<Ticket, 'passes'>[]> => {
  const ownedTickets = store.tickets.where('ownerId', '==', ownerId);
  const tickets = await readQuery(
    ticketId
      ? ownedTickets.where(FieldPath.documentId(), '==', ticketId)
      : ownedTickets,
  );
  const eventsById = await readByIds(
    store,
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
