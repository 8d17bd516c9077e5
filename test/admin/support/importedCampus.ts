import {toPersonId} from '@admin/import/documentIds';

import {importTables} from './adminProject';
import {createPerson, NOW} from './rows';
import {createTestCampus} from '../../support/backend';
import {generateId} from '../../support/backend/saveDocument';

/** A campus that serves the callables, with one imported, signed-in student. */
export const createImportedCampus = async () => {
  const campus = {...(await createTestCampus({now: NOW})), timeZone: 'UTC'};
  const row = createPerson(generateId(), {studentNumber: '0012345'});
  await importTables(campus, {people: [row]});

  const id = toPersonId(row.id);
  const password = generateId();
  await campus.auth.updateUser(id, {password});
  const student = {
    id,
    row,
    password,
    ...(await campus.signIn(row.email, password)),
  };
  const officer = await campus.addStaff();
  const gate = await campus.addGate();

  return {
    ...campus,
    student,
    scanToken: (token: string) =>
      officer.call('verifyScan', {token, gateId: gate.id}),
  };
};
