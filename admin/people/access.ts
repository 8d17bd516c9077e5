import {findPerson, type Person} from './findPerson';
import type {AdminContext} from '../context';

/** Returns the person as they were before the change. */
export const setSuspension = async (
  {store}: AdminContext,
  identifier: string,
  isSuspended: boolean,
): Promise<Person> => {
  const person = await findPerson(store, identifier);
  await store.people.doc(person.id).update({isSuspended});
  return person;
};

/**
 * Ends every session of a person. Revoking refresh tokens leaves ID tokens valid
 * for up to an hour, so the callables also check `sessionsRevokedAt`.
 */
export const revokeSessions = async (
  {store, auth}: AdminContext,
  identifier: string,
): Promise<Person> => {
  const person = await findPerson(store, identifier);
  await store.people
    .doc(person.id)
    .update({sessionsRevokedAt: new Date().toISOString()});
  await auth.revokeRefreshTokens(person.id);
  return person;
};
