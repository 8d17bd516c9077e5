import {randomInt} from 'node:crypto';

import type {Auth} from 'firebase-admin/auth';

import {toLookupKey, type PersonDocument, type Store} from '@functions/store';

import {createCall, fetchIdToken, type Call} from './client';
import {generateId, saveDocument} from './saveDocument';

/** A 1×1 blue PNG. */
const PHOTO_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPj/HwADBwIAMCbHYQAAAABJRU5ErkJggg==';

const generateNumber = () => String(randomInt(100_000_000, 1_000_000_000));

export const createPeopleBuilders = (
  store: Store,
  auth: Auth,
  functionsUrl: string,
) => {
  /** Creates an Auth account with no profile. It signs in on its first call. */
  const addAccount = async (email = `${generateId()}@example.edu`) => {
    const id = generateId();
    const password = generateId();
    await auth.createUser({uid: id, email, password});

    let idToken: Promise<string> | undefined;
    const getIdToken = () => (idToken ??= fetchIdToken(email, password));
    const call: Call = async (name, request) =>
      createCall(functionsUrl, await getIdToken())(name, request);
    return {id, email, password, getIdToken, call};
  };

  const addPerson = async (
    fields: Partial<PersonDocument> & Pick<PersonDocument, 'role' | 'fullName'>,
  ) => {
    const account = await addAccount(fields.email);
    const {
      cardCode = `C-${generateNumber()}`,
      studentNumber = null,
      staffNumber = null,
    } = fields;
    const defaults: PersonDocument = {
      sourceId: account.id,
      email: account.email,
      cardCode,
      studentNumber,
      staffNumber,
      school: null,
      program: null,
      degree: null,
      lookupKeys: [cardCode, studentNumber, staffNumber]
        .filter(key => key !== null)
        .map(toLookupKey),
      isActive: true,
      isSuspended: false,
      sessionsRevokedAt: null,
      ...fields,
    };
    return {
      ...(await saveDocument(store.people, defaults, {id: account.id})),
      ...account,
    };
  };

  return {
    addAccount,
    addStudent: (overrides?: Partial<PersonDocument>) =>
      addPerson({
        role: 'student',
        fullName: 'Maya Okafor',
        studentNumber: generateNumber(),
        school: 'School of Engineering',
        program: 'Computer Science',
        degree: 'Bachelor of Science',
        ...overrides,
      }),
    addStaff: (overrides?: Partial<PersonDocument>) =>
      addPerson({
        role: 'staff',
        fullName: 'Daniel Reyes',
        staffNumber: generateNumber(),
        ...overrides,
      }),
    addPhoto: (person: {id: string}, url = PHOTO_URL) =>
      saveDocument(store.photos, {url, sourceDigest: null}, {id: person.id}),
  };
};
