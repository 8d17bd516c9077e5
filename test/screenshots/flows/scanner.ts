import {
  addStudentWithPortrait,
  ARABIC_GUEST_LABEL,
  ARABIC_NAME,
  LONG_EVENT_TITLE,
  LONG_NAME,
} from './fixtures';
import {openScanner, timeOutPendingCalls} from './steps';
import type {Flow} from '../runFlow';

export const captureScannerStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const student = await addStudentWithPortrait(campus, {fullName: LONG_NAME});
  const studentWithoutPhoto = await campus.addStudent({fullName: ARABIC_NAME});
  const event = await campus.addEvent({title: LONG_EVENT_TITLE});
  const ticket = await campus.addTicket(student, event);
  const pass = await campus.addPass(student, ticket, ARABIC_GUEST_LABEL);
  const {phone, officer} = await openScanner(campus, phoneOptions);
  await captureState(phone, 'scanner', 'Point at an ID, ticket or pass');

  await phone.scanCode(campus.signToken('user', student));
  await captureState(phone, 'granted-id', 'Granted');
  await phone.tap('Scan next');
  await phone.scanCode(campus.signToken('user', studentWithoutPhoto));
  await phone.tap('Log entry');
  await captureState(phone, 'granted-no-photo-logged', 'Entry logged');
  await phone.tap('Scan next');

  await phone.scanCode(campus.signToken('guest_pass', pass));
  await captureState(phone, 'granted-guest', 'Granted');
  await phone.tap('Undo');
  await captureState(phone, 'undo-sheet', 'Undo this check-in?');
  await phone.tap('Undo check-in');
  await phone.expectNoText('Undo this check-in?');
  await captureState(phone, 'undone', 'Undone');
  await phone.tap('Scan next');

  await phone.showQrCodeToCamera(campus.signToken('ticket', ticket));
  await captureState(phone, 'granted-ticket', 'Granted');
  await phone.tap('Scan next');
  await captureState(phone, 'scanner-repeat', 'You just scanned this code');
  await phone.tap('Scan it again');
  await captureState(phone, 'denied', 'Ticket already used');
  await phone.clearCamera();
  await phone.tap('Scan next');

  await officer.update({isSuspended: true});
  await phone.scanCode(campus.signToken('user', student));
  await captureState(phone, 'officer-suspended', /^Your own card/);
  await phone.tap('Scan next');

  await phone.hangNetwork();
  await phone.showQrCodeToCamera('not a token');
  await captureState(phone, 'checking', 'Checking…');
  await phone.clearCamera();
  await timeOutPendingCalls(phone);
  await captureState(phone, 'no-connection', 'No connection – cannot verify');
};
