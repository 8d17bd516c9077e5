import {compact, omit, uniq} from 'es-toolkit';

import {
  toLookupKey,
  type PersonDocument,
  type PhotoDocument,
} from '@functions/store';

import type {DocumentsById} from '../../readDocuments';
import {toPersonId} from '../documentIds';
import type {Source, Tables} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';
import type {ValuesOf} from '../rowSchemas';

/** The fields by which an officer or an administrator finds a person. */
export const LOOKUP_FIELDS = [
  'cardCode',
  'studentNumber',
  'staffNumber',
] as const;

const PERSON_DEFAULTS = {
  studentNumber: null,
  staffNumber: null,
  school: null,
  program: null,
  degree: null,
  isSuspended: false,
  sessionsRevokedAt: null,
};

const mergePerson = (
  values: ValuesOf<'people'>,
  stored: PersonDocument | undefined,
): PersonDocument => {
  const person = {
    ...PERSON_DEFAULTS,
    ...stored,
    ...omit(values, ['id', 'active', 'photoUrl']),
    sourceId: values.id,
    isActive: values.active ?? stored?.isActive ?? true,
  };
  const lookupValues = compact(LOOKUP_FIELDS.map(field => person[field]));
  return {...person, lookupKeys: uniq(lookupValues.map(toLookupKey))};
};

export const buildPeople = (
  {people}: Tables,
  stored: StoredCampus,
): DocumentsById<PersonDocument> =>
  new Map(
    people.rows.map(({values}) => {
      const personId = toPersonId(values.id);
      return [personId, mergePerson(values, stored.people.get(personId))];
    }),
  );

/**
 * A photo file takes precedence over `photoUrl`. An empty `photoUrl` deletes a
 * stored URL, but never a photo that was imported from a file.
 */
export const buildLinkedPhotos = (
  {tables, photoFiles}: Source,
  stored: StoredCampus,
): DocumentsById<PhotoDocument | null> => {
  const sourceIdsWithFile = new Set(
    photoFiles.map(file => file.personSourceId),
  );
  const rowsWithoutFile = tables.people.rows.filter(
    ({values}) => !sourceIdsWithFile.has(values.id),
  );
  const photos: DocumentsById<PhotoDocument | null> = new Map();
  for (const {values} of rowsWithoutFile) {
    const personId = toPersonId(values.id);
    if (values.photoUrl) {
      photos.set(personId, {url: values.photoUrl, sourceDigest: null});
    } else if (values.photoUrl === null && stored.linkedPhotos.has(personId)) {
      photos.set(personId, null);
    }
  }
  return photos;
};
