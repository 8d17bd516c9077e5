import {Filter} from 'firebase-admin/firestore';

import {
  readQuery,
  toLookupKey,
  type PersonDocument,
  type Store,
  type WithId,
} from '@functions/store';

export type Person = WithId<PersonDocument>;

/** `identifier` is an email, a student or staff number, or a card code, in any case. */
export const findPerson = async (
  store: Store,
  identifier: string,
): Promise<Person> => {
  const [match, otherMatch] = await readQuery(
    store.people
      .where(
        Filter.or(
          Filter.where('email', '==', identifier.trim().toLowerCase()),
          Filter.where('lookupKeys', 'array-contains', toLookupKey(identifier)),
        ),
      )
      .limit(2),
  );
  if (!match) {
    throw new Error(
      `No one has the email, number or card code "${identifier}"`,
    );
  }
  if (otherMatch) {
    throw new Error(
      `More than one person has "${identifier}". Run the last import again to complete it`,
    );
  }
  return match;
};
