import {noop} from 'es-toolkit';

import {toTicketId} from '@admin/import/documentIds';
import {planImport} from '@admin/import/planImport';
import {readSource} from '@admin/import/readSource';
import {revokeSessions, setSuspension} from '@admin/people/access';

import {importTables} from './support/adminProject';
import {createImportedCampus} from './support/importedCampus';
import {createEvent} from './support/rows';
import {formatTables, runWithDirectory} from '../../dev/campus/importFiles';

let campus;
let student;

beforeEach(async () => {
  campus = await createImportedCampus();
  student = campus.student;
});

afterEach(() => campus.close());

const createRenamedRoster = () => ({
  people: [{...student.row, fullName: 'Ann Lee', active: 'yes'}],
});

const importTicket = async (overrides = {}) => {
  const row = {eventId: 'ball', ownerId: student.row.id, ...overrides};
  await importTables(campus, {events: [createEvent('ball')], tickets: [row]});
  return {id: toTicketId(row)};
};

test('an import keeps a suspension', async () => {
  await setSuspension(campus, student.row.email, true);

  await importTables(campus, createRenamedRoster());

  const {user} = await student.call('getProfile');
  expect(user).toMatchObject({fullName: 'Ann Lee', isCardActive: false});
});

test('an import keeps a suspension made between its reads and its writes', async () => {
  const progress = {start: noop, advance: noop};
  const source = await runWithDirectory(
    formatTables(createRenamedRoster()),
    directory => readSource(directory, campus.timeZone, progress),
  );
  const steps = await planImport(campus, source, progress);

  await setSuspension(campus, student.row.email, true);
  await Promise.all(steps.map(step => step.write(progress)));

  const {user} = await student.call('getProfile');
  expect(user).toMatchObject({fullName: 'Ann Lee', isCardActive: false});
});

test('an import keeps a phone signed out', async () => {
  await revokeSessions(campus, student.row.email);

  await importTables(campus, createRenamedRoster());

  await expect(student.call('getProfile')).rejects.toThrow(
    'You were signed out',
  );
});

test('cancelling and restoring a ticket keeps its check-in and its passes', async () => {
  const ticket = await importTicket();
  await campus.addPass(student, ticket, 'Gran');
  await campus.scanToken(campus.signToken('ticket', ticket));

  await importTicket({cancelled: 'yes'});
  await importTicket({cancelled: 'no'});

  const {tickets} = await student.call('getTickets');
  expect(tickets).toMatchObject([
    {
      status: 'used',
      activePassCount: 1,
      passes: [{label: 'Gran', status: 'unused'}],
    },
  ]);
});

test('a cancelled ticket stays cancelled when the column is absent', async () => {
  await importTicket({cancelled: 'yes'});
  const ticket = await importTicket();

  expect(
    await campus.scanToken(campus.signToken('ticket', ticket)),
  ).toMatchObject({reason: 'Ticket cancelled'});
});

test('an import keeps a booking', async () => {
  const court = {
    id: 'tennis',
    name: 'Court 1',
    sport: 'Tennis',
    openHour: 8,
    closeHour: 22,
  };
  await importTables(campus, {courts: [court]});
  const {booking} = await student.call('bookSlot', {
    courtId: court.id,
    date: campus.getDate(1),
    startHour: 20,
  });

  await importTables(campus, {courts: [{...court, closeHour: 18}]});

  expect((await student.call('listCourts')).bookings).toEqual([booking]);
});

test('a changed email keeps the account, its password and its tickets', async () => {
  const ticket = await importTicket();
  const email = `new.${student.row.email}`;

  await importTables(campus, {people: [{...student.row, email}]});

  const {call} = await campus.signIn(email, student.password);
  expect((await call('getTickets')).tickets).toMatchObject([
    {id: ticket.id, ownerId: student.id},
  ]);
});
