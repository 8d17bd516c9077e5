import {groupBy, sortBy} from 'es-toolkit';

import {
  deriveDocumentId,
  getPassStatus,
  getTicketStatus,
  isCardActive,
  type CheckIn,
  type PersonDocument,
  type Store,
} from '@functions/store';

import {formatCampusTime} from './formatCampusTime';
import type {ExportTable} from './writeCsv';
import type {AdminContext} from '../context';
import {queryDocuments, readDocumentsById} from '../readDocuments';

const COLUMNS = [
  'name',
  'number',
  'cardActive',
  'type',
  'guestLabel',
  'status',
  'checkedInAt',
  'gate',
] as const;
const SUGGESTED_EVENT_COUNT = 10;

const findEvent = async (store: Store, sourceId: string) => {
  const snapshot = await store.events
    .doc(deriveDocumentId('event', sourceId))
    .get();
  const event = snapshot.data();
  if (!event) {
    const latestEvents = await queryDocuments(
      store.events.orderBy('startsAt', 'desc').limit(SUGGESTED_EVENT_COUNT),
    );
    const latestIds = [...latestEvents.values()].map(latest => latest.sourceId);
    throw new Error(
      `No event has the id "${sourceId}". The latest ids are: ${latestIds.join(', ') || 'none'}`,
    );
  }
  return {eventId: snapshot.id, event};
};

const describeOwner = (owner: PersonDocument | undefined) => ({
  name: owner?.fullName ?? '',
  number: owner?.studentNumber ?? owner?.staffNumber ?? null,
  cardActive: owner !== undefined && isCardActive(owner),
});

/** Returns each ticket with its owner and passes, ordered by the owner's name. */
const readTickets = async (store: Store, eventId: string) => {
  const [tickets, passes] = await Promise.all([
    queryDocuments(store.tickets.where('eventId', '==', eventId)),
    queryDocuments(store.guestPasses.where('eventId', '==', eventId)),
  ]);
  const owners = await readDocumentsById(
    store.people,
    [...tickets.values()].map(({ownerId}) => ownerId),
  );
  const passesByTicketId = groupBy(
    sortBy([...passes.values()], ['createdAt']),
    ({ticketId}) => ticketId,
  );
  return [...tickets]
    .map(([ticketId, ticket]) => ({
      ticket,
      owner: describeOwner(owners.get(ticket.ownerId)),
      passes: passesByTicketId[ticketId] ?? [],
    }))
    .sort((first, second) => first.owner.name.localeCompare(second.owner.name));
};

/** Returns a row for each ticket of an event, followed by one for each of its guest passes. */
export const listAttendees = async (
  {store, timeZone}: AdminContext,
  eventSourceId: string,
): Promise<ExportTable<(typeof COLUMNS)[number]>> => {
  const {eventId, event} = await findEvent(store, eventSourceId);
  const describeCheckIn = (checkIn: CheckIn | null) => ({
    checkedInAt: formatCampusTime(checkIn?.scannedAt, timeZone),
    gate: checkIn?.gateName ?? null,
  });

  const tickets = await readTickets(store, eventId);
  const rows = tickets.flatMap(({ticket, owner, passes}) => [
    {
      ...owner,
      type: 'ticket',
      guestLabel: null,
      status: getTicketStatus(ticket, event, Date.now()),
      ...describeCheckIn(ticket.checkIn),
    },
    ...passes.map(pass => ({
      ...owner,
      type: 'guest_pass',
      guestLabel: pass.label,
      // A scan denies this guest too, so the paper list must not admit them.
      status:
        ticket.isCancelled && !pass.checkIn ? 'cancelled' : getPassStatus(pass),
      ...describeCheckIn(pass.checkIn),
    })),
  ]);
  return {columns: COLUMNS, rows};
};
