import type {EventDocument, TicketDocument} from '@functions/store';

import type {DocumentsById} from '../../readDocuments';
import {toEventId, toPersonId, toTicketId} from '../documentIds';
import type {Tables} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';

export const buildEvents = (
  {events}: Tables,
  stored: StoredCampus,
): DocumentsById<EventDocument> =>
  new Map(
    events.rows.map(({values: {id, ...fields}}) => [
      toEventId(id),
      {
        doorsOpenAt: null,
        gateIds: [],
        ...stored.events.get(toEventId(id)),
        ...fields,
        sourceId: id,
      },
    ]),
  );

export const buildTickets = (
  {tickets}: Tables,
  stored: StoredCampus,
): DocumentsById<TicketDocument> =>
  new Map(
    tickets.rows.map(({values}) => {
      const ticketId = toTicketId(values);
      const ticket = stored.tickets.get(ticketId) ?? {
        eventId: toEventId(values.eventId),
        ownerId: toPersonId(values.ownerId),
        isCancelled: false,
        checkIn: null,
        activePassCount: 0,
      };
      return [
        ticketId,
        {...ticket, isCancelled: values.cancelled ?? ticket.isCancelled},
      ];
    }),
  );
