import {readQuery} from '@functions/store';

import {
  addStaffedGate,
  callConcurrently,
  countOutcomes,
  createTestCampus,
} from '../support/backend';
import {startFunctionsProcess} from '../support/backend/functionsProcess';

const TICKET_COUNT = 60;
const CONCURRENT_SCAN_COUNT = 10;
const REPLY_COUNT_BEFORE_KILL = 15;

let campus;
let officer;
let requests;

/** Keeps scans in flight, and sends SIGKILL once some have been answered. */
const scanUntilKilled = async () => {
  const functionsProcess = await startFunctionsProcess(campus);
  const call = await functionsProcess.createCallAs(officer);
  const queue = [...requests];
  let replyCount = 0;

  await Promise.allSettled(
    callConcurrently(CONCURRENT_SCAN_COUNT, async () => {
      while (queue.length > 0) {
        await call('verifyScan', queue.shift());
        replyCount += 1;
        if (replyCount === REPLY_COUNT_BEFORE_KILL) {
          await functionsProcess.kill();
        }
      }
    }),
  );
  await functionsProcess.kill();
};

/** Reads in one transaction, because a commit sent before the kill can be applied after it. */
const readTicketsAndScans = ({database, tickets, scans}) =>
  database.runTransaction(
    transaction =>
      Promise.all([transaction.get(tickets), transaction.get(scans)]),
    {readOnly: true},
  );

beforeAll(async () => {
  campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
  const staffedGate = await addStaffedGate(campus);
  const student = await campus.addStudent();
  const event = await campus.addEvent();
  officer = staffedGate.officer;
  requests = await Promise.all(
    callConcurrently(TICKET_COUNT, async () => {
      const ticket = await campus.addTicket(student, event);
      return {
        token: campus.signToken('ticket', ticket),
        gateId: staffedGate.gate.id,
        requestId: ticket.id,
      };
    }),
  );
  await scanUntilKilled();
});

afterAll(() => campus.close());

test('no ticket is used without its scan event', async () => {
  const [tickets, scans] = await readTicketsAndScans(campus.store);

  const checkInScanIds = tickets.docs.flatMap(
    ticket => ticket.get('checkIn')?.scanId ?? [],
  );
  expect(checkInScanIds.sort()).toEqual(scans.docs.map(scan => scan.id).sort());
  expect(scans.size).toBeGreaterThanOrEqual(REPLY_COUNT_BEFORE_KILL);
  expect(scans.size).toBeLessThan(TICKET_COUNT);
});

test('repeating every request on another process grants each ticket once', async () => {
  campus.clock.setTime('2027-04-01T10:00:00Z');

  const outcomes = await countOutcomes(
    requests.map(request => officer.call('verifyScan', request)),
  );

  expect(outcomes).toEqual({success: TICKET_COUNT});
  expect(await readQuery(campus.store.scans)).toHaveLength(TICKET_COUNT);
  expect(await officer.call('getScanStats')).toMatchObject({
    total: TICKET_COUNT,
    valid: TICKET_COUNT,
  });
});
