import {LIMITS} from '@contract';

import {
  addStaffedGate,
  addTicketHolder,
  createTestCampus,
} from '../support/backend';

let campus;
let officer, gate, scanSubject, scanText;
let student, photo, event, ticket;

beforeAll(async () => {
  campus = await createTestCampus();
});

beforeEach(async () => {
  campus.clock.setTime('2027-04-01T10:00:00Z');
  ({officer, gate, scanSubject, scanText} = await addStaffedGate(campus));
  ({student, photo, event, ticket} = await addTicketHolder(campus));
});

afterAll(() => campus.close());

const issueToken = (subjectType, {id}) =>
  student.call('issueToken', {subjectType, subjectId: id});

const getTicket = async () => (await student.call('getTickets')).tickets[0];

describe('an ID', () => {
  test('is granted with the card and nothing else about the person', async () => {
    const {token} = await issueToken('user', student);

    const verdict = await scanText(token);

    expect(verdict).toMatchObject({
      result: 'granted',
      subjectType: 'user',
      isManual: false,
      previousScan: null,
    });
    expect(verdict.card).toEqual({
      fullName: student.fullName,
      photoUrl: photo.url,
      role: 'student',
      studentNumber: student.studentNumber,
      staffNumber: null,
      program: student.program,
    });
  });

  test('of the scanning officer is granted', async () => {
    expect(await scanSubject('user', officer)).toMatchObject({
      result: 'granted',
      card: {staffNumber: officer.staffNumber},
    });
  });

  test('is denied after 60 seconds', async () => {
    const {token} = await issueToken('user', student);

    campus.clock.advanceSeconds(61);

    expect((await scanText(token)).reason).toBe(
      'Code expired – ask to refresh',
    );
  });

  test('is denied when the card was suspended after the token was issued', async () => {
    const {token} = await issueToken('user', student);

    await student.update({isSuspended: true});

    const verdict = await scanText(token);
    expect(verdict.reason).toBe('Card suspended');
    expect(verdict).not.toHaveProperty('card');
  });

  test('is denied at an unknown gate', async () => {
    const {token} = await issueToken('user', student);

    const verdict = await officer.call('verifyScan', {
      token,
      gateId: 'removed-gate',
    });

    expect(verdict.reason).toBe('Gate not active');
  });

  test('granted 20 seconds ago is granted again, with the previous scan', async () => {
    const {scannedAt} = await (
      await addStaffedGate(campus, 'Gate 2')
    ).scanSubject('user', student);

    campus.clock.advanceSeconds(20);

    expect(await scanSubject('user', student)).toMatchObject({
      result: 'granted',
      previousScan: {scannedAt, gateName: 'Gate 2'},
    });
  });

  test('granted over two minutes ago has no previous scan', async () => {
    await scanSubject('user', student);

    campus.clock.advanceSeconds(121);

    expect((await scanSubject('user', student)).previousScan).toBeNull();
  });
});

describe('"Invalid code"', () => {
  test.each([
    ['an empty code', () => ''],
    ['a URL', () => 'https://example.edu/menu?table=4'],
    ['4 KB of text', () => 'x'.repeat(4096)],
    [
      'the longest accepted text',
      () => '文'.repeat(LIMITS.maxScannedTextLength),
    ],
    ['a token with no signature', token => token.replace(/[^.]+$/, '')],
    [
      'a token moved to another person',
      token => token.replace(student.id, officer.id),
    ],
  ])(
    'is the verdict for %s, which counts as invalid',
    async (_description, getText) => {
      const verdict = await scanText(
        getText(campus.signToken('user', student)),
      );

      expect(verdict).toMatchObject({result: 'denied', reason: 'Invalid code'});
      expect(await officer.call('getScanStats')).toMatchObject({
        total: 1,
        valid: 0,
        invalid: 1,
        recent: [{subjectType: 'unknown', subjectId: null, holderName: null}],
      });
    },
  );

  test.each(['user', 'ticket', 'guest_pass'])(
    'is the verdict for an unknown %s',
    async subjectType => {
      expect((await scanSubject(subjectType, {id: 'unknown'})).reason).toBe(
        'Invalid code',
      );
    },
  );
});

describe('a ticket', () => {
  test("is granted with its event and its owner's card", async () => {
    const {token} = await issueToken('ticket', ticket);

    expect(await scanText(token)).toMatchObject({
      result: 'granted',
      subjectType: 'ticket',
      eventTitle: event.title,
      card: {fullName: student.fullName, photoUrl: photo.url},
    });
  });

  test('becomes used at the time of the scan', async () => {
    const {scannedAt} = await scanSubject('ticket', ticket);

    expect(await getTicket()).toMatchObject({
      status: 'used',
      checkedInAt: scannedAt,
    });
  });

  test('is denied the second time, with the time and gate of its check-in', async () => {
    const {scannedAt} = await scanSubject('ticket', ticket);

    expect(await scanSubject('ticket', ticket)).toMatchObject({
      reason: 'Ticket already used',
      previousScan: {scannedAt, gateName: gate.name},
    });
  });

  test('for an ended event still gets a token, which is denied', async () => {
    campus.clock.advanceSeconds(4 * 3600);
    const {token} = await issueToken('ticket', ticket);

    expect((await scanText(token)).reason).toBe('Event has ended');
  });

  test('stays valid after a denial at an inactive gate', async () => {
    await gate.update({active: false});

    expect((await scanSubject('ticket', ticket)).reason).toBe(
      'Gate not active',
    );
    expect((await getTicket()).status).toBe('valid');
  });
});

describe('a guest pass', () => {
  let pass;

  beforeEach(async () => {
    pass = await campus.addPass(student, ticket, '<b>Gran</b> & "Pa"');
  });

  test("is granted with its label and the host's name, but not the host's photo", async () => {
    const {token} = await issueToken('guest_pass', pass);

    expect(await scanText(token)).toMatchObject({
      result: 'granted',
      subjectType: 'guest_pass',
      guestLabel: '<b>Gran</b> & "Pa"',
      eventTitle: event.title,
      card: {fullName: student.fullName, photoUrl: '', studentNumber: null},
    });
  });

  test("becomes checked in, and leaves the host's ticket valid", async () => {
    const {scannedAt} = await scanSubject('guest_pass', pass);

    expect(await getTicket()).toMatchObject({
      status: 'valid',
      passes: [{status: 'checked_in', checkedInAt: scannedAt}],
    });
  });

  test('is denied the second time, with the time and gate of its check-in', async () => {
    const {scannedAt} = await scanSubject('guest_pass', pass);

    expect(await scanSubject('guest_pass', pass)).toMatchObject({
      reason: 'Guest already checked in',
      previousScan: {scannedAt, gateName: gate.name},
    });
  });

  test('is granted after the host has checked in', async () => {
    await scanSubject('ticket', ticket);

    expect((await scanSubject('guest_pass', pass)).result).toBe('granted');
  });

  test.each([
    ['Pass revoked', () => student.call('revokeGuestPass', {passId: pass.id})],
    ['Card suspended', () => student.update({isSuspended: true})],
    ['Ticket cancelled', () => ticket.update({isCancelled: true})],
    [
      'Wrong gate for this event',
      () => event.update({gateIds: ['great-hall']}),
    ],
  ])('can be denied with "%s"', async (reason, causeDenial) => {
    await causeDenial();

    expect((await scanSubject('guest_pass', pass)).reason).toBe(reason);
  });
});
