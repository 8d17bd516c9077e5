import {REFUSALS} from '@contract';

import {
  addStaffedGate,
  addTicketHolder,
  callConcurrently,
  createTestCampus,
  expectRefusal,
} from '../support/backend';

const REQUEST_ID = 'attempt-1';

let campus;
let officer, scanSubject, scanText;
let student, ticket;

beforeAll(async () => {
  campus = await createTestCampus();
});

beforeEach(async () => {
  campus.clock.setTime('2027-04-01T10:00:00Z');
  ({officer, scanSubject, scanText} = await addStaffedGate(campus));
  ({student, ticket} = await addTicketHolder(campus));
});

afterAll(() => campus.close());

const scanTicket = () => scanSubject('ticket', ticket, REQUEST_ID);

const expectCounts = async counts =>
  expect(await officer.call('getScanStats')).toMatchObject(counts);

test('gets the first answer after the token has expired', async () => {
  const token = campus.signToken('ticket', ticket);
  const firstVerdict = await scanText(token, REQUEST_ID);

  campus.clock.advanceSeconds(90);

  expect(await scanText(token, REQUEST_ID)).toEqual(firstVerdict);
  await expectCounts({total: 1, valid: 1});
});

test('gets the first answer with a rotated token', async () => {
  const firstVerdict = await scanTicket();

  campus.clock.advanceSeconds(30);

  expect(await scanTicket()).toEqual(firstVerdict);
  await expectCounts({total: 1, valid: 1});
});

test('has one effect when the repeats arrive at once', async () => {
  const verdicts = await Promise.all(callConcurrently(10, scanTicket));

  expect(verdicts).toEqual(Array(10).fill(verdicts[0]));
  await expectCounts({total: 1, valid: 1});
});

test('does not report an ID scan as its own previous scan', async () => {
  await scanSubject('user', student, REQUEST_ID);

  expect(
    (await scanSubject('user', student, REQUEST_ID)).previousScan,
  ).toBeNull();
});

test('counts a repeated denial once', async () => {
  const firstVerdict = await scanText('not a token', REQUEST_ID);

  expect(await scanText('not a token', REQUEST_ID)).toEqual(firstVerdict);
  await expectCounts({total: 1, invalid: 1});
});

test("treats another officer's equal requestId as a new scan", async () => {
  await scanTicket();
  const other = await addStaffedGate(campus);

  expect((await other.scanSubject('ticket', ticket, REQUEST_ID)).reason).toBe(
    'Ticket already used',
  );
});

describe('when the first attempt arrived after its token expired', () => {
  let expiredToken;
  let denial;

  beforeEach(async () => {
    expiredToken = campus.signToken('ticket', ticket);
    campus.clock.advanceSeconds(61);
    denial = await scanText(expiredToken, REQUEST_ID);
  });

  test('the same token gets the same denial', async () => {
    expect(await scanText(expiredToken, REQUEST_ID)).toEqual(denial);
    await expectCounts({total: 1, invalid: 1});
  });

  test('a refreshed token is granted', async () => {
    expect((await scanTicket()).result).toBe('granted');
    await expectCounts({valid: 1, invalid: 1});
  });

  test('that grant is repeated after the refreshed token expires too', async () => {
    const refreshedToken = campus.signToken('ticket', ticket);
    const grant = await scanText(refreshedToken, REQUEST_ID);

    campus.clock.advanceSeconds(61);

    expect(await scanText(refreshedToken, REQUEST_ID)).toEqual(grant);
    await expectCounts({valid: 1, invalid: 1});
  });
});

describe('after a grant', () => {
  let grant;

  beforeEach(async () => {
    grant = await scanTicket();
  });

  test.each([
    ['another subject', () => scanSubject('user', student, REQUEST_ID)],
    [
      'a forged signature',
      () => scanText(`${campus.signToken('ticket', ticket)}x`, REQUEST_ID),
    ],
    [
      'another gate',
      () =>
        officer.call('verifyScan', {
          token: campus.signToken('ticket', ticket),
          gateId: 'other-gate',
          requestId: REQUEST_ID,
        }),
    ],
  ])('the requestId is refused with %s', (_description, repeatScan) =>
    expectRefusal(repeatScan(), 'already-exists', REFUSALS.requestIdReused),
  );

  test('a repeat does not grant after an undo', async () => {
    await officer.call('undoScan', {scanId: grant.scanId});

    await expectRefusal(
      scanTicket(),
      'failed-precondition',
      REFUSALS.scanUndone,
    );
  });

  test('a repeat does not grant after a suspension', async () => {
    await student.update({isSuspended: true});

    expect(await scanTicket()).toMatchObject({
      result: 'denied',
      reason: 'Card suspended',
    });
  });

  test('a repeat does not grant after five minutes', async () => {
    campus.clock.advanceSeconds(301);

    await expectRefusal(
      scanTicket(),
      'failed-precondition',
      REFUSALS.scanReplayExpired,
    );
  });
});
