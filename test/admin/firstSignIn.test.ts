import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {deleteApp, initializeApp} from 'firebase/app';
import {
  confirmPasswordReset,
  connectAuthEmulator,
  getAuth,
  sendPasswordResetEmail,
} from 'firebase/auth';

import {convertPhoto} from '@admin/import/photos/convertPhoto';

import {importTables} from './support/adminProject';
import {createImportedCampus} from './support/importedCampus';
import {createPerson} from './support/rows';
import {SAMPLE_DIRECTORY} from './support/runAdmin';
import {PROJECT_ID} from '../../dev/emulators/settings';
import {findPasswordResetCode} from '../support/backend/emulatorApi';
import {generateId} from '../support/backend/saveDocument';

const AUTH_URL = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;

let campus;

beforeAll(async () => {
  campus = await createImportedCampus();
});

afterAll(() => campus.close());

const setPasswordByMail = async (email, password) => {
  const app = initializeApp({apiKey: 'emulator', projectId: PROJECT_ID});
  const auth = getAuth(app);
  connectAuthEmulator(auth, AUTH_URL, {disableWarnings: true});
  await sendPasswordResetEmail(auth, email);
  await confirmPasswordReset(
    auth,
    await findPasswordResetCode(email),
    password,
  );
  await deleteApp(app);
};

test('an imported student sets a password, signs in and is granted with the imported photo', async () => {
  const person = createPerson(generateId(), {
    fullName: 'Lena Fischer',
    studentNumber: '0000042',
  });
  const photo = await readFile(path.join(SAMPLE_DIRECTORY, 'photos/P1001.jpg'));
  await importTables(
    campus,
    {people: [person]},
    {[`photos/${person.id}.jpg`]: photo},
  );

  await setPasswordByMail(person.email, 'a first password');
  const {call} = await campus.signIn(person.email, 'a first password');
  const {user} = await call('getProfile');
  const {token} = await call('issueToken', {
    subjectType: 'user',
    subjectId: user.id,
  });

  expect(await campus.scanToken(token)).toMatchObject({
    result: 'granted',
    card: {
      fullName: 'Lena Fischer',
      studentNumber: '0000042',
      photoUrl: await convertPhoto(photo),
    },
  });
});
