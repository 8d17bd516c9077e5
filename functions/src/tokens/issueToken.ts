import {REFUSALS} from '@contract';

import {readAsCaller, Refusal, type Handler} from '../callable';
import {signToken} from './signing';

/** Checks only ownership: whether the subject is admitted is the scan's verdict. */
export const issueToken: Handler<'issueToken'> = async (context, subject) => {
  const {store, nowMs, signingSecret} = context;
  const {subjectType, subjectId} = subject;
  const {caller, ticket, pass} = await readAsCaller(context, {
    ticket: subjectType === 'ticket' ? store.tickets.doc(subjectId) : null,
    pass:
      subjectType === 'guest_pass' ? store.guestPasses.doc(subjectId) : null,
  });

  const ownerIdsBySubjectType = {
    user: subjectId,
    ticket: ticket?.ownerId,
    guest_pass: pass?.hostId,
  };
  if (ownerIdsBySubjectType[subjectType] !== caller.id) {
    throw new Refusal('permission-denied', REFUSALS.notYourCode);
  }
  return signToken(subject, nowMs, signingSecret);
};
