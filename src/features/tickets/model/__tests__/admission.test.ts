import {buildEvent, buildPass, buildTicket} from './builders';
import {getAdmissionDenial, isCheckInPossible} from '../admission';

const ACTIVE_OWNER = {isCardActive: true};
const SUSPENDED_OWNER = {isCardActive: false};
const EVENT_START_MS = Date.parse(buildEvent().startsAt);
const AFTER_EVENT_MS = Date.parse(buildEvent().endsAt) + 1;

test.each([
  ['Card suspended', SUSPENDED_OWNER, AFTER_EVENT_MS],
  ['Event has ended', ACTIVE_OWNER, AFTER_EVENT_MS],
  ['Ticket cancelled', ACTIVE_OWNER, EVENT_START_MS],
])(
  'reports "%s" when it is the first denial in verification order',
  (expected, owner, nowMs) => {
    const ticket = buildTicket({status: 'cancelled'});

    expect(getAdmissionDenial(ticket, owner, nowMs)).toBe(expected);
  },
);

test.each([
  ['a valid ticket', buildTicket()],
  [
    'a used ticket with an unused pass',
    buildTicket({status: 'used', passes: [buildPass()]}),
  ],
  [
    'an event whose doors have just opened',
    buildTicket({event: buildEvent({doorsOpenAt: '2027-06-01T10:00:00Z'})}),
  ],
])('a check-in is possible for %s', (_description, ticket) => {
  expect(isCheckInPossible(ticket, ACTIVE_OWNER, EVENT_START_MS)).toBe(true);
});

test.each([
  [
    'a used ticket with no unused pass',
    buildTicket({status: 'used', passes: [buildPass({status: 'revoked'})]}),
  ],
  [
    'a cancelled ticket with an unused pass',
    buildTicket({status: 'cancelled', passes: [buildPass()]}),
  ],
  [
    'an event whose doors are closed',
    buildTicket({event: buildEvent({doorsOpenAt: '2027-06-01T10:00:01Z'})}),
  ],
  [
    'an event that has ended',
    buildTicket({event: buildEvent({endsAt: '2027-06-01T09:59:59Z'})}),
  ],
])('no check-in is possible for %s', (_description, ticket) => {
  expect(isCheckInPossible(ticket, ACTIVE_OWNER, EVENT_START_MS)).toBe(false);
});
