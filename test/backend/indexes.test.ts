import {Readable} from 'node:stream';
import {isDeepStrictEqual} from 'node:util';

import {listAttendees} from '@admin/exports/attendees';
import {listEntries} from '@admin/exports/entries';
import {deriveDocumentId} from '@functions/store';

import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {
  CALLABLE_NAMES,
  createTestCampus,
  fetchPassView,
  prepareValidCalls,
} from '../support/backend';
import {recordQueryShapes} from '../support/backend/queryShapes';

// The emulator serves any query, so this applies production's index rules.

const hasSingleFieldIndex = (collection, {fieldPath, order}) => {
  const findOverride = path =>
    fieldOverrides.find(
      entry => entry.collectionGroup === collection && entry.fieldPath === path,
    );
  const override = findOverride(fieldPath) ?? findOverride('*');
  return !override || override.indexes.some(index => index.order === order);
};

const hasIndex = ({collection, equalityFields, orderedFields}) => {
  const fields = [
    ...equalityFields.map(fieldPath => ({fieldPath, order: 'ASCENDING'})),
    ...orderedFields,
  ];
  const needsCompositeIndex = orderedFields.length > 0 && fields.length > 1;
  return needsCompositeIndex
    ? indexes.some(
        index =>
          index.collectionGroup === collection &&
          isDeepStrictEqual(index.fields, fields),
      )
    : fields.every(field => hasSingleFieldIndex(collection, field));
};

let campus;

beforeAll(async () => {
  campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
});

afterAll(() => campus.close());

test('every query of the functions has its index', async () => {
  const {call, pass, officer} = await prepareValidCalls(campus);

  const queries = await recordQueryShapes(async () => {
    await fetchPassView(pass.link);
    await officer.call('getProfile');
    await call('getTickets', {ticketId: pass.ticketId});
    for (const name of CALLABLE_NAMES) {
      await call(name);
    }
  });

  expect(queries).toContainEqual({
    collection: 'scans',
    equalityFields: ['staffId', 'date', 'result'],
    orderedFields: [{fieldPath: 'scannedAt', order: 'DESCENDING'}],
  });
  expect(queries.filter(query => !hasIndex(query))).toEqual([]);
});

test("every query of the administrator's exports has its index", async () => {
  const context = {store: campus.store, timeZone: 'UTC'};
  const gate = await campus.addGate();
  await campus.addEvent({id: deriveDocumentId('event', 'graduation')});

  const queries = await recordQueryShapes(async () => {
    await listAttendees(context, 'graduation');
    for (const gateId of [undefined, gate.id]) {
      const filter = {from: '2027-04-01', to: '2027-04-02', gate: gateId};
      await Readable.from((await listEntries(context, filter)).rows).toArray();
    }
  });

  expect(queries.filter(query => query.collection === 'scans')).toHaveLength(2);
  expect(queries.filter(query => !hasIndex(query))).toEqual([]);
});

test('every index and exemption names a collection of the store', () => {
  const collections = [...indexes, ...fieldOverrides].map(
    entry => entry.collectionGroup,
  );

  expect(Object.keys(campus.store)).toEqual(
    expect.arrayContaining(collections),
  );
});
