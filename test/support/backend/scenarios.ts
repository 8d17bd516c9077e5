import type {SubjectType} from '@contract';
import type {EventDocument} from '@functions/store';

import type {TestCampus} from './testCampus';

/** Adds an officer and a gate. `scanSubject` verifies a fresh token there. */
export const addStaffedGate = async (
  campus: TestCampus,
  gateName = 'Gate 1',
) => {
  const officer = await campus.addStaff();
  const gate = await campus.addGate({name: gateName});
  const scanText = (token: string, requestId?: string) =>
    officer.call('verifyScan', {token, gateId: gate.id, requestId});
  const scanSubject = (
    subjectType: SubjectType,
    subject: {id: string},
    requestId?: string,
  ) => scanText(campus.signToken(subjectType, subject), requestId);
  return {officer, gate, scanSubject, scanText};
};

/** Adds a student with a photo and a ticket to an event that is in progress. */
export const addTicketHolder = async (
  campus: TestCampus,
  eventOverrides?: Partial<EventDocument>,
) => {
  const student = await campus.addStudent();
  const photo = await campus.addPhoto(student);
  const event = await campus.addEvent(eventOverrides);
  const ticket = await campus.addTicket(student, event);
  return {student, photo, event, ticket};
};
