import {REFUSALS} from '@contract';

import {
  addStaffedGate,
  addTicketHolder,
  createTestCampus,
  expectRefusal,
} from '../support/backend';

let campus;
let student, event, ticket;

beforeAll(async () => {
  campus = await createTestCampus();
});

beforeEach(async () => {
  ({student, event, ticket} = await addTicketHolder(campus));
});

afterAll(() => campus.close());

const createPass = async fields =>
  (await student.call('createGuestPass', {ticketId: ticket.id, ...fields}))
    .pass;

const revokePass = ({id}) => student.call('revokeGuestPass', {passId: id});

const getTicket = async () => (await student.call('getTickets')).tickets[0];

describe('getTickets', () => {
  const addTicketInHours = async (hourCount, overrides) => {
    const otherEvent = await campus.addEvent({
      startsAt: campus.clock.getInstantInHours(hourCount),
      endsAt: campus.clock.getInstantInHours(hourCount + 2),
    });
    return campus.addTicket(student, otherEvent, overrides);
  };

  test('sorts by event start', async () => {
    const laterTicket = await addTicketInHours(48);
    const earlierTicket = await addTicketInHours(-48);

    expect((await student.call('getTickets')).tickets).toMatchObject([
      {id: earlierTicket.id},
      {id: ticket.id},
      {id: laterTicket.id},
    ]);
  });

  test.each([
    ['valid', 48, {}],
    ['expired', -48, {}],
    ['cancelled', 48, {isCancelled: true}],
  ])(
    'reports %s for an event in %i hours with %j',
    async (status, hourCount, overrides) => {
      const {id} = await addTicketInHours(hourCount, overrides);

      expect((await student.call('getTickets')).tickets).toContainEqual(
        expect.objectContaining({id, status}),
      );
    },
  );

  test('lists passes oldest first, with the links that they were created with', async () => {
    const passes = [
      await createPass({label: 'Rose'}),
      await createPass({label: 'Joe'}),
    ];

    expect(await getTicket()).toMatchObject({passes, activePassCount: 2});
  });

  test('returns only the ticket that ticketId names, with its passes', async () => {
    await campus.addTicket(student, await campus.addEvent());
    const pass = await createPass();

    const {tickets} = await student.call('getTickets', {ticketId: ticket.id});

    expect(tickets).toMatchObject([{id: ticket.id, passes: [pass]}]);
  });

  test("returns nothing for the ticketId of another student's ticket", async () => {
    await createPass();
    const otherStudent = await campus.addStudent();

    const reply = await otherStudent.call('getTickets', {ticketId: ticket.id});

    expect(reply).toEqual({tickets: []});
  });
});

describe('createGuestPass', () => {
  test('returns a link with a 128-bit secret in its fragment', async () => {
    const [pageUrl, linkSecret] = (await createPass()).link.split('#');

    expect(pageUrl).toBe(`${campus.functionsUrl}/passPage`);
    expect(linkSecret).toMatch(/^[0-9a-f]{32}$/);
  });

  test.each([
    '<b>Gran</b> & "Pa"',
    '祖'.repeat(40),
    'ج'.repeat(40),
    '👵'.repeat(40),
  ])('stores the label %s as typed', async label => {
    await createPass({label});

    expect((await getTicket()).passes).toMatchObject([{label}]);
  });

  test('treats a blank label as none', async () => {
    expect((await createPass({label: '   '})).label).toBeNull();
  });

  test.each([
    [
      REFUSALS.guestLimitReached,
      () => Promise.all([createPass(), createPass()]),
    ],
    [REFUSALS.guestsNotAllowed, () => event.update({maxGuestsPerTicket: 0})],
    ['Event has ended', () => campus.clock.advanceSeconds(4 * 3600)],
    ['Ticket cancelled', () => ticket.update({isCancelled: true})],
  ])('can refuse with "%s"', async (reason, causeRefusal) => {
    await causeRefusal();

    await expectRefusal(createPass(), 'failed-precondition', reason);
  });

  test('accepts a ticket that the host has used', async () => {
    await (await addStaffedGate(campus)).scanSubject('ticket', ticket);

    expect((await createPass()).status).toBe('unused');
  });

  test('gives a repeated request the first pass, even at the limit', async () => {
    await createPass();
    const request = {label: 'Rose', requestId: 'attempt-1'};
    const pass = await createPass(request);

    expect(await createPass(request)).toEqual(pass);
    expect((await getTicket()).passes).toHaveLength(2);
  });

  test('refuses a requestId that is reused with another label', async () => {
    await createPass({label: 'Rose', requestId: 'attempt-1'});

    await expectRefusal(
      createPass({label: 'Joe', requestId: 'attempt-1'}),
      'already-exists',
      REFUSALS.requestIdReused,
    );
  });
});

describe('revokeGuestPass', () => {
  test('allows exactly one more pass, however often it is called', async () => {
    await createPass();
    const pass = await createPass();

    await revokePass(pass);
    await revokePass(pass);

    expect((await createPass()).status).toBe('unused');
    await expectRefusal(
      createPass(),
      'failed-precondition',
      REFUSALS.guestLimitReached,
    );
  });

  test('refuses a pass that is checked in', async () => {
    const pass = await createPass();
    await (await addStaffedGate(campus)).scanSubject('guest_pass', pass);

    await expectRefusal(
      revokePass(pass),
      'failed-precondition',
      'Guest already checked in',
    );
  });
});
