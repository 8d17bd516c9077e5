import {setTimeout as sleep} from 'node:timers/promises';

import {revokeSessions, setSuspension} from '@admin/people/access';

import {importTables} from './support/adminProject';
import {createImportedCampus} from './support/importedCampus';

let campus;
let student;

beforeEach(async () => {
  campus = await createImportedCampus();
  student = campus.student;
});

afterEach(() => campus.close());

const scanStudent = () => campus.scanToken(campus.signToken('user', student));

test.each(['email', 'studentNumber', 'cardCode'])(
  'a suspension by %s denies a code that is already on a screen',
  async column => {
    const {token} = await student.call('issueToken', {
      subjectType: 'user',
      subjectId: student.id,
    });

    await setSuspension(campus, student.row[column].toUpperCase(), true);

    expect(await campus.scanToken(token)).toMatchObject({
      reason: 'Card suspended',
    });
  },
);

test('a reinstated card is granted on the next scan', async () => {
  await setSuspension(campus, student.row.email, true);
  await setSuspension(campus, student.row.email, false);

  expect(await scanStudent()).toMatchObject({result: 'granted'});
});

test('reinstating does not activate a card that the roster deactivated', async () => {
  await importTables(campus, {people: [{...student.row, active: 'no'}]});

  await setSuspension(campus, student.row.email, false);

  expect(await scanStudent()).toMatchObject({reason: 'Card suspended'});
});

test('an identifier that two people hold suspends neither', async () => {
  await campus.addStudent({cardCode: student.row.cardCode});

  await expect(
    setSuspension(campus, student.row.cardCode, true),
  ).rejects.toThrow('More than one person');
  expect(await scanStudent()).toMatchObject({result: 'granted'});
});

test('a signed-out phone is refused on its next call', async () => {
  await revokeSessions(campus, student.row.email);

  await expect(student.call('getProfile')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a signed-out person can sign in again', async () => {
  await revokeSessions(campus, student.row.email);
  // An ID token holds its sign-in time in whole seconds.
  await sleep(1100);

  const {call} = await campus.signIn(student.row.email, student.password);

  expect((await call('getProfile')).user.id).toBe(student.id);
});
