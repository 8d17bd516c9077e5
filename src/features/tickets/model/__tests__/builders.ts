import type {CampusEvent, GuestPass, Ticket} from '@contract';

export const buildEvent = (overrides?: Partial<CampusEvent>): CampusEvent => ({
  id: 'event',
  title: 'Graduation Ceremony',
  venue: 'Great Hall',
  startsAt: '2027-06-01T10:00:00.000Z',
  endsAt: '2027-06-01T13:00:00.000Z',
  doorsOpenAt: null,
  maxGuestsPerTicket: 2,
  ...overrides,
});

export const buildPass = (overrides?: Partial<GuestPass>): GuestPass => ({
  id: 'pass',
  ticketId: 'ticket',
  label: null,
  status: 'unused',
  createdAt: '2027-05-01T10:00:00.000Z',
  checkedInAt: null,
  link: 'https://example.edu/passPage#secret',
  ...overrides,
});

export const buildTicket = (overrides?: Partial<Ticket>): Ticket => ({
  id: 'ticket',
  eventId: 'event',
  ownerId: 'student',
  status: 'valid',
  checkedInAt: null,
  event: buildEvent(),
  activePassCount: 0,
  passes: [],
  ...overrides,
});
