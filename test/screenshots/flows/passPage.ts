import {ARABIC_GUEST_LABEL, LONG_EVENT_TITLE, LONG_NAME} from './fixtures';
import {scrollToEnd} from './steps';
import {addStaffedGate, addTicketHolder} from '../../support/backend';
import {openPage, type TestPage} from '../../support/browser';
import type {Flow} from '../runFlow';

const DEFAULT_FONT_SIZE = 16;

/** Changes the browser's font size setting, which outlasts a reload. */
const setTextScale = async ({page}: TestPage, textScale = 1) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: {standard: DEFAULT_FONT_SIZE * textScale},
  });
};

/** Lets the document load, and leaves its request for the pass unanswered. */
const hangPassRequests = ({page}: TestPage) =>
  page.route('**/passPage', async route => {
    if (route.request().isNavigationRequest()) {
      await route.fallback();
    }
  });

export const capturePassPageStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const {student, event, ticket} = await addTicketHolder(campus, {
    title: LONG_EVENT_TITLE,
    doorsOpenAt: campus.clock.getInstantInHours(-2),
    maxGuestsPerTicket: 3,
  });
  await student.update({fullName: LONG_NAME});
  const pass = await campus.addPass(student, ticket, ARABIC_GUEST_LABEL);
  const usedPass = await campus.addPass(student, ticket);
  const revokedPass = await campus.addPass(student, ticket);
  await (await addStaffedGate(campus)).scanSubject('guest_pass', usedPass);
  await student.call('revokeGuestPass', {passId: revokedPass.id});

  const guest = await openPage('about:blank', phoneOptions);
  await setTextScale(guest, phoneOptions.textScale);
  await guest.page.goto(usedPass.link);
  await captureState(guest, 'pass-checked-in', 'Checked in');
  await guest.page.goto(revokedPass.link);
  await captureState(guest, 'pass-revoked', 'Pass revoked');
  await guest.page.goto(pass.link.slice(0, -1));
  await captureState(guest, 'pass-not-found', 'Pass not found');

  await guest.page.goto(pass.link);
  await captureState(guest, 'pass', /^New code in/);
  await guest.page.context().setOffline(true);
  await guest.fastForward(61_000);
  await captureState(guest, 'pass-offline', 'offline – may be refused');
  await guest.page.context().setOffline(false);

  await ticket.update({isCancelled: true});
  await guest.page.reload();
  await captureState(guest, 'pass-cancelled', 'Ticket cancelled');
  await event.update({endsAt: campus.clock.getInstantInHours(-0.5)});
  await guest.page.reload();
  await captureState(guest, 'pass-ended', 'Event has ended');
  await scrollToEnd(guest);
  await captureState(guest, 'pass-details');

  await hangPassRequests(guest);
  await guest.page.reload();
  await captureState(guest, 'pass-loading', 'Loading your pass…');
};
