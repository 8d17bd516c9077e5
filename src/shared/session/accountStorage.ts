import type {KeyValueStorage} from '@/di';

import {ignoreError} from '../lib/ignoreError';

const KEY_PREFIX = 'lanyard/accounts/';

/** One account's JSON values: read from memory, written through to storage. */
export interface AccountStorage {
  getKeys: () => string[];
  getValue: (key: string) => unknown;
  /** Passing `undefined` removes the key. */
  setValue: (key: string, value: unknown) => void;
  /** Ignores later writes, and resolves when the pending ones have finished. */
  close: () => Promise<void>;
}

const listKeys = async (storage: KeyValueStorage, prefix: string) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

const readValues = async (storage: KeyValueStorage, prefix: string) => {
  const values = new Map<string, unknown>();
  const keys = await listKeys(storage, prefix);
  // An unreadable or corrupt entry is a cache miss.
  await Promise.allSettled(
    keys.map(async key => {
      const json = await storage.getItem(key);
      values.set(key.slice(prefix.length), JSON.parse(json ?? 'null'));
    }),
  );
  return values;
};

export const openAccountStorage = async (
  storage: KeyValueStorage,
  accountId: string,
): Promise<AccountStorage> => {
  const prefix = `${KEY_PREFIX}${accountId}/`;
  const values = await readValues(storage, prefix);
  let pendingWrites = Promise.resolve();
  let isClosed = false;

  const writeValue = (key: string, value: unknown) =>
    value === undefined
      ? storage.removeItem(prefix + key)
      : storage.setItem(prefix + key, JSON.stringify(value));

  return {
    getKeys: () => [...values.keys()],
    getValue: key => values.get(key),
    setValue: (key, value) => {
      if (isClosed || values.get(key) === value) {
        return;
      }
      values.set(key, value);
      pendingWrites = pendingWrites
        .then(() => writeValue(key, value))
        .catch(ignoreError);
    },
    close: () => {
      isClosed = true;
      return pendingWrites;
    },
  };
};

export const clearAllAccounts = async (storage: KeyValueStorage) => {
  const keys = await listKeys(storage, KEY_PREFIX);
  await Promise.all(keys.map(key => storage.removeItem(key)));
};
