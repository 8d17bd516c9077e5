import {WriteBatch} from 'firebase-admin/firestore';

import {REFUSALS} from '@contract';

import {
  addStaffedGate,
  addTicketHolder,
  callConcurrently,
  countOutcomes,
  createTestCampus,
} from '../support/backend';

let campus;
let student, ticket;

beforeAll(async () => {
  campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
});

beforeEach(async () => {
  ({student, ticket} = await addTicketHolder(campus));
});

afterAll(() => campus.close());

const countDocuments = async (collection, field, value) =>
  (await collection.where(field, '==', value).get()).size;

test.each([
  ['ticket', 'Ticket already used', () => ticket],
  [
    'guest_pass',
    'Guest already checked in',
    () => campus.addPass(student, ticket),
  ],
])(
  '50 scans of one %s give one grant and 50 scan events',
  async (subjectType, reason, getSubject) => {
    const subject = await getSubject();
    const staffedGates = await Promise.all(
      callConcurrently(5, () => addStaffedGate(campus)),
    );

    const outcomes = await countOutcomes(
      callConcurrently(50, index =>
        staffedGates[index % 5].scanSubject(subjectType, subject),
      ),
    );

    expect(outcomes).toEqual({success: 1, [reason]: 49});
    expect(
      await countDocuments(campus.store.scans, 'subjectId', subject.id),
    ).toBe(50);
    for (const {officer} of staffedGates) {
      expect((await officer.call('getScanStats')).total).toBe(10);
    }
  },
);

test('20 shares with a limit of two give two passes', async () => {
  const outcomes = await countOutcomes(
    callConcurrently(20, () => campus.addPass(student, ticket)),
  );

  expect(outcomes).toEqual({success: 2, [REFUSALS.guestLimitReached]: 18});
  expect(
    await countDocuments(campus.store.guestPasses, 'ticketId', ticket.id),
  ).toBe(2);
});

test('50 students confirming one slot give one booking', async () => {
  const court = await campus.addCourt();
  const students = await Promise.all(
    callConcurrently(50, () => campus.addStudent()),
  );
  await Promise.all(students.map(({getIdToken}) => getIdToken()));
  const request = {courtId: court.id, date: campus.getDate(1), startHour: 18};

  const outcomes = await countOutcomes(
    students.map(({call}) => call('bookSlot', request)),
  );

  expect(outcomes).toEqual({success: 1, 'Slot just taken': 49});
  expect(await countDocuments(campus.store.bookings, 'courtId', court.id)).toBe(
    1,
  );
});

test('one student confirming 10 slots gets two bookings', async () => {
  const court = await campus.addCourt();

  const outcomes = await countOutcomes(
    callConcurrently(10, index =>
      student.call('bookSlot', {
        courtId: court.id,
        date: campus.getDate(1),
        startHour: 8 + index,
      }),
    ),
  );

  expect(outcomes).toEqual({success: 2, [REFUSALS.bookingLimitReached]: 8});
  expect(
    await countDocuments(campus.store.bookings, 'userId', student.id),
  ).toBe(2);
});

describe('when other calls run between a read and its commit', () => {
  let officer, scanSubject;

  beforeEach(async () => {
    ({officer, scanSubject} = await addStaffedGate(campus));
  });

  afterEach(() => jest.restoreAllMocks());

  const runBeforeNextCommit = operation =>
    jest
      .spyOn(WriteBatch.prototype, 'commit')
      .mockImplementationOnce(async function () {
        await operation();
        return this.commit();
      });

  test('a scan loses to a revocation', async () => {
    const pass = await campus.addPass(student, ticket);
    runBeforeNextCommit(() =>
      student.call('revokeGuestPass', {passId: pass.id}),
    );

    expect((await scanSubject('guest_pass', pass)).reason).toBe('Pass revoked');
  });

  test('a revocation loses to a scan', async () => {
    const pass = await campus.addPass(student, ticket);
    runBeforeNextCommit(() => scanSubject('guest_pass', pass));

    await expect(
      student.call('revokeGuestPass', {passId: pass.id}),
    ).rejects.toThrow('Guest already checked in');
  });

  test('logging loses to an undo', async () => {
    const {scanId} = await scanSubject('ticket', ticket);
    runBeforeNextCommit(() => officer.call('undoScan', {scanId}));

    await expect(officer.call('logEntry', {scanId})).rejects.toThrow(
      REFUSALS.scanUndone,
    );
  });

  test('a duplicate undo keeps a later check-in', async () => {
    const {scanId} = await scanSubject('ticket', ticket);
    runBeforeNextCommit(async () => {
      await officer.call('undoScan', {scanId});
      await scanSubject('ticket', ticket);
    });

    await officer.call('undoScan', {scanId});

    expect((await scanSubject('ticket', ticket)).reason).toBe(
      'Ticket already used',
    );
  });

  test('a duplicate cancellation keeps a later booking', async () => {
    const nextHolder = await campus.addStudent();
    const court = await campus.addCourt();
    const slot = {courtId: court.id, date: campus.getDate(1), startHour: 18};
    const bookingId = (await student.call('bookSlot', slot)).booking.id;
    runBeforeNextCommit(async () => {
      await student.call('cancelBooking', {bookingId});
      await nextHolder.call('bookSlot', slot);
    });

    await student.call('cancelBooking', {bookingId});

    await expect(student.call('bookSlot', slot)).rejects.toThrow(
      'Slot just taken',
    );
  });
});
