import {CALLABLES, type CallableName, type RequestOf} from '@contract';

import type {Call} from './client';
import {addStaffedGate, addTicketHolder} from './scenarios';
import type {TestCampus} from './testCampus';

export const CALLABLE_NAMES = Object.keys(CALLABLES) as CallableName[];

export const STAFF_CALLABLE_NAMES: CallableName[] = [
  'verifyScan',
  'logEntry',
  'undoScan',
  'getScanStats',
  'listScans',
  'lookUpPerson',
  'admitManually',
];

/** Adds a student, an officer, and what one valid request to each callable needs. */
export const prepareValidCalls = async (campus: TestCampus) => {
  const {student, ticket} = await addTicketHolder(campus);
  const {officer, gate, scanSubject} = await addStaffedGate(campus);
  const pass = await campus.addPass(student, ticket, 'Grandma Rose');
  const courtDay = {
    courtId: (await campus.addCourt()).id,
    date: campus.getDate(2),
  };
  const {booking} = await student.call('bookSlot', {
    ...courtDay,
    startHour: 10,
  });
  const {scanId} = await scanSubject('user', student);
  await officer.call('lookUpPerson', {query: student.cardCode});

  const requests: {[Name in CallableName]: RequestOf<Name>} = {
    getProfile: {},
    issueToken: {subjectType: 'user', subjectId: student.id},
    verifyScan: {
      token: campus.signToken('user', student),
      gateId: gate.id,
      requestId: 'scan',
    },
    logEntry: {scanId},
    undoScan: {scanId},
    getScanStats: {},
    listScans: {filter: 'valid', cursor: null},
    lookUpPerson: {query: student.cardCode},
    admitManually: {
      subjectType: 'ticket',
      subjectId: ticket.id,
      gateId: gate.id,
      requestId: 'admission',
    },
    getTickets: {},
    createGuestPass: {
      ticketId: ticket.id,
      label: 'Grandpa Joe',
      requestId: 'pass',
    },
    revokeGuestPass: {passId: pass.id},
    listCourts: {},
    getSlots: courtDay,
    bookSlot: {...courtDay, startHour: 11, requestId: 'booking'},
    cancelBooking: {bookingId: booking.id},
  };
  const getCaller = (name: CallableName) =>
    STAFF_CALLABLE_NAMES.includes(name) ? officer : student;
  /** Calls as the authorized caller, by default with the valid request. */
  const call: Call = (name, request = requests[name]) =>
    getCaller(name).call(name, request);

  return {student, officer, ticket, pass, requests, getCaller, call};
};
