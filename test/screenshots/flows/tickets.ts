import {ARABIC_GUEST_LABEL, LONG_EVENT_TITLE} from './fixtures';
import {CONNECTION_MESSAGE, openSignedInPhone, scrollToEnd} from './steps';
import {
  addStaffedGate,
  addTicketHolder,
  type TestCampus,
} from '../../support/backend';
import type {Flow} from '../runFlow';

/** Adds a ticket with a pass in each state, and a ticket to an ended event. */
const addTickets = async (campus: TestCampus) => {
  const {student, ticket} = await addTicketHolder(campus, {
    title: LONG_EVENT_TITLE,
    doorsOpenAt: campus.clock.getInstantInHours(-2),
    maxGuestsPerTicket: 3,
  });
  const {scanSubject} = await addStaffedGate(campus);
  await scanSubject(
    'guest_pass',
    await campus.addPass(student, ticket, 'Uncle Chidi'),
  );
  const revokedPass = await campus.addPass(student, ticket);
  await student.call('revokeGuestPass', {passId: revokedPass.id});
  await campus.addPass(student, ticket, ARABIC_GUEST_LABEL);

  const endedEvent = await campus.addEvent({
    title: 'Spring Concert',
    startsAt: campus.clock.getInstantInHours(-50),
    endsAt: campus.clock.getInstantInHours(-48),
  });
  await campus.addTicket(student, endedEvent);
  return {student, checkInTicket: () => scanSubject('ticket', ticket)};
};

export const captureTicketsStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const {student, checkInTicket} = await addTickets(campus);
  const phone = await openSignedInPhone(
    phoneOptions,
    student,
    'lanyard://tickets/unknown',
  );
  await captureState(phone, 'ticket-not-found', 'Ticket not found');
  await phone.tap('See your tickets');
  await captureState(phone, 'tickets', 'Upcoming', 'Past');
  await phone.tap(/Spring Concert/);
  await captureState(
    phone,
    'ticket-expired',
    'Event has ended',
    /^New code in/,
  );
  await phone.tap('Back');

  await phone.tap(/Commencement/);
  await captureState(phone, 'ticket', 'Uncle Chidi', /^New code in/);
  await checkInTicket();
  await phone.tap('Refresh');
  await captureState(phone, 'ticket-used', 'Used');
  await scrollToEnd(phone);
  await captureState(phone, 'ticket-guests');
  await phone.tap(/^Show code for/);
  await captureState(phone, 'guest-code', 'Admit one guest', /^New code in/);
  await phone.tap('Back');

  await phone.tap(/^Revoke the pass for/);
  await captureState(phone, 'revoke-sheet', 'Revoke this pass?');
  await phone.tap('Keep pass');
  await phone.tap('Share pass');
  await captureState(phone, 'share-sheet', 'Create and share');
  await phone.setOnline(false);
  await phone.tap('Create and share');
  await captureState(phone, 'share-sheet-error', CONNECTION_MESSAGE);
  await phone.tap('Close');
  await phone.expectNoText('Create and share');
  await scrollToEnd(phone);
  await captureState(phone, 'ticket-guests-offline', /^No connection/);
};
