import {chunk, forEachAsync} from 'es-toolkit';
import type {Auth} from 'firebase-admin/auth';

import type {PersonDocument} from '@functions/store';

import type {ImportStep, Progress} from './importStep';
import type {DocumentsById} from '../readDocuments';

/** The maximum of both `listUsers` and `importUsers`. */
const ACCOUNT_BATCH_SIZE = 1000;
const REQUEST_CONCURRENCY = 4;

interface Account {
  uid: string;
  email: string;
}

/** An anonymous account has no email. */
export type EmailsByUid = Map<string, string | undefined>;

export const readAccountEmails = async (auth: Auth): Promise<EmailsByUid> => {
  const emailsByUid: EmailsByUid = new Map();
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(ACCOUNT_BATCH_SIZE, pageToken);
    page.users.forEach(({uid, email}) =>
      emailsByUid.set(uid, email?.toLowerCase()),
    );
    pageToken = page.pageToken;
  } while (pageToken);
  return emailsByUid;
};

/** `importUsers` replaces an existing account, so `accounts` must all be new. */
const createAccounts = async (
  auth: Auth,
  accounts: Account[],
  progress: Progress,
) => {
  const createBatch = async (batch: Account[]) => {
    const {
      errors: [failure],
    } = await auth.importUsers(batch);
    if (failure) {
      throw new Error(
        `Could not create the account of ${batch[failure.index]?.email}: ${failure.error.message}`,
      );
    }
    progress.advance(batch.length);
  };
  await forEachAsync(chunk(accounts, ACCOUNT_BATCH_SIZE), createBatch, {
    concurrency: REQUEST_CONCURRENCY,
  });
};

/**
 * Auth refuses an email that another account holds. So an account whose email
 * passes to another one, as in a swap, first moves to a temporary address.
 */
const changeEmails = async (
  auth: Auth,
  accounts: Account[],
  storedEmails: EmailsByUid,
  progress: Progress,
) => {
  const targetEmails = new Set<string | undefined>(
    accounts.map(({email}) => email),
  );
  await forEachAsync(
    accounts.filter(({uid}) => targetEmails.has(storedEmails.get(uid))),
    async ({uid}) => {
      await auth.updateUser(uid, {email: `${uid}@email-change.invalid`});
    },
    {concurrency: REQUEST_CONCURRENCY},
  );
  await forEachAsync(
    accounts,
    async ({uid, email}) => {
      await auth.updateUser(uid, {email});
      progress.advance(1);
    },
    {concurrency: REQUEST_CONCURRENCY},
  );
};

/** Compares `people` with Auth itself, so a rerun completes an interrupted one. */
export const planAccounts = (
  auth: Auth,
  storedEmails: EmailsByUid,
  people: DocumentsById<PersonDocument>,
): ImportStep => {
  const accounts = [...people].map(([uid, {email}]) => ({uid, email}));
  const newAccounts = accounts.filter(({uid}) => !storedEmails.has(uid));
  const changedAccounts = accounts.filter(
    ({uid, email}) => storedEmails.has(uid) && storedEmails.get(uid) !== email,
  );
  return {
    name: 'accounts',
    counts: {
      added: newAccounts.length,
      changed: changedAccounts.length,
      unchanged: accounts.length - newAccounts.length - changedAccounts.length,
    },
    write: async progress => {
      // A new account may take an email that a changed account releases.
      await changeEmails(auth, changedAccounts, storedEmails, progress);
      await createAccounts(auth, newAccounts, progress);
    },
  };
};
