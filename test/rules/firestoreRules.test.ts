import {readFileSync} from 'node:fs';

import {
  assertFails,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';

import {createStore} from '@functions/store';

import {resolveProjectPath} from '../../dev/paths';

const OWNER_ID = 'owner';

/** Names its owner in every field that any collection uses for that. */
const OWNED_DOCUMENT = {
  role: 'student',
  ownerId: OWNER_ID,
  hostId: OWNER_ID,
  userId: OWNER_ID,
  staffId: OWNER_ID,
};

const listCollectionNames = () => {
  const names = [];
  createStore({collection: name => names.push(name)});
  return names;
};

const COLLECTION_NAMES = [...listCollectionNames(), 'unknownCollection'];

let environment;

beforeAll(async () => {
  // The client SDK logs a warning for every denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.pid}`,
    firestore: {
      rules: readFileSync(resolveProjectPath('firestore.rules'), 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await database.doc('people/officer').set({role: 'staff'});
    await Promise.all(
      COLLECTION_NAMES.map(name =>
        database.collection(name).doc(OWNER_ID).set(OWNED_DOCUMENT),
      ),
    );
  });
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

describe.each([
  ['a signed-out client', () => environment.unauthenticatedContext()],
  ['the owner', () => environment.authenticatedContext(OWNER_ID)],
  ['another student', () => environment.authenticatedContext('other')],
  ['staff', () => environment.authenticatedContext('officer', {role: 'staff'})],
])('%s', (_caller, createContext) => {
  let database;

  beforeAll(() => {
    database = createContext().firestore();
  });

  test.each(COLLECTION_NAMES)('cannot read %s', async name => {
    const collection = database.collection(name);

    await assertFails(collection.doc(OWNER_ID).get());
    await assertFails(collection.where('ownerId', '==', OWNER_ID).get());
  });

  test.each(COLLECTION_NAMES)('cannot write %s', async name => {
    const collection = database.collection(name);

    await assertFails(collection.add(OWNED_DOCUMENT));
    await assertFails(collection.doc(OWNER_ID).update({label: 'changed'}));
    await assertFails(collection.doc(OWNER_ID).delete());
  });
});

test('a student cannot make themselves staff', async () => {
  const database = environment.authenticatedContext(OWNER_ID).firestore();

  await assertFails(database.doc(`people/${OWNER_ID}`).update({role: 'staff'}));
});

test('an account with no profile cannot create one', async () => {
  const database = environment.authenticatedContext('newcomer').firestore();

  await assertFails(database.doc('people/newcomer').set({role: 'staff'}));
});
