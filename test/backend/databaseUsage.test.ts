import {
  addStaffedGate,
  addTicketHolder,
  CALLABLE_NAMES,
  callConcurrently,
  createTestCampus,
  measureDatabaseUsage,
  prepareValidCalls,
} from '../support/backend';

let campus;

beforeEach(async () => {
  campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
});

afterEach(() => campus.close());

const measureEveryCallable = async ({call}, metric) => {
  const valuesByName = {};
  for (const name of CALLABLE_NAMES) {
    valuesByName[name] = (await measureDatabaseUsage(() => call(name)))[metric];
  }
  return valuesByName;
};

test('every callable takes at most four round trips', async () => {
  const validCalls = await prepareValidCalls(campus);

  expect(await measureEveryCallable(validCalls, 'roundTripCount')).toEqual({
    getProfile: 2,
    issueToken: 1,
    verifyScan: 2,
    logEntry: 2,
    undoScan: 2,
    getScanStats: 2,
    listScans: 2,
    lookUpPerson: 4,
    admitManually: 4,
    getTickets: 3,
    createGuestPass: 3,
    revokeGuestPass: 2,
    listCourts: 2,
    getSlots: 2,
    bookSlot: 2,
    cancelBooking: 2,
  });
});

test.each(['ticket', 'guest_pass'])(
  'a %s scan takes three requests',
  async subjectType => {
    const {student, ticket} = await addTicketHolder(campus);
    const subjects = {
      ticket,
      guest_pass: await campus.addPass(student, ticket),
    };
    const {scanSubject} = await addStaffedGate(campus);

    const usage = await measureDatabaseUsage(() =>
      scanSubject(subjectType, subjects[subjectType]),
    );

    expect(usage).toEqual({
      roundTripCount: 3,
      requestCount: 3,
      readCount: 7,
      writeCount: 3,
    });
  },
);

test('getTickets makes as many requests for 41 tickets as for one', async () => {
  const {student} = await addTicketHolder(campus);
  const countRequests = async () =>
    (await measureDatabaseUsage(() => student.call('getTickets'))).requestCount;
  const countForOneTicket = await countRequests();

  await Promise.all(
    callConcurrently(40, async () =>
      campus.addTicket(student, await campus.addEvent()),
    ),
  );

  expect(await countRequests()).toBe(countForOneTicket);
});

test("getTickets with a ticketId reads none of the student's other tickets", async () => {
  const {student, ticket} = await addTicketHolder(campus);
  const countReads = async () =>
    (
      await measureDatabaseUsage(() =>
        student.call('getTickets', {ticketId: ticket.id}),
      )
    ).readCount;
  await campus.addPass(student, ticket);
  const countForOneTicket = await countReads();

  const otherTicket = await campus.addTicket(student, await campus.addEvent());
  await campus.addPass(student, otherTicket);

  expect(await countReads()).toBe(countForOneTicket);
});

test("no callable reads more documents as other people's data grows", async () => {
  const {database, gates, courts} = campus.store;
  const initialReadCounts = await measureEveryCallable(
    await prepareValidCalls(campus),
    'readCount',
  );

  await Promise.all(callConcurrently(5, () => prepareValidCalls(campus)));
  // Gates and courts are listed whole, and do not grow with the number of people.
  await Promise.all([
    database.recursiveDelete(gates),
    database.recursiveDelete(courts),
  ]);

  expect(
    await measureEveryCallable(await prepareValidCalls(campus), 'readCount'),
  ).toEqual(initialReadCounts);
});
