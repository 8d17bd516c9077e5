import {toPersonId} from '@admin/import/documentIds';

import {createAdminProject, importTables} from './support/adminProject';
import {createPerson} from './support/rows';

let project;

const importPeople = (...people) => importTables(project, {people});

beforeEach(async () => {
  project = createAdminProject();
  await importPeople(
    createPerson('ann', {studentNumber: '001', program: 'Law'}),
    createPerson('bo', {studentNumber: '002'}),
  );
});

afterEach(() => project.close());

test('creates an account with no password', async () => {
  expect(await project.auth.getUser(toPersonId('ann'))).toMatchObject({
    email: 'ann@example.edu',
    passwordHash: undefined,
  });
});

test('counts the added, changed and unchanged people', async () => {
  const summary = await importPeople(
    createPerson('ann'),
    createPerson('bo', {fullName: 'Bo Berg'}),
    createPerson('cy'),
  );

  expect(summary).toEqual({
    accounts: {added: 1, changed: 0, unchanged: 2},
    people: {added: 1, changed: 1, unchanged: 1},
  });
});

test('an absent column keeps the stored value', async () => {
  await importPeople(createPerson('ann', {cardCode: 'new'}));

  expect(await project.readPerson('ann')).toMatchObject({
    program: 'Law',
    lookupKeys: ['NEW', '001'],
  });
});

test('an empty cell clears the stored value', async () => {
  await importPeople(createPerson('ann', {program: ''}));

  expect(await project.readPerson('ann')).toMatchObject({program: null});
});

test('does not change a person who is missing from the file', async () => {
  const before = await project.readPerson('bo');

  await importPeople(createPerson('ann', {fullName: 'Ann Lee'}));

  expect(await project.readPerson('bo')).toEqual(before);
});

test('a deactivated card stays inactive when the column is absent', async () => {
  await importPeople(createPerson('ann', {active: 'no'}));
  await importPeople(createPerson('ann'));

  expect(await project.readPerson('ann')).toMatchObject({isActive: false});
});

test.each([
  [{email: 'ann@example.edu'}, 'email'],
  [{cardCode: 'CARD-ann'}, 'cardCode'],
  [{staffNumber: '001'}, 'studentNumber'],
])('refuses %j, which a stored person holds', async (overrides, field) => {
  await expect(importPeople(createPerson('cy', overrides))).rejects.toThrow(
    `is already the ${field} of the stored person "ann"`,
  );
});

test('refuses a number that another row keeps through an absent column', async () => {
  await expect(
    importPeople(createPerson('ann'), createPerson('cy', {cardCode: '001'})),
  ).rejects.toThrow('"001" is already the studentNumber on line 2');
});

test('refuses an email that an account without a profile holds', async () => {
  await project.auth.createUser({uid: 'self-made', email: 'cy@example.edu'});

  await expect(importPeople(createPerson('cy'))).rejects.toThrow(
    'is already the email of the account self-made',
  );
});

test('gives a released email to a new person in the same run', async () => {
  await importPeople(
    createPerson('cy', {email: 'ann@example.edu'}),
    createPerson('ann', {email: 'ann.lee@example.edu'}),
  );

  expect(await project.readAccountEmail('cy')).toBe('ann@example.edu');
});

test('creates an account again after it was deleted', async () => {
  await project.auth.deleteUser(toPersonId('ann'));

  await importPeople(createPerson('ann'));

  expect(await project.readAccountEmail('ann')).toBe('ann@example.edu');
});

describe('two people swap emails and card codes', () => {
  const swappedPeople = [
    createPerson('ann', {email: 'bo@example.edu', cardCode: 'card-bo'}),
    createPerson('bo', {email: 'ann@example.edu', cardCode: 'card-ann'}),
  ];

  const expectSwap = async () => {
    for (const {id, email, cardCode} of swappedPeople) {
      expect(await project.readAccountEmail(id)).toBe(email);
      expect(await project.readPerson(id)).toMatchObject({email, cardCode});
    }
  };

  test('one run completes the swap', async () => {
    await importPeople(...swappedPeople);

    await expectSwap();
  });

  test('a second run completes a swap that stopped halfway', async () => {
    const updateUser = project.auth.updateUser.bind(project.auth);
    const spy = jest
      .spyOn(project.auth, 'updateUser')
      .mockImplementationOnce(updateUser)
      .mockImplementationOnce(updateUser)
      .mockRejectedValue(new Error('Connection lost'));
    await expect(importPeople(...swappedPeople)).rejects.toThrow(
      'Connection lost',
    );
    spy.mockRestore();

    await importPeople(...swappedPeople);

    await expectSwap();
  });
});
