import {FieldValue} from 'firebase-admin/firestore';

import {hasStarted, REFUSALS} from '@contract';

import {readAsCaller, Refusal, type Handler} from '../callable';
import {deriveSlotId} from '../store';

export const cancelBooking: Handler<'cancelBooking'> = async (
  context,
  {bookingId},
) => {
  const {store, nowMs} = context;
  const bookingReference = store.bookings.doc(bookingId);
  const {caller, booking} = await readAsCaller(context, {
    booking: bookingReference,
  });
  if (booking?.userId !== caller.id) {
    throw new Refusal('not-found', REFUSALS.bookingNotFound);
  }
  if (booking.status === 'cancelled') {
    return {};
  }
  if (hasStarted(booking, nowMs)) {
    throw new Refusal('failed-precondition', REFUSALS.slotStarted);
  }

  // The precondition frees the slot once, so its next holder is never removed.
  const {id, startsAt, updateTime} = booking;
  await store.database
    .batch()
    .update(
      bookingReference,
      {status: 'cancelled'},
      {lastUpdateTime: updateTime},
    )
    .delete(store.slots.doc(deriveSlotId(booking)))
    .update(store.bookingQuotas.doc(caller.id), {
      activeBookings: FieldValue.arrayRemove({id, startsAt}),
    })
    .commit();
  return {};
};
