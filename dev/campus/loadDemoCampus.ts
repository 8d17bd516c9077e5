import {runOnProject, type AdminContext} from '@admin/context';
import {toPersonId} from '@admin/import/documentIds';
import {importDirectory} from '@admin/import/importDirectory';
import {setSuspension} from '@admin/people/access';

import {addDemoActivity} from './addDemoActivity';
import {createDemoFiles} from './createDemoFiles';
import {ALL_PEOPLE} from './data/people';
import {runWithDirectory} from './importFiles';
import {DEMO_LOGINS, DEMO_PASSWORD} from './logins';

const EMULATOR_VARIABLES = [
  'FIRESTORE_EMULATOR_HOST',
  'FIREBASE_AUTH_EMULATOR_HOST',
];

/** Skips an account that has a password, because setting one ends its sessions. */
const setDemoPasswords = async ({auth}: AdminContext) => {
  const {users} = await auth.getUsers(
    ALL_PEOPLE.map(({id}) => ({uid: toPersonId(id)})),
  );
  await Promise.all(
    users
      .filter(user => !user.passwordHash)
      .map(({uid}) => auth.updateUser(uid, {password: DEMO_PASSWORD})),
  );
};

/** Writes the demo university to `context`, dated from `nowMs`. */
export const writeDemoCampus = async (
  context: AdminContext,
  nowMs: number,
): Promise<void> => {
  await runWithDirectory(await createDemoFiles(nowMs), directory =>
    importDirectory(context, directory),
  );
  await setDemoPasswords(context);
  await setSuspension(context, DEMO_LOGINS.suspendedStudent.email, true);
  await addDemoActivity({...context, nowMs});
};

/** Loads the demo university into the emulators. A second call only updates its dates. */
export const loadDemoCampus = async ({
  projectId,
}: {
  projectId: string;
}): Promise<void> => {
  const unsetVariables = EMULATOR_VARIABLES.filter(name => !process.env[name]);
  if (unsetVariables.length > 0) {
    throw new Error(
      `The demo campus loads only into the emulators: set ${unsetVariables.join(' and ')}`,
    );
  }

  await runOnProject(projectId, context =>
    writeDemoCampus(context, Date.now()),
  );
};
