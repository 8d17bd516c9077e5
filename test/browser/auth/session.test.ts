import {REFUSALS} from '@contract';

import {createTestCampus} from '../../support/backend';
import {openPhone, waitFor} from '../../support/browser';

let campus;
let student;
let phone;

const signOut = async () => {
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await phone.expectText('University email');
};

const expectNoStoredData = () =>
  waitFor(async () => {
    expect(await phone.readStorage()).toEqual({});
    expect(await phone.readCredentials()).toEqual({});
  });

beforeAll(async () => {
  campus = await createTestCampus();
});
beforeEach(async () => {
  student = await campus.addStudent();
  phone = await openPhone({functionsPort: campus.functionsPort});
  await phone.signIn(student);
  await phone.tap('Profile');
});
afterAll(() => campus.close());

test('Profile shows the school, program, degree, email and number', async () => {
  const {school, program, degree, email, studentNumber} = student;
  await phone.expectText(school, program, degree, email, studentNumber);
});

test('sign-out clears the cache and the credentials, also offline', async () => {
  await phone.setOnline(false);
  await signOut();
  await expectNoStoredData();
});

test("the next account sees nothing of the previous one's late reply", async () => {
  const nextStudent = await campus.addStudent({fullName: 'Jonas Weber'});
  const heldReply = await phone.holdNextReply('getProfile');
  await phone.tap('Refresh');
  await heldReply.waitUntilHeld();

  await signOut();
  await phone.signIn(nextStudent);
  await heldReply.release();
  await phone.tap('Profile');
  await phone.expectText('Jonas Weber');

  const phoneContents = JSON.stringify([
    await phone.readText(),
    await phone.readStorage(),
    await phone.readCredentials(),
  ]);
  expect(phoneContents).not.toContain(student.fullName);
  expect(phoneContents).not.toContain(student.id);
});

test('a sign-out by an administrator holds from the next call', async () => {
  await student.update({sessionsRevokedAt: new Date().toISOString()});
  await phone.tap('Refresh');
  await phone.expectText(REFUSALS.sessionRevoked, 'University email');
  await expectNoStoredData();
});

test('a corrupt cache is replaced from the server', async () => {
  await phone.waitUntilStored('getProfile');
  const cacheKeys = Object.keys(await phone.readStorage()).filter(key =>
    key.includes(student.id),
  );
  expect(cacheKeys).not.toEqual([]);
  await phone.writeStorage(
    Object.fromEntries(cacheKeys.map(key => [key, '{"truncated'])),
  );

  await phone.restartApp({initialUrl: 'lanyard://profile'});

  await phone.expectText(student.email);
});
