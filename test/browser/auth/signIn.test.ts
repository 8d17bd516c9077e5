import {REFUSALS} from '@contract';

import {createTestCampus} from '../../support/backend';
import {findPasswordResetCode} from '../../support/backend/emulatorApi';
import {openPhone} from '../../support/browser';

let campus;
let student;
let phone;

const submitCredentials = async ({email, password}) => {
  await phone.fill('University email', email);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
};

const requestPasswordReset = async email => {
  await phone.fill('University email', email);
  await phone.tap('Set or reset password');
  await phone.tap('Send link');
};

beforeAll(async () => {
  campus = await createTestCampus();
  student = await campus.addStudent();
});
beforeEach(async () => {
  phone = await openPhone({functionsPort: campus.functionsPort});
});
afterAll(() => campus.close());

test('a wrong password shows an inline error on Sign-in', async () => {
  await submitCredentials({...student, password: 'wrong password'});
  await phone.expectText('Wrong email or password', 'University email');
});

test('an unknown account shows the same error as a wrong password', async () => {
  await submitCredentials({email: 'unknown@example.edu', password: 'secret'});
  await phone.expectText('Wrong email or password');
});

test('invalid fields are rejected before any request', async () => {
  await submitCredentials({email: 'maya', password: ''});
  await phone.expectText('Enter a valid email address', 'Enter your password');
  expect(phone.listRequestUrls()).toEqual([]);
});

test('an email with spaces and capitals signs in', async () => {
  await submitCredentials({
    ...student,
    email: ` ${student.email.toUpperCase()} `,
  });
  await phone.tap('Profile');
  await phone.expectText(student.email);
});

test('a network failure asks to try again', async () => {
  await phone.setOnline(false);
  await submitCredentials(student);
  await phone.expectText("Can't reach the server, try again");
});

test('an account with no profile returns to Sign-in with the reason', async () => {
  await submitCredentials(await campus.addAccount());
  await phone.expectText(REFUSALS.noProfile, 'University email');
});

test('a failed getProfile can be retried', async () => {
  await phone.dropNextReply('getProfile');
  await submitCredentials(student);
  await phone.expectText("Couldn't load your profile", 'Sign out');

  await phone.tap('Try again');

  await phone.expectText('Tickets', 'Services');
});

test('a password reset sends a mail to an existing account', async () => {
  await requestPasswordReset(student.email);
  await phone.expectText('Check your inbox');
  expect(await findPasswordResetCode(student.email)).toBeDefined();
});

test('a password reset answers the same for an unknown account', async () => {
  await requestPasswordReset('unknown@example.edu');
  await phone.expectText('Check your inbox');
});

test('a password reset that fails is not reported as sent', async () => {
  await phone.setOnline(false);
  await requestPasswordReset(student.email);
  await phone.expectText("Can't reach the server, try again", 'Send link');
});
