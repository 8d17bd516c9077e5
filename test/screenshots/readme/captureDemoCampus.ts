import {toPersonId, toTicketId} from '@admin/import/documentIds';

import {EVENT_IDS} from '../../../dev/campus/data/events';
import {PEOPLE} from '../../../dev/campus/data/people';
import {writeDemoCampus} from '../../../dev/campus/loadDemoCampus';
import {DEMO_PASSWORD} from '../../../dev/campus/logins';
import {openOfficerPhone} from '../../browser/gate/officerPhone';
import {openPage} from '../../support/browser';
import {openSignedInPhone} from '../flows/steps';
import type {Flow} from '../runFlow';
import {setColorScheme} from '../setColorScheme';

/** A browser's viewport starts below the status bar. */
const STATUS_BAR_HEIGHT = 47;
const STUDENT_LOGIN = {email: PEOPLE.student.email, password: DEMO_PASSWORD};
const OFFICER_LOGIN = {email: PEOPLE.officer.email, password: DEMO_PASSWORD};

const captureStudentStates: Flow = async ({phoneOptions, captureState}) => {
  const phone = await openSignedInPhone(phoneOptions, STUDENT_LOGIN);
  await captureState(phone, 'home', 'Founders’ Festival');
  await phone.tap(/Founders’ Festival/);
  await captureState(phone, 'ticket', 'Guest passes', /^New code in/);
  await phone.openDeepLink('lanyard://id');
  await captureState(phone, 'id', 'Student ID', /^New code in/);
  await phone.openDeepLink('lanyard://schedule');
  await captureState(phone, 'schedule', 'PHIL 260');
  await phone.openDeepLink('lanyard://courts');
  await phone.tap(/, Tennis$/);
  await phone.tap('Saturday 3 April');
  await captureState(phone, 'courts', 'mine');
};

const captureOfficerStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const endedTicketId = toTicketId({
    eventId: EVENT_IDS.ended,
    ownerId: PEOPLE.student.id,
  });
  const phone = await openOfficerPhone(campus, phoneOptions);
  await phone.signIn(OFFICER_LOGIN);
  await phone.tap('Scan');
  await phone.tap('Gate 1');
  await phone.expectNoText('Where are you scanning?');

  await phone.scanCode(
    campus.signToken('user', {id: toPersonId(PEOPLE.student.id)}),
  );
  await captureState(phone, 'granted', 'Granted');
  await phone.tap('Scan next');
  await phone.scanCode(campus.signToken('ticket', {id: endedTicketId}));
  await captureState(phone, 'denied', 'Event has ended');
  await phone.tap('Scan next');
  await phone.tap('Back');
  await captureState(phone, 'staff-home', /^New code in/, /Event has ended/);

  await setColorScheme(phone.page, 'dark');
  await phone.tap('See all scans');
  await captureState(phone, 'history-dark', 'Scan history', /Event has ended/);
};

const captureGuestStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const host = await campus.signIn(STUDENT_LOGIN.email, STUDENT_LOGIN.password);
  const {tickets} = await host.call('getTickets', {});
  const {link} = tickets
    .flatMap(({passes}) => passes)
    .find(({label}) => label === 'Grandma Ada');
  const {width, height} = phoneOptions.viewport;
  const guest = await openPage(link, {
    ...phoneOptions,
    viewport: {width, height: height - STATUS_BAR_HEIGHT},
  });
  await captureState(guest, 'pass', /^New code in/);
};

export const captureDemoCampus: Flow = async context => {
  const {store, auth, clock} = context.campus;
  await writeDemoCampus({store, auth, timeZone: 'UTC'}, clock.getNowMs());
  await captureStudentStates(context);
  await captureOfficerStates(context);
  await captureGuestStates(context);
};
