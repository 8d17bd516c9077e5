import {
  addPortrait,
  ARABIC_NAME,
  LONG_EVENT_TITLE,
  LONG_NAME,
} from './fixtures';
import {
  OFFLINE_STATUS,
  openSignedInPhone,
  scrollToEnd,
  timeOutPendingCalls,
} from './steps';
import {
  addStaffedGate,
  addTicketHolder,
  type TestCampus,
} from '../../support/backend';
import type {Flow} from '../runFlow';

const addScans = async (campus: TestCampus, {scanSubject, scanText}) => {
  const {student, ticket} = await addTicketHolder(campus, {
    title: LONG_EVENT_TITLE,
  });
  await student.update({fullName: LONG_NAME});
  await scanSubject('ticket', ticket);
  await scanText('not a token');
  await scanSubject('user', await campus.addStudent({fullName: ARABIC_NAME}));
};

export const captureStaffStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const staffedGate = await addStaffedGate(campus);
  const {officer} = staffedGate;
  await Promise.all([
    officer.update({fullName: LONG_NAME}),
    addPortrait(campus, officer),
    campus.addGate({name: 'Dormitory'}),
    campus.addGate({name: 'Gate 2', active: false}),
    campus.addLink({label: 'Self service'}),
  ]);
  const phone = await openSignedInPhone(phoneOptions, officer);
  await captureState(phone, 'staff-home', /^New code in/, 'No scans yet today');
  await phone.tap(/Staff card/);
  await captureState(phone, 'staff-id', 'Staff ID', /^New code in/);
  await phone.tap('Back');
  await phone.tap('Your profile');
  await captureState(phone, 'staff-profile', officer.email);
  await phone.tap('Back');

  await phone.tap(/^Choose a gate/);
  await captureState(phone, 'gate-sheet', 'Where are you scanning?');
  await phone.tap('Gate 2 Not active');
  await phone.expectNoText('Where are you scanning?');
  await scrollToEnd(phone);
  await captureState(phone, 'staff-home-empty', /^This gate is not active/);

  const historyReply = await phone.holdNextReply('listScans');
  await phone.tap('See all scans');
  await historyReply.waitUntilHeld();
  await captureState(phone, 'history-loading');
  await timeOutPendingCalls(phone);
  await captureState(phone, 'history-error', "Couldn't load the history");
  await phone.tap('Try again');
  await captureState(phone, 'history-empty', 'No scans yet today');
  await addScans(campus, staffedGate);
  await phone.tap('Refresh');
  await captureState(phone, 'history', ARABIC_NAME);
  await phone.tap(/^Maximiliana/);
  await captureState(phone, 'scan-sheet', 'Log entry');
  await phone.tap('Close');
  await phone.tap('Back');

  await officer.update({isSuspended: true});
  await phone.tap('Refresh');
  await phone.expectText(/^Your own card is suspended/, ARABIC_NAME);
  await phone.setOnline(false);
  await scrollToEnd(phone);
  await captureState(phone, 'staff-home-suspended-offline', OFFLINE_STATUS);
};
