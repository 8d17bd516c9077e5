import fc from 'fast-check';

import {LIMITS} from '@contract';
import {deriveSlotId, readQuery} from '@functions/store';

import {
  addStaffedGate,
  addTicketHolder,
  callConcurrently,
  createTestCampus,
} from '../support/backend';

const GUEST_LIMIT = 2;

const selectItem = (items, index) =>
  items[index % items.length] ?? {id: 'none'};

const sortValues = (items, getValue) => items.map(getValue).sort();

/** Each operation acts as one of two students or officers, on a target from `state`. */
const OPERATIONS = {
  scanTicket: ({scanSubject}, state, index) =>
    scanSubject('ticket', selectItem(state.tickets, index)),
  scanPass: ({scanSubject}, state, index) =>
    scanSubject('guest_pass', selectItem(state.passes, index)),
  undoScan: ({officer}, state, index) => {
    const ownGrants = state.scans.filter(
      scan => scan.staffId === officer.id && scan.result === 'granted',
    );
    return officer.call('undoScan', {scanId: selectItem(ownGrants, index).id});
  },
  sharePass: ({student, ticket}) =>
    student.call('createGuestPass', {ticketId: ticket.id}),
  revokePass: ({student}, state, index) => {
    const ownPasses = state.passes.filter(pass => pass.hostId === student.id);
    return student.call('revokeGuestPass', {
      passId: selectItem(ownPasses, index).id,
    });
  },
  bookSlot: ({student}, _state, index) =>
    student.call('bookSlot', {
      courtId: 'court',
      date: '2027-04-02',
      startHour: 8 + index,
    }),
  cancelBooking: ({student}, state, index) => {
    const ownBookings = state.bookings.filter(
      booking => booking.userId === student.id,
    );
    return student.call('cancelBooking', {
      bookingId: selectItem(ownBookings, index).id,
    });
  },
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  actorIndex: fc.nat(1),
  targetIndex: fc.nat(2),
  callCount: fc.integer({min: 1, max: 2}),
});

/** The operations of one step run concurrently. */
const stepsArbitrary = fc.array(
  fc.array(operationArbitrary, {minLength: 3, maxLength: 8}),
  {minLength: 8, maxLength: 8},
);

/** Lists are newest first, so that the low target indexes collide on live documents. */
const readState = async ({store}) => ({
  tickets: await readQuery(store.tickets),
  passes: await readQuery(store.guestPasses.orderBy('createdAt', 'desc')),
  scans: await readQuery(store.scans.orderBy('scannedAt', 'desc')),
  scanCounts: await readQuery(store.scanCounts),
  bookings: await readQuery(store.bookings.orderBy('createdAt', 'desc')),
  slots: await readQuery(store.slots),
});

const expectOneGrantPerCheckIn = ({tickets, passes, scans}) => {
  for (const {id, checkIn} of [...tickets, ...passes]) {
    const activeGrants = scans.filter(
      scan =>
        scan.subjectId === id && scan.result === 'granted' && !scan.undoneAt,
    );
    expect(activeGrants.map(scan => scan.id)).toEqual(
      checkIn ? [checkIn.scanId] : [],
    );
  }
};

const expectExactCounts = ({scans, scanCounts}) => {
  for (const {id, valid = 0, invalid = 0} of scanCounts) {
    const ownScans = scans.filter(scan => id.startsWith(scan.staffId));
    expect(ownScans).toHaveLength(valid + invalid);
    expect(ownScans.filter(scan => scan.result === 'granted')).toHaveLength(
      valid,
    );
  }
};

const expectGuestLimits = ({tickets, passes}) => {
  expect(passes.filter(pass => pass.isRevoked && pass.checkIn)).toEqual([]);
  for (const {id, activePassCount} of tickets) {
    expect(
      passes.filter(pass => pass.ticketId === id && !pass.isRevoked),
    ).toHaveLength(activePassCount);
    expect(activePassCount).toBeLessThanOrEqual(GUEST_LIMIT);
  }
};

const expectBookingLimits = ({bookings, slots}) => {
  const activeBookings = bookings.filter(
    booking => booking.status === 'active',
  );
  const formatSlotAndUser = document =>
    `${deriveSlotId(document)} ${document.userId}`;
  expect(sortValues(activeBookings, formatSlotAndUser)).toEqual(
    sortValues(slots, formatSlotAndUser),
  );
  for (const {userId} of activeBookings) {
    const ownBookings = activeBookings.filter(
      booking => booking.userId === userId,
    );
    expect(ownBookings.length).toBeLessThanOrEqual(LIMITS.maxFutureBookings);
  }
};

const ignoreRefusal = error => {
  if (!error.details?.reason) {
    throw error;
  }
};

const runSteps = async (campus, steps) => {
  await campus.addCourt({id: 'court'});
  const actors = await Promise.all(
    callConcurrently(2, async () => ({
      ...(await addStaffedGate(campus)),
      ...(await addTicketHolder(campus, {maxGuestsPerTicket: GUEST_LIMIT})),
    })),
  );

  let state = await readState(campus);
  const startCalls = ({name, actorIndex, targetIndex, callCount}) =>
    callConcurrently(callCount, () =>
      OPERATIONS[name](actors[actorIndex], state, targetIndex).catch(
        ignoreRefusal,
      ),
    );

  for (const operations of steps) {
    await Promise.all(operations.flatMap(startCalls));

    state = await readState(campus);
    expectOneGrantPerCheckIn(state);
    expectExactCounts(state);
    expectGuestLimits(state);
    expectBookingLimits(state);
  }
};

test(
  'every limit holds after each step of a random interleaving',
  () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
        await runSteps(campus, steps).finally(campus.close);
      }),
      // A race does not reproduce reliably, so shrinking would only cost time.
      {seed: 1, numRuns: 6, endOnFailure: true},
    ),
  180_000,
);
