import {readDocuments} from '@functions/store';

import {createTestCampus, measureDatabaseUsage} from '../support/backend';

let campus;

beforeAll(async () => {
  campus = await createTestCampus();
});

afterAll(() => campus.close());

const readGateName = async reference => {
  const {gate} = await readDocuments(campus.store, {gate: reference});
  return gate?.name;
};

const addGateReference = async name =>
  campus.store.gates.doc((await campus.addGate({name})).id);

test('concurrent reads share one request', async () => {
  const references = [
    await addGateReference('North'),
    await addGateReference('South'),
  ];

  const {requestCount} = await measureDatabaseUsage(() =>
    Promise.all(references.map(readGateName)),
  );

  expect(requestCount).toBe(1);
});

test('each concurrent read gets its own document, also beside missing and duplicate ones', async () => {
  const north = await addGateReference('North');
  const south = await addGateReference('South');
  const missing = campus.store.gates.doc('missing');

  const names = await Promise.all(
    [south, missing, north, south].map(readGateName),
  );

  expect(names).toEqual(['South', undefined, 'North', 'South']);
});

test('a repeated read returns the current document', async () => {
  const reference = await addGateReference('North');
  await readGateName(reference);

  await reference.update({name: 'North Gate'});

  expect(await readGateName(reference)).toBe('North Gate');
});
