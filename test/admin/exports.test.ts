import {PassThrough} from 'node:stream';
import {text} from 'node:stream/consumers';

import {parse} from 'csv-parse/sync';

import {listAttendees} from '@admin/exports/attendees';
import {listEntries} from '@admin/exports/entries';
import {writeCsv} from '@admin/exports/writeCsv';
import {toEventId} from '@admin/import/documentIds';

import {createTestCampus} from '../support/backend';

const timeZone = 'America/New_York';

let campus;
let officer;

beforeAll(async () => {
  campus = {...(await createTestCampus({timeZone})), timeZone};
  officer = await campus.addStaff({fullName: 'Rosa Delgado'});
  await campus.addGate({id: 'dorm', name: 'Dormitory'});
  await campus.addGate({id: 'gate-1', name: 'Gate 1'});
});

afterAll(() => campus.close());

const scanAt = (instant, subjectType, subject, gateId) => {
  campus.clock.setTime(instant);
  return officer.call('verifyScan', {
    token: campus.signToken(subjectType, subject),
    gateId,
  });
};

const exportRows = async table => {
  const output = new PassThrough();
  const [csv] = await Promise.all([text(output), writeCsv(table, output)]);
  return parse(csv, {columns: true});
};

describe('entries', () => {
  const night = {from: '2027-03-04 22:00', to: '2027-03-05 06:00'};
  const exportEntries = async filter =>
    exportRows(await listEntries(campus, filter));
  const exportMinutes = async filter =>
    (await exportEntries(filter)).map(({scannedAt}) => scannedAt.slice(0, 16));

  beforeAll(async () => {
    const student = await campus.addStudent({
      fullName: '=Ann Lee',
      studentNumber: '0012345',
    });
    const suspendedStudent = await campus.addStudent({
      fullName: 'Bo Berg',
      isSuspended: true,
    });
    await scanAt('2027-03-04T21:59-05:00', 'user', student, 'dorm');
    const {scanId} = await scanAt(
      '2027-03-04T23:30-05:00',
      'user',
      student,
      'dorm',
    );
    await officer.call('logEntry', {scanId});
    await scanAt('2027-03-05T00:10-05:00', 'user', student, 'gate-1');
    await scanAt('2027-03-05T02:15-05:00', 'user', suspendedStudent, 'dorm');
    await scanAt('2027-03-05T06:00-05:00', 'user', student, 'dorm');
  });

  test('lists who came to the dormitory last night', async () => {
    expect(await exportEntries({...night, gate: 'dormitory'})).toMatchObject([
      {
        gate: 'Dormitory',
        result: 'granted',
        name: "'=Ann Lee",
        number: '0012345',
        officer: 'Rosa Delgado',
        logged: 'yes',
      },
      {
        result: 'denied',
        reason: 'Card suspended',
        name: 'Bo Berg',
        logged: 'no',
      },
    ]);
  });

  test('lists every gate in campus time, oldest first', async () => {
    expect(await exportMinutes(night)).toEqual([
      '2027-03-04 23:30',
      '2027-03-05 00:10',
      '2027-03-05 02:15',
    ]);
  });

  test('a date covers one campus day', async () => {
    expect(
      await exportMinutes({from: '2027-03-04', to: '2027-03-04', gate: 'dorm'}),
    ).toEqual(['2027-03-04 21:59', '2027-03-04 23:30']);
  });

  test('an unknown gate is refused with the known ids', async () => {
    await expect(listEntries(campus, {...night, gate: 'west'})).rejects.toThrow(
      'Use one of these ids: dorm, gate-1',
    );
  });
});

describe('attendees', () => {
  beforeAll(async () => {
    const event = await campus.addEvent({
      id: toEventId('ball'),
      sourceId: 'ball',
      endsAt: '2999-01-01T00:00:00.000Z',
    });
    const zoe = await campus.addStudent({fullName: 'Zoe Park'});
    const emile = await campus.addStudent({fullName: 'Émile Roux'});
    const usedTicket = await campus.addTicket(emile, event);
    const cancelledTicket = await campus.addTicket(zoe, event);
    await campus.addTicket(
      await campus.addStudent({fullName: 'Max Weber', isSuspended: true}),
      event,
    );
    await campus.addTicket(zoe, await campus.addEvent());

    const usedPass = await campus.addPass(emile, usedTicket, '=Gran');
    await scanAt('2027-06-12T10:05-04:00', 'ticket', usedTicket, 'gate-1');
    await scanAt('2027-06-12T10:06-04:00', 'guest_pass', usedPass, 'gate-1');
    await campus.addPass(zoe, cancelledTicket, '奶奶');
    await cancelledTicket.update({isCancelled: true});
  });

  test('lists tickets by name, each followed by its guests', async () => {
    expect(await exportRows(await listAttendees(campus, 'ball'))).toMatchObject(
      [
        {
          name: 'Émile Roux',
          type: 'ticket',
          status: 'used',
          checkedInAt: expect.stringContaining('2027-06-12 10:05'),
          gate: 'Gate 1',
        },
        {name: 'Émile Roux', guestLabel: "'=Gran", status: 'checked_in'},
        {name: 'Max Weber', cardActive: 'no', status: 'valid', checkedInAt: ''},
        {name: 'Zoe Park', type: 'ticket', status: 'cancelled'},
        {name: 'Zoe Park', guestLabel: '奶奶', status: 'cancelled'},
      ],
    );
  });

  test('an unknown event is refused with the latest ids', async () => {
    await expect(listAttendees(campus, 'gala')).rejects.toThrow(
      /No event has the id "gala".*ball/,
    );
  });
});
