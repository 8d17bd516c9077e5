import {createTestCampus} from '../../support/backend';
import {openPhone} from '../../support/browser';

let campus;
let student;
let phone;

beforeAll(async () => {
  campus = await createTestCampus();
  student = await campus.addStudent();
});
beforeEach(async () => {
  phone = await openPhone({functionsPort: campus.functionsPort});
});
afterAll(() => campus.close());

test('a protected link sends a guest to Sign-in and continues afterwards', async () => {
  await phone.tap('Continue as guest');
  await phone.openDeepLink('lanyard://id');
  await phone.signIn(student);
  await phone.expectText('Student ID', student.cardCode);
});

test('a link that launches the signed-in app opens its screen', async () => {
  await phone.signIn(student);
  await phone.expectText('Services');
  await phone.restartApp({initialUrl: 'lanyard://profile'});
  await phone.expectText(student.email);
});

test('the scanner link leaves a student on the current screen', async () => {
  await phone.signIn(student);
  await phone.tap('Profile');
  await phone.openDeepLink('lanyard://scanner');
  await phone.expectText(student.email);
});
