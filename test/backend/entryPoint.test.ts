import {deleteApp, getApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {campusConfig} from '@campus';

import functionsLockfile from '../../functions/package-lock.json';
import functionsPackage from '../../functions/package.json';
import rootPackage from '../../package.json';
import {
  addTicketHolder,
  CALLABLE_NAMES,
  createTestCampus,
} from '../support/backend';

const {region} = campusConfig.firebase;

let campus;
let entryPoint;

beforeAll(async () => {
  campus = await createTestCampus();
  // The entry point reads this on import, as it does when deployed.
  process.env.FIREBASE_CONFIG = JSON.stringify({projectId: campus.projectId});
  entryPoint = require('@functions/index');
});

beforeEach(() => {
  process.env.TOKEN_SIGNING_SECRET = campus.signingSecret;
});

afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
  await campus.close();
});

const runCallable = (name, caller, data) =>
  entryPoint[name].run({
    data,
    auth: {uid: caller.id, token: {auth_time: 0}},
    rawRequest: {headers: {host: 'other-host.example'}},
  });

test('exports every callable and the pass page', () => {
  expect(Object.keys(entryPoint).sort()).toEqual(
    [...CALLABLE_NAMES, 'passPage'].sort(),
  );
});

test("builds a deployed pass link from the project and not from the request's host", async () => {
  const {student, ticket} = await addTicketHolder(campus);

  const {pass} = await runCallable('createGuestPass', student, {
    ticketId: ticket.id,
  });

  expect(pass.link.split('#')[0]).toBe(
    `https://${region}-${campus.projectId}.cloudfunctions.net/passPage`,
  );
});

test.each(['', 'too short'])(
  'signs nothing with the secret "%s"',
  async secret => {
    const student = await campus.addStudent();
    process.env.TOKEN_SIGNING_SECRET = secret;

    await expect(
      runCallable('issueToken', student, {
        subjectType: 'user',
        subjectId: student.id,
      }),
    ).rejects.toThrow('TOKEN_SIGNING_SECRET must have at least 32 characters');
  },
);

test('deployment installs the SDK versions that the tests run on', () => {
  expect(rootPackage.devDependencies).toMatchObject(
    functionsPackage.dependencies,
  );
  expect(functionsLockfile.packages[''].dependencies).toEqual(
    functionsPackage.dependencies,
  );
});
