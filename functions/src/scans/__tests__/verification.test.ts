import {findDenial} from '../verification';

const NOW = '2027-04-01T10:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const CHECK_IN = {scanId: 'scan', scannedAt: NOW, gateName: 'Gate 1'};

/** Every time limit is exactly at `NOW`, which is still within it. */
const createValidInput = type => ({
  credential: {expiresAt: NOW_MS / 1000},
  subject: {
    type,
    holder: {isActive: true, isSuspended: false},
    event: {endsAt: NOW, doorsOpenAt: NOW, gateIds: ['gate-1']},
    ticket: {checkIn: null, isCancelled: false},
    pass: {checkIn: null, isRevoked: false},
  },
  gate: {id: 'gate-1', active: true},
  nowMs: NOW_MS,
});

const FAULTS_BY_REASON = {
  'Invalid code': input => (input.credential = null),
  'Code expired – ask to refresh': ({credential}) =>
    (credential.expiresAt -= 1),
  'Card suspended': ({subject}) => (subject.holder.isSuspended = true),
  'Event has ended': ({subject}) =>
    (subject.event.endsAt = '2027-04-01T09:59:59.999Z'),
  'Ticket already used': ({subject}) => (subject.ticket.checkIn = CHECK_IN),
  'Ticket cancelled': ({subject}) => (subject.ticket.isCancelled = true),
  'Guest already checked in': ({subject}) => (subject.pass.checkIn = CHECK_IN),
  'Pass revoked': ({subject}) => (subject.pass.isRevoked = true),
  'Gate not active': ({gate}) => (gate.active = false),
  'Doors not open yet': ({subject}) =>
    (subject.event.doorsOpenAt = '2027-04-01T10:00:00.001Z'),
  'Wrong gate for this event': ({subject}) =>
    (subject.event.gateIds = ['gate-2']),
};

const COMMON_REASONS = [
  'Invalid code',
  'Code expired – ask to refresh',
  'Card suspended',
];

const ORDERED_REASONS_BY_TYPE = {
  user: [...COMMON_REASONS, 'Gate not active'],
  ticket: [
    ...COMMON_REASONS,
    'Event has ended',
    'Ticket already used',
    'Ticket cancelled',
    'Gate not active',
    'Doors not open yet',
    'Wrong gate for this event',
  ],
  guest_pass: [
    ...COMMON_REASONS,
    'Guest already checked in',
    'Pass revoked',
    'Gate not active',
    'Event has ended',
    'Ticket cancelled',
    'Doors not open yet',
    'Wrong gate for this event',
  ],
};

describe.each(Object.entries(ORDERED_REASONS_BY_TYPE))(
  'a %s',
  (type, reasons) => {
    const findDenialWithFaults = (...faultReasons) => {
      const input = createValidInput(type);
      faultReasons.forEach(reason => FAULTS_BY_REASON[reason](input));
      return findDenial(input);
    };
    const pairs = reasons.flatMap((earlier, index) =>
      reasons.slice(index + 1).map(later => [earlier, later]),
    );

    test('is granted at the exact limit of every time check', () => {
      expect(findDenialWithFaults()).toBeNull();
    });

    test.each(reasons)('is denied with "%s"', reason => {
      expect(findDenialWithFaults(reason)).toBe(reason);
    });

    test.each(pairs)('gets "%s" before "%s"', (earlier, later) => {
      expect(findDenialWithFaults(later, earlier)).toBe(earlier);
    });
  },
);

test('a card that the roster deactivated counts as suspended', () => {
  const input = createValidInput('user');
  input.subject.holder.isActive = false;

  expect(findDenial(input)).toBe('Card suspended');
});

test('a manual admission has no token to expire', () => {
  expect(
    findDenial({...createValidInput('user'), credential: {expiresAt: null}}),
  ).toBeNull();
});
