import fc from 'fast-check';

import {buildEvent, buildTicket} from './builders';
import {groupTickets} from '../ticketGroups';

const EVENT_END_MS = Date.parse(buildEvent().endsAt);

const buildTimedTicket = (startMs: number, durationMs = 1) =>
  buildTicket({
    id: `starts-${startMs}`,
    event: buildEvent({
      startsAt: new Date(startMs).toISOString(),
      endsAt: new Date(startMs + durationMs).toISOString(),
    }),
  });

const listIds = (tickets: {id: string}[]) => tickets.map(ticket => ticket.id);

test('keeps a ticket upcoming and valid at the instant its event ends', () => {
  expect(groupTickets([buildTicket()], EVENT_END_MS)).toMatchObject({
    upcoming: [{status: 'valid'}],
    past: [],
  });
});

test.each([
  ['valid', 'expired'],
  ['used', 'used'],
  ['cancelled', 'cancelled'],
] as const)(
  'after its event, a %s ticket is past and %s',
  (status, expectedStatus) => {
    expect(
      groupTickets([buildTicket({status})], EVENT_END_MS + 1),
    ).toMatchObject({upcoming: [], past: [{status: expectedStatus}]});
  },
);

test('sorts upcoming tickets soonest first and past tickets latest first', () => {
  const tickets = [400, 100, 300, 200].map(startMs =>
    buildTimedTicket(startMs),
  );

  const {upcoming, past} = groupTickets(tickets, 250);

  expect(listIds(upcoming)).toEqual(['starts-300', 'starts-400']);
  expect(listIds(past)).toEqual(['starts-200', 'starts-100']);
});

test('puts every ticket in exactly one group', () => {
  const timeMs = fc.nat(20);

  fc.assert(
    fc.property(
      fc.array(fc.tuple(timeMs, timeMs)),
      timeMs,
      (periods, nowMs) => {
        const tickets = periods.map(period => buildTimedTicket(...period));
        const {upcoming, past} = groupTickets(tickets, nowMs);

        expect(listIds([...upcoming, ...past]).sort()).toEqual(
          listIds(tickets).sort(),
        );
      },
    ),
    {seed: 1},
  );
});
