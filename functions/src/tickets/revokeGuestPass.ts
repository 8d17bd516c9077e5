import {FieldValue} from 'firebase-admin/firestore';

import {REFUSALS} from '@contract';

import {readAsCaller, Refusal, type Handler} from '../callable';

export const revokeGuestPass: Handler<'revokeGuestPass'> = async (
  context,
  {passId},
) => {
  const {store} = context;
  const passReference = store.guestPasses.doc(passId);
  const {caller, pass} = await readAsCaller(context, {pass: passReference});
  if (pass?.hostId !== caller.id) {
    throw new Refusal('not-found', REFUSALS.passNotFound);
  }
  if (pass.checkIn) {
    throw new Refusal('failed-precondition', REFUSALS.guestCheckedIn);
  }
  if (pass.isRevoked) {
    return {};
  }

  await store.database
    .batch()
    .update(passReference, {isRevoked: true}, {lastUpdateTime: pass.updateTime})
    .update(store.tickets.doc(pass.ticketId), {
      activePassCount: FieldValue.increment(-1),
    })
    .commit();
  return {};
};
