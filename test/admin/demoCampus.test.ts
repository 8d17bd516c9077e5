import {getPassStatus} from '@functions/store';

import {createAdminProject} from './support/adminProject';
import {loadDemoCampus} from '../../dev/campus/loadDemoCampus';
import {DEMO_LOGINS} from '../../dev/campus/logins';

let project;

beforeAll(async () => {
  project = createAdminProject();
  await loadDemoCampus(project);
});

afterAll(() => project.close());

test.each(Object.values(DEMO_LOGINS))(
  '$email has a password and a profile',
  async ({email, fullName}) => {
    const account = await project.auth.getUserByEmail(email);
    const profile = await project.store.people.doc(account.uid).get();

    expect(account.passwordHash).toBeDefined();
    expect(profile.data()).toMatchObject({fullName});
  },
);

test('there is a guest pass in every state', async () => {
  const {docs} = await project.store.guestPasses.get();

  expect(new Set(docs.map(pass => getPassStatus(pass.data())))).toEqual(
    new Set(['unused', 'checked_in', 'revoked']),
  );
});

test('a second load adds no document or account', async () => {
  const keysBefore = Object.keys(await project.readEverything());

  await loadDemoCampus(project);

  expect(Object.keys(await project.readEverything())).toEqual(keysBefore);
});
