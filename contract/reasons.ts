import {LIMITS} from './limits';

/** The `reason` of a denied scan, which is a result and not an error. */
export const DENIALS = {
  invalidCode: 'Invalid code',
  codeExpired: 'Code expired – ask to refresh',
  cardSuspended: 'Card suspended',
  eventEnded: 'Event has ended',
  ticketUsed: 'Ticket already used',
  ticketCancelled: 'Ticket cancelled',
  guestCheckedIn: 'Guest already checked in',
  passRevoked: 'Pass revoked',
  gateInactive: 'Gate not active',
  doorsNotOpen: 'Doors not open yet',
  wrongGate: 'Wrong gate for this event',
} as const;

export type DenialReason = (typeof DENIALS)[keyof typeof DENIALS];

/** The message of an `HttpsError`, which the app shows unchanged. */
export const REFUSALS = {
  signInRequired: 'Sign in to continue',
  sessionRevoked: 'You were signed out. Sign in again.',
  noProfile: 'This account has no campus profile. Contact the university.',
  staffOnly: 'Only staff can do this',
  cardSuspended: DENIALS.cardSuspended,
  invalidRequest: 'The request is not valid',
  requestIdReused: 'This request was already sent with other details',
  serverBusy: 'The server is busy, try again',
  notYourCode: 'This code belongs to someone else',

  scanNotFound: 'Scan not found',
  scanNotGranted: 'This scan was not granted',
  scanUndone: 'This scan was undone',
  scanReplayExpired: 'This scan is too old to repeat. Scan the code again.',
  undoExpired: `A check-in can be undone for ${LIMITS.scanUndoSeconds / 60} minutes only`,
  personNotFound: 'No one has this number or card code',
  personAmbiguous:
    'More than one person matches. Try their other number or card code.',
  lookupRequired: 'Look this person up before admitting them',
  manualLimitReached: `You have reached today's limit of ${LIMITS.maxManualActionsPerDay} manual checks`,

  ticketNotFound: 'Ticket not found',
  ticketCancelled: DENIALS.ticketCancelled,
  eventEnded: DENIALS.eventEnded,
  guestsNotAllowed: 'This event has no guest passes',
  guestLimitReached: 'Guest limit reached for this ticket',
  passNotFound: 'Pass not found',
  guestCheckedIn: DENIALS.guestCheckedIn,

  courtNotFound: 'Court not found',
  outsideBookingWindow: `Courts can be booked for today and the next ${LIMITS.bookingWindowDays - 1} days`,
  courtClosed: 'The court is closed at this time',
  slotStarted: 'This slot has already started',
  slotTaken: 'Slot just taken',
  slotAlreadyYours: 'You have already booked this slot',
  bookingLimitReached: `You have reached the limit of ${LIMITS.maxFutureBookings} bookings. Cancel one to book another.`,
  bookingNotFound: 'Booking not found',
} as const;
