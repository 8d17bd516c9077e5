import {getShareRefusal, REFUSALS} from '@contract';

import {
  getIdempotentId,
  readAsCaller,
  Refusal,
  requireActiveCard,
  type CallContext,
  type Handler,
} from '../callable';
import {
  readDocuments,
  type GuestPassDocument,
  type TicketDocument,
} from '../store';
import {generateLinkSecret} from './linkSecret';
import {toGuestPass} from './toGuestPass';

const requireShareable = async (
  {store, nowMs}: CallContext,
  {eventId, isCancelled, activePassCount}: TicketDocument,
): Promise<void> => {
  const {event} = await readDocuments(store, {
    event: store.events.doc(eventId),
  });
  if (!event) {
    throw new Refusal('not-found', REFUSALS.ticketNotFound);
  }
  // A used ticket still invites guests, unless it has been cancelled since.
  const status = isCancelled ? 'cancelled' : 'valid';
  const reason = getShareRefusal({status, event, activePassCount}, nowMs);
  if (reason) {
    throw new Refusal('failed-precondition', reason);
  }
};

export const createGuestPass: Handler<'createGuestPass'> = async (
  context,
  request,
) => {
  const {store, nowMs, passPageUrl} = context;
  const {ticketId} = request;
  const label = request.label || null;
  const passId = getIdempotentId(context, request.requestId);
  const {caller, ticket, existingPass} = await readAsCaller(context, {
    ticket: store.tickets.doc(ticketId),
    existingPass: store.guestPasses.doc(passId),
  });

  if (existingPass) {
    if (existingPass.ticketId !== ticketId || existingPass.label !== label) {
      throw new Refusal('already-exists', REFUSALS.requestIdReused);
    }
    return {pass: toGuestPass(existingPass, passPageUrl)};
  }

  requireActiveCard(caller);
  if (ticket?.ownerId !== caller.id) {
    throw new Refusal('not-found', REFUSALS.ticketNotFound);
  }
  await requireShareable(context, ticket);

  const pass: GuestPassDocument = {
    ticketId,
    eventId: ticket.eventId,
    hostId: caller.id,
    label,
    linkSecret: generateLinkSecret(),
    createdAt: new Date(nowMs).toISOString(),
    isRevoked: false,
    checkIn: null,
  };
  await store.database
    .batch()
    .create(store.guestPasses.doc(passId), pass)
    .update(
      store.tickets.doc(ticketId),
      {activePassCount: ticket.activePassCount + 1},
      {lastUpdateTime: ticket.updateTime},
    )
    .commit();
  return {pass: toGuestPass({...pass, id: passId}, passPageUrl)};
};
