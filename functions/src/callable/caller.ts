import {REFUSALS} from '@contract';

import {
  isCardActive,
  readDocuments,
  type DocumentsAt,
  type PersonDocument,
  type References,
  type Stored,
} from '../store';
import type {CallContext} from './context';
import {Refusal} from './Refusal';

/**
 * The first step of every handler. Reads the caller's profile in the same round
 * trip as `references`, and refuses a caller with no profile or a revoked session.
 */
export const readAsCaller = async <Named extends References>(
  {store, callerId, signedInAtMs}: CallContext,
  references: Named,
): Promise<DocumentsAt<Named> & {caller: Stored<PersonDocument>}> => {
  const documents = await readDocuments(store, {
    ...references,
    caller: store.people.doc(callerId),
  });
  // TypeScript cannot resolve `DocumentsAt` while `Named` is still generic.
  const caller = documents.caller as Stored<PersonDocument> | null;
  if (!caller) {
    throw new Refusal('permission-denied', REFUSALS.noProfile);
  }
  const {sessionsRevokedAt} = caller;
  if (sessionsRevokedAt && signedInAtMs <= Date.parse(sessionsRevokedAt)) {
    throw new Refusal('unauthenticated', REFUSALS.sessionRevoked);
  }
  return {...documents, caller};
};

export const requireStaff = (caller: PersonDocument): void => {
  if (caller.role !== 'staff') {
    throw new Refusal('permission-denied', REFUSALS.staffOnly);
  }
};

export const requireActiveCard = (caller: PersonDocument): void => {
  if (!isCardActive(caller)) {
    throw new Refusal('permission-denied', REFUSALS.cardSuspended);
  }
};

export const requireActiveStaff = (caller: PersonDocument): void => {
  requireStaff(caller);
  requireActiveCard(caller);
};
