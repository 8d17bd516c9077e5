import {toLookupKey, type PersonDocument} from '@functions/store';

import {quoteCell, type Fault} from '../../csv/faults';
import type {EmailsByUid} from '../accounts';
import {toPersonId} from '../documentIds';
import type {TargetCampus} from '../documents/buildTargetCampus';
import {LOOKUP_FIELDS} from '../documents/people';
import type {Tables} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';

/** A lookup does not say which field it means, so these share one namespace. */
const IDENTIFIER_FIELDS = ['email', ...LOOKUP_FIELDS] as const;

interface Owner {
  personId: string;
  description: string;
}

const listIdentifiers = (person: PersonDocument) =>
  IDENTIFIER_FIELDS.flatMap(field => {
    const value = person[field];
    return value ? [{field, value, key: toLookupKey(value)}] : [];
  });

/** Indexes the identifiers of the people and accounts that the import does not change. */
const indexRetainedIdentifiers = (
  stored: StoredCampus,
  accountEmails: EmailsByUid,
  target: TargetCampus,
) => {
  const ownersByKey = new Map<string, Owner>();
  for (const [personId, email] of accountEmails) {
    if (email && !target.people.has(personId)) {
      const person = stored.people.get(personId);
      const description = person
        ? `the sign-in email of the stored person ${quoteCell(person.sourceId)}. Add that person's row to the file`
        : `the email of the account ${personId}, which no import created. Delete that account in the Firebase console`;
      ownersByKey.set(toLookupKey(email), {personId, description});
    }
  }
  for (const [personId, person] of stored.people) {
    if (!target.people.has(personId)) {
      for (const {field, key} of listIdentifiers(person)) {
        ownersByKey.set(key, {
          personId,
          description: `the ${field} of the stored person ${quoteCell(person.sourceId)}`,
        });
      }
    }
  }
  return ownersByKey;
};

/** Finds the emails, card codes and numbers that two people would share after the import. */
export const checkIdentifiers = (
  {people: {fileName, rows}}: Tables,
  stored: StoredCampus,
  accountEmails: EmailsByUid,
  target: TargetCampus,
): Fault[] => {
  const ownersByKey = indexRetainedIdentifiers(stored, accountEmails, target);
  const linesByPersonId = new Map(
    rows.map(({line, values}) => [toPersonId(values.id), line]),
  );
  const faults: Fault[] = [];
  for (const [personId, person] of target.people) {
    const line = linesByPersonId.get(personId);
    for (const {field, value, key} of listIdentifiers(person)) {
      const owner = ownersByKey.get(key);
      if (!owner) {
        ownersByKey.set(key, {
          personId,
          description: `the ${field} on line ${line}`,
        });
      } else if (owner.personId !== personId) {
        faults.push({
          fileName,
          line,
          column: field,
          cause: `${quoteCell(value)} is already ${owner.description}`,
        });
      }
    }
  }
  return faults;
};
