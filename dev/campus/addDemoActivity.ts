import {randomUUID} from 'node:crypto';

import {addDays, subMinutes} from 'date-fns';

import type {AdminContext} from '@admin/context';
import {toPersonId, toTicketId} from '@admin/import/documentIds';
import type {CallableName, RequestOf, Subject} from '@contract';
import {HANDLERS} from '@functions/handlers';
import {toCampusDate} from '@functions/time/campusTime';
import {signToken} from '@functions/tokens/signing';

import {EVENT_IDS} from './data/events';
import {OTHER_STUDENTS, PEOPLE} from './data/people';

/** Only signs tokens that this module scans at once. */
const SIGNING_SECRET = randomUUID();

interface DemoContext extends AdminContext {
  nowMs: number;
}

/** Returns a function that runs a real handler as `person` at `nowMs`. */
const createCaller =
  ({store, timeZone, nowMs}: DemoContext, person: {id: string}) =>
  <Name extends CallableName>(name: Name, request: RequestOf<Name>) =>
    HANDLERS[name](
      {
        store,
        timeZone,
        nowMs,
        signingSecret: SIGNING_SECRET,
        passPageUrl: '',
        callerId: toPersonId(person.id),
        signedInAtMs: Date.now(),
        invocationId: randomUUID(),
      },
      request,
    );

const getPastContext = (context: DemoContext, minutesAgo: number) => ({
  ...context,
  nowMs: subMinutes(context.nowMs, minutesAgo).getTime(),
});

const addScan = (
  context: DemoContext,
  subject: Subject,
  minutesAgo: number,
) => {
  const pastContext = getPastContext(context, minutesAgo);
  const {token} = signToken(subject, pastContext.nowMs, SIGNING_SECRET);
  const call = createCaller(pastContext, PEOPLE.officer);
  return call('verifyScan', {token, gateId: 'gate-1'});
};

const addPass = async (
  context: DemoContext,
  eventId: string,
  label: string,
  minutesAgo: number,
) => {
  const call = createCaller(
    getPastContext(context, minutesAgo),
    PEOPLE.student,
  );
  const ticketId = toTicketId({eventId, ownerId: PEOPLE.student.id});
  const {pass} = await call('createGuestPass', {ticketId, label});
  return pass.id;
};

/** Leaves a pass in every state, and room for another on both tickets. */
const addPasses = async (context: DemoContext) => {
  await addPass(context, EVENT_IDS.ahead, 'Grandma Ada', 300);
  const checkedInPassId = await addPass(
    context,
    EVENT_IDS.inProgress,
    'Chidi',
    200,
  );
  const revokedPassId = await addPass(
    context,
    EVENT_IDS.inProgress,
    'Tom',
    190,
  );
  await addPass(context, EVENT_IDS.inProgress, 'Aunt Ngozi', 180);

  await createCaller(context, PEOPLE.student)('revokeGuestPass', {
    passId: revokedPassId,
  });
  await addScan(
    context,
    {subjectType: 'guest_pass', subjectId: checkedInPassId},
    24,
  );
};

const addScans = async (context: DemoContext) => {
  const ticketId = toTicketId({
    eventId: EVENT_IDS.inProgress,
    ownerId: PEOPLE.classmate.id,
  });
  await addScan(context, {subjectType: 'ticket', subjectId: ticketId}, 41);

  const cardHolders = [...OTHER_STUDENTS.slice(0, 3), PEOPLE.suspendedStudent];
  for (const [index, {id}] of cardHolders.entries()) {
    await addScan(
      context,
      {subjectType: 'user', subjectId: toPersonId(id)},
      4 + index * 5,
    );
  }
};

const addBooking = (context: DemoContext) =>
  createCaller(context, PEOPLE.student)('bookSlot', {
    courtId: 'tennis',
    date: toCampusDate(addDays(context.nowMs, 2).getTime(), context.timeZone),
    startHour: 17,
  });

/** Adds guest passes, scans and a booking, unless the campus already has a pass. */
export const addDemoActivity = async (context: DemoContext): Promise<void> => {
  const passes = await context.store.guestPasses.limit(1).get();
  if (passes.empty) {
    await addPasses(context);
    await addScans(context);
    await addBooking(context);
  }
};
