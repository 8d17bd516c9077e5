import {setTimeout as sleep} from 'node:timers/promises';

import {REFUSALS} from '@contract';

import {
  addCheckpoint,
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
    const checkpoints = await Promise.all(
      callConcurrently(5, () => addCheckpoint(campus)),
    );

    const outcomes = await countOutcomes(
      callConcurrently(50, index =>
        checkpoints[index % 5].scan(subjectType, subject),
      ),
    );

    expect(outcomes).toEqual({success: 1, [reason]: 49});
    expect(
      await countDocuments(campus.store.scans, 'subjectId', subject.id),
    ).toBe(50);
    for (const {officer} of checkpoints) {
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

test('a revocation against a scan has one winner', async () => {
  const {scan} = await addCheckpoint(campus);
  const largeTicket = await campus.addTicket(
    student,
    await campus.addEvent({maxGuestsPerTicket: 10}),
  );

  for (let delayMs = 0; delayMs < 20; delayMs += 2) {
    const pass = await campus.addPass(student, largeTicket);

    // A scan has one more round trip, so only a delayed revocation overlaps its commit.
    const outcomes = await countOutcomes([
      scan('guest_pass', pass),
      sleep(delayMs).then(() =>
        student.call('revokeGuestPass', {passId: pass.id}),
      ),
    ]);

    expect([
      {success: 1, 'Pass revoked': 1},
      {success: 1, 'Guest already checked in': 1},
    ]).toContainEqual(outcomes);
  }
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
