import {REFUSALS} from '@contract';

import {addStudentWithPortrait, ARABIC_NAME} from './fixtures';
import {openScanner, scrollToEnd} from './steps';
import type {Flow} from '../runFlow';

export const captureManualEntryStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const student = await addStudentWithPortrait(campus, {fullName: ARABIC_NAME});
  await campus.addTicket(student, await campus.addEvent());
  await campus.addTicket(
    student,
    await campus.addEvent({title: 'Careers Fair'}),
    {isCancelled: true},
  );
  const {phone} = await openScanner(campus, phoneOptions);

  await phone.tap('Manual entry');
  await captureState(phone, 'manual-entry', 'Look up');
  await phone.lookUpPerson('2030');
  await captureState(phone, 'manual-not-found', REFUSALS.personNotFound);
  await phone.lookUpPerson(student.cardCode);
  await captureState(phone, 'manual-review', 'Tickets for today');
  await scrollToEnd(phone);
  await captureState(phone, 'manual-review-end');

  await phone.tap(/^Admit with ticket/);
  await captureState(phone, 'manual-granted', 'Granted');
  await phone.setOnline(false);
  await phone.tap('Log entry');
  await captureState(phone, 'log-failed', /^Entry not logged/);
  await phone.tap('Done');
  await captureState(phone, 'log-failed-banner', 'Log again');
};
