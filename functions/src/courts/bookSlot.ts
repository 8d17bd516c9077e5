import {hasStarted, REFUSALS} from '@contract';

import {
  getIdempotentId,
  readAsCaller,
  Refusal,
  requireActiveCard,
  type Handler,
} from '../callable';
import {deriveSlotId, upsertIfUnchanged, type BookingDocument} from '../store';
import {requireBookable, requireOpenSlots} from './bookingRules';

export const bookSlot: Handler<'bookSlot'> = async (context, request) => {
  const {store, callerId, nowMs} = context;
  const {courtId, date, startHour} = request;
  const bookingId = getIdempotentId(context, request.requestId);
  const slotId = deriveSlotId(request);
  const {caller, court, heldSlot, quota, existingBooking} = await readAsCaller(
    context,
    {
      court: store.courts.doc(courtId),
      heldSlot: store.slots.doc(slotId),
      quota: store.bookingQuotas.doc(callerId),
      existingBooking: store.bookings.doc(bookingId),
    },
  );

  if (existingBooking) {
    if (deriveSlotId(existingBooking) !== slotId) {
      throw new Refusal('already-exists', REFUSALS.requestIdReused);
    }
    return {booking: existingBooking};
  }

  requireActiveCard(caller);
  const startsAt = requireOpenSlots(context, court, date).find(
    openSlot => openSlot.startHour === startHour,
  )?.startsAt;
  if (!startsAt) {
    throw new Refusal('out-of-range', REFUSALS.courtClosed);
  }
  const futureBookings = (quota?.activeBookings ?? []).filter(
    activeBooking => !hasStarted(activeBooking, nowMs),
  );
  const futureBookingCount = futureBookings.length;
  requireBookable(context, {startsAt, heldSlot, futureBookingCount});

  const slot = {courtId, date, startHour, userId: callerId};
  const booking: BookingDocument = {
    ...slot,
    startsAt,
    status: 'active',
    createdAt: new Date(nowMs).toISOString(),
  };
  const batch = store.database.batch();
  batch.create(store.bookings.doc(bookingId), booking);
  batch.create(store.slots.doc(slotId), slot);
  upsertIfUnchanged(batch, store.bookingQuotas.doc(callerId), {
    previous: quota,
    next: {activeBookings: [...futureBookings, {id: bookingId, startsAt}]},
  });
  await batch.commit();
  return {booking: {...booking, id: bookingId}};
};
