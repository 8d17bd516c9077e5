import {REFUSALS} from '@contract';

import {
  addStaffedGate,
  addTicketHolder,
  createTestCampus,
  expectRefusal,
  measureDatabaseUsage,
} from '../support/backend';

let campus;
let officer, scanSubject, scanText;
let student, ticket;
let scanId;

beforeAll(async () => {
  campus = await createTestCampus();
});

beforeEach(async () => {
  campus.clock.setTime('2027-04-01T10:00:00Z');
  ({officer, scanSubject, scanText} = await addStaffedGate(campus));
  ({student, ticket} = await addTicketHolder(campus));
  ({scanId} = await scanSubject('ticket', ticket));
});

afterAll(() => campus.close());

test.each(['logEntry', 'undoScan'])('%s refuses a denied scan', async name => {
  const denial = await scanText('not a token');

  await expectRefusal(
    officer.call(name, {scanId: denial.scanId}),
    'failed-precondition',
    REFUSALS.scanNotGranted,
  );
});

test.each(['logEntry', 'undoScan'])(
  'a second %s writes nothing',
  async name => {
    await officer.call(name, {scanId});

    const usage = await measureDatabaseUsage(() =>
      officer.call(name, {scanId}),
    );

    expect(usage.writeCount).toBe(0);
  },
);

describe('logEntry', () => {
  test('marks the scan as logged', async () => {
    await officer.call('logEntry', {scanId});

    expect((await officer.call('getScanStats')).recent).toMatchObject([
      {id: scanId, logged: true},
    ]);
  });

  test('refuses an undone scan', async () => {
    await officer.call('undoScan', {scanId});

    await expectRefusal(
      officer.call('logEntry', {scanId}),
      'failed-precondition',
      REFUSALS.scanUndone,
    );
  });
});

describe('undoScan', () => {
  test('makes a ticket valid again', async () => {
    await officer.call('undoScan', {scanId});

    expect((await scanSubject('ticket', ticket)).result).toBe('granted');
  });

  test('makes a pass valid again', async () => {
    const pass = await campus.addPass(student, ticket);
    const grant = await scanSubject('guest_pass', pass);

    await officer.call('undoScan', {scanId: grant.scanId});

    expect((await scanSubject('guest_pass', pass)).result).toBe('granted');
  });

  test('keeps the scan on record, marked undone and counted as valid', async () => {
    await officer.call('undoScan', {scanId});

    expect(await officer.call('getScanStats')).toMatchObject({
      valid: 1,
      recent: [{id: scanId, result: 'granted', undoneAt: expect.any(String)}],
    });
  });

  test('is accepted after 14 minutes', async () => {
    campus.clock.advanceSeconds(14 * 60);

    await officer.call('undoScan', {scanId});

    expect((await ticket.read()).checkIn).toBeNull();
  });

  test('is refused after 15 minutes', async () => {
    campus.clock.advanceSeconds(15 * 60 + 1);

    await expectRefusal(
      officer.call('undoScan', {scanId}),
      'failed-precondition',
      REFUSALS.undoExpired,
    );
  });
});
