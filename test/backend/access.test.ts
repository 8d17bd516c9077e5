import {REFUSALS} from '@contract';

import {
  CALLABLE_NAMES,
  createTestCampus,
  expectRefusal,
  prepareValidCalls,
  STAFF_CALLABLE_NAMES,
} from '../support/backend';

let campus;
let validCalls;

const resetValidCalls = async () => {
  validCalls = await prepareValidCalls(campus);
};

const updateBothCallers = fields =>
  Promise.all([
    validCalls.student.update(fields),
    validCalls.officer.update(fields),
  ]);

beforeAll(async () => {
  campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
});

afterAll(() => campus.close());

describe('the authorized caller', () => {
  beforeAll(resetValidCalls);

  test.each(CALLABLE_NAMES)('can call %s', name =>
    expect(validCalls.call(name)).resolves.toBeDefined(),
  );
});

describe('a signed-out caller', () => {
  beforeAll(resetValidCalls);

  test.each(CALLABLE_NAMES)('cannot call %s', name =>
    expectRefusal(
      campus.callSignedOut(name, validCalls.requests[name]),
      'unauthenticated',
      REFUSALS.signInRequired,
    ),
  );
});

describe('an account with no profile', () => {
  beforeAll(resetValidCalls);

  test.each(CALLABLE_NAMES)('cannot call %s', async name => {
    const account = await campus.addAccount();

    await expectRefusal(
      account.call(name, validCalls.requests[name]),
      'permission-denied',
      REFUSALS.noProfile,
    );
  });
});

describe('after an administrator signs a person out', () => {
  beforeAll(async () => {
    await resetValidCalls();
    await updateBothCallers({sessionsRevokedAt: new Date().toISOString()});
  });

  test.each(CALLABLE_NAMES)('the old session cannot call %s', name =>
    expectRefusal(
      validCalls.call(name),
      'unauthenticated',
      REFUSALS.sessionRevoked,
    ),
  );

  test('a later sign-in is accepted', async () => {
    const sessionsRevokedAt = new Date(Date.now() - 2000).toISOString();
    const student = await campus.addStudent({sessionsRevokedAt});

    expect((await student.call('getProfile')).user.id).toBe(student.id);
  });
});

describe('the staff role', () => {
  beforeAll(async () => {
    await resetValidCalls();
    await validCalls.officer.update({role: 'student'});
  });

  test.each(STAFF_CALLABLE_NAMES)(
    'cannot be claimed in a request to %s',
    name =>
      expectRefusal(
        validCalls.student.call(name, {
          ...validCalls.requests[name],
          role: 'staff',
        }),
        'permission-denied',
        REFUSALS.staffOnly,
      ),
  );

  test.each(STAFF_CALLABLE_NAMES)(
    'once removed, is gone on the next %s',
    name =>
      expectRefusal(
        validCalls.call(name),
        'permission-denied',
        REFUSALS.staffOnly,
      ),
  );
});

describe.each(['addStudent', 'addStaff'])('another person from %s', builder => {
  let other;

  beforeAll(async () => {
    await resetValidCalls();
    other = await campus[builder]();
  });

  test.each([
    ['createGuestPass', REFUSALS.ticketNotFound],
    ['revokeGuestPass', REFUSALS.passNotFound],
    ['cancelBooking', REFUSALS.bookingNotFound],
  ])("cannot call %s on the owner's document", (name, reason) =>
    expectRefusal(
      other.call(name, validCalls.requests[name]),
      'not-found',
      reason,
    ),
  );

  test.each([
    ['user', 'student'],
    ['ticket', 'ticket'],
    ['guest_pass', 'pass'],
  ])("gets no token for the owner's %s", (subjectType, key) =>
    expectRefusal(
      other.call('issueToken', {subjectType, subjectId: validCalls[key].id}),
      'permission-denied',
      REFUSALS.notYourCode,
    ),
  );

  test("sees none of the owner's tickets or bookings", async () => {
    expect((await other.call('getTickets')).tickets).toEqual([]);
    expect((await other.call('listCourts')).bookings).toEqual([]);
  });
});

describe('another officer', () => {
  beforeAll(resetValidCalls);

  test.each(['logEntry', 'undoScan'])(
    "cannot call %s on an officer's scan",
    async name => {
      const other = await campus.addStaff();

      await expectRefusal(
        other.call(name, validCalls.requests[name]),
        'not-found',
        REFUSALS.scanNotFound,
      );
    },
  );

  test("sees none of an officer's scans", async () => {
    const other = await campus.addStaff();

    expect(await other.call('getScanStats')).toMatchObject({
      total: 0,
      recent: [],
    });
    expect((await other.call('listScans', {filter: 'all'})).scans).toEqual([]);
  });
});

describe('the holder of a suspended card', () => {
  const refusedNames = [
    'verifyScan',
    'logEntry',
    'undoScan',
    'lookUpPerson',
    'admitManually',
    'createGuestPass',
    'bookSlot',
  ];
  const allowedNames = CALLABLE_NAMES.filter(
    name => !refusedNames.includes(name),
  );

  beforeAll(async () => {
    await resetValidCalls();
    await updateBothCallers({isSuspended: true});
  });

  test.each(refusedNames)('cannot call %s', name =>
    expectRefusal(validCalls.call(name), 'permission-denied', 'Card suspended'),
  );

  test.each(allowedNames)('can still call %s', name =>
    expect(validCalls.call(name)).resolves.toBeDefined(),
  );
});
