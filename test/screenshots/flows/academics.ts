import {OFFLINE_STATUS, openSignedInPhone, scrollToEnd} from './steps';
import {enrollStudent} from '../../browser/academics/enrollStudent';
import {LARGE_TRANSCRIPT_TERMS} from '../../browser/academics/transcripts';
import type {Flow} from '../runFlow';

export const captureAcademicsStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const student = await campus.addStudent();
  await enrollStudent(campus, student, LARGE_TRANSCRIPT_TERMS);
  const phone = await openSignedInPhone(phoneOptions, student);
  await captureState(phone, 'home-in-class', 'No upcoming tickets');

  await phone.openDeepLink('lanyard://academic');
  await captureState(phone, 'academic', 'Credits this semester');
  await scrollToEnd(phone);
  await captureState(phone, 'academic-end');

  await phone.openDeepLink('lanyard://schedule');
  await captureState(phone, 'schedule-week', '29 Mar – 4 Apr', 'MATH 200');
  await phone.tap(/^MATH 200/);
  await captureState(phone, 'class-sheet', 'Thursday 1 April');
  await phone.tap('Close');
  await phone.tap('Day');
  await captureState(phone, 'schedule-day', /^Now · /);
  await scrollToEnd(phone);
  await captureState(phone, 'schedule-day-end');
  await phone.tap('Sunday 4 April');
  await captureState(phone, 'schedule-day-empty', 'No classes on Sunday.');

  await phone.openDeepLink('lanyard://records');
  await captureState(phone, 'records', 'GPA by term');
  await phone.setOnline(false);
  await scrollToEnd(phone);
  await captureState(phone, 'records-end-offline', OFFLINE_STATUS);
};
