import {addStudentWithPortrait, ARABIC_NAME, LONG_NAME} from './fixtures';
import {OFFLINE_STATUS, openSignedInPhone, scrollToEnd} from './steps';
import {enrollStudent} from '../../browser/academics/enrollStudent';
import {FALL_TERM, SPRING_TERM} from '../../browser/academics/transcripts';
import type {Flow} from '../runFlow';

export const captureStudentStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const student = await addStudentWithPortrait(campus, {fullName: LONG_NAME});
  await enrollStudent(campus, student, [FALL_TERM, SPRING_TERM]);
  await campus.addTicket(student, await campus.addEvent());
  await campus.addLink({label: 'Learning system'});
  const phone = await openSignedInPhone(phoneOptions, student);

  await captureState(phone, 'home', 'Graduation Ceremony');
  await phone.tap('Services');
  await captureState(phone, 'services', 'Campus links');
  await phone.tap('Profile');
  await captureState(phone, 'profile', student.email);
  await phone.tap('ID');
  await captureState(phone, 'id', /^New code in/);

  await phone.setOnline(false);
  await phone.fastForward(60_000);
  await captureState(phone, 'id-offline', 'offline – may be refused');
  await student.update({isSuspended: true});
  await phone.setOnline(true);
  await captureState(phone, 'id-suspended', /^Card suspended/, /^New code in/);

  await student.update({fullName: ARABIC_NAME, isSuspended: false});
  await phone.tap('Refresh');
  await captureState(phone, 'id-arabic', ARABIC_NAME);
  await phone.setOnline(false);
  await phone.tap('Home');
  await captureState(phone, 'home-arabic-offline', 'Shortcuts', OFFLINE_STATUS);
  await scrollToEnd(phone);
  await captureState(phone, 'home-end');
  await phone.tap('Profile');
  await captureState(phone, 'profile-arabic-offline', student.email);
  await phone.tap('Sign out');
  await captureState(phone, 'sign-out-sheet', 'Sign out?');
};
