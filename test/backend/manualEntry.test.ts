import {LIMITS, REFUSALS} from '@contract';
import {deriveOfficerDayId} from '@functions/store';

import {
  addStaffedGate,
  addTicketHolder,
  callConcurrently,
  countOutcomes,
  createTestCampus,
  expectRefusal,
} from '../support/backend';

const DAILY_LIMIT = LIMITS.maxManualActionsPerDay;

let campus;
let officer, gate;
let student, photo, ticket;

beforeAll(async () => {
  campus = await createTestCampus({timeZone: 'America/New_York'});
});

beforeEach(async () => {
  campus.clock.setTime('2027-04-01T10:00:00-04:00');
  ({officer, gate} = await addStaffedGate(campus));
  ({student, photo, ticket} = await addTicketHolder(campus));
});

afterAll(() => campus.close());

const lookUpPerson = (query = student.studentNumber) =>
  officer.call('lookUpPerson', {query});

const admitManually = (subjectType, {id}, requestId) =>
  officer.call('admitManually', {
    subjectType,
    subjectId: id,
    gateId: gate.id,
    requestId,
  });

const setTodaysCounts = counts =>
  campus.store.manualChecks
    .doc(deriveOfficerDayId(officer.id, campus.getDate()))
    .update(counts);

describe('lookUpPerson', () => {
  test('finds the card and photo by student number', async () => {
    expect(await lookUpPerson()).toMatchObject({
      personId: student.id,
      card: {fullName: student.fullName, photoUrl: photo.url},
      isCardActive: true,
      remainingLookupCount: DAILY_LIMIT - 1,
    });
  });

  test('ignores the case and padding of a card code', async () => {
    const {personId} = await lookUpPerson(
      ` ${student.cardCode.toLowerCase()} `,
    );

    expect(personId).toBe(student.id);
  });

  test('reveals no email, card code or pass link', async () => {
    const pass = await campus.addPass(student, ticket);

    const reply = JSON.stringify(await lookUpPerson());

    expect(reply).not.toContain(student.email);
    expect(reply).not.toContain(student.cardCode);
    expect(reply).not.toContain(pass.id);
  });

  test('does not match part of a number', () =>
    expectRefusal(
      lookUpPerson(student.studentNumber.slice(0, -1)),
      'not-found',
      REFUSALS.personNotFound,
    ));

  test('refuses a number that two people share', async () => {
    await campus.addStaff({staffNumber: student.studentNumber});

    await expectRefusal(
      lookUpPerson(),
      'failed-precondition',
      REFUSALS.personAmbiguous,
    );
  });

  test('lists only the tickets of the campus day', async () => {
    const addTicketAt = async (startsAt, endsAt) =>
      campus.addTicket(student, await campus.addEvent({startsAt, endsAt}));
    await addTicketAt('2027-04-01T01:00:00.000Z', '2027-04-01T03:00:00.000Z');
    const tonight = await addTicketAt(
      '2027-04-02T02:00:00.000Z',
      '2027-04-02T06:00:00.000Z',
    );
    await addTicketAt('2027-04-02T14:00:00.000Z', '2027-04-02T16:00:00.000Z');

    const {tickets} = await lookUpPerson();

    expect(tickets.map(({id}) => id)).toEqual([ticket.id, tonight.id]);
  });

  test('counts a miss against the daily limit', async () => {
    await expectRefusal(
      lookUpPerson('0'),
      'not-found',
      REFUSALS.personNotFound,
    );

    expect((await lookUpPerson()).remainingLookupCount).toBe(DAILY_LIMIT - 2);
  });

  test('holds the daily limit under concurrent calls', async () => {
    await lookUpPerson();
    await setTodaysCounts({lookupCount: DAILY_LIMIT - 2});

    expect(
      await countOutcomes(callConcurrently(10, () => lookUpPerson())),
    ).toEqual({success: 2, [REFUSALS.manualLimitReached]: 8});
  });

  test('resets the limit on the next campus day', async () => {
    await lookUpPerson();
    await setTodaysCounts({lookupCount: DAILY_LIMIT});

    campus.clock.setTime('2027-04-02T00:00:00-04:00');

    expect((await lookUpPerson()).remainingLookupCount).toBe(DAILY_LIMIT - 1);
  });
});

describe('admitManually', () => {
  beforeEach(() => lookUpPerson());

  test('grants an ID and records the scan as manual', async () => {
    const verdict = await admitManually('user', student);

    expect(verdict).toMatchObject({result: 'granted', isManual: true});
    expect(await officer.call('getScanStats')).toMatchObject({
      valid: 1,
      recent: [{id: verdict.scanId, isManual: true}],
    });
  });

  test('marks a ticket as used', async () => {
    await admitManually('ticket', ticket);

    expect((await admitManually('ticket', ticket)).reason).toBe(
      'Ticket already used',
    );
  });

  test('denies a suspended card', async () => {
    await student.update({isSuspended: true});

    expect((await admitManually('user', student)).reason).toBe(
      'Card suspended',
    );
  });

  test('gives a repeated request the first answer', async () => {
    const firstVerdict = await admitManually('ticket', ticket, 'attempt-1');

    expect(await admitManually('ticket', ticket, 'attempt-1')).toEqual(
      firstVerdict,
    );
  });

  test('refuses a person who was not looked up, and an unknown id, alike', async () => {
    const other = await addTicketHolder(campus);

    const outcomes = await countOutcomes([
      admitManually('user', other.student),
      admitManually('ticket', other.ticket),
      admitManually('user', {id: 'unknown'}),
    ]);

    expect(outcomes).toEqual({[REFUSALS.lookupRequired]: 3});
    expect((await officer.call('getScanStats')).recent).toEqual([]);
  });

  test('holds the daily limit under concurrent calls', async () => {
    await setTodaysCounts({admissionCount: DAILY_LIMIT - 2});

    expect(
      await countOutcomes(
        callConcurrently(10, () => admitManually('user', student)),
      ),
    ).toEqual({success: 2, [REFUSALS.manualLimitReached]: 8});
  });
});
