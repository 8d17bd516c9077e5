import {LIMITS, REFUSALS, type CampusEvent} from '@contract';

import {
  getCampusToday,
  getOfficerDayId,
  readAsCaller,
  Refusal,
  requireActiveStaff,
  type CallContext,
  type Handler,
} from '../callable';
import {
  isCardActive,
  readDocuments,
  readQuery,
  toLookupKey,
  upsertIfUnchanged,
  type ManualChecksDocument,
  type Stored,
} from '../store';
import {readTickets} from '../tickets/readTickets';
import {toCampusDate} from '../time/campusTime';

const isEventToday = (context: CallContext, event: CampusEvent): boolean => {
  const today = getCampusToday(context);
  const startDate = toCampusDate(Date.parse(event.startsAt), context.timeZone);
  const endDate = toCampusDate(Date.parse(event.endsAt), context.timeZone);
  return startDate <= today && today <= endDate;
};

/** The precondition keeps concurrent lookups within the daily limit. */
const recordLookup = async (
  context: CallContext,
  previous: Stored<ManualChecksDocument> | null,
  foundPersonIds: string[],
): Promise<void> => {
  const {store} = context;
  const next = {
    lookupCount: (previous?.lookupCount ?? 0) + 1,
    admissionCount: previous?.admissionCount ?? 0,
    personIds: [...(previous?.personIds ?? []), ...foundPersonIds],
  };
  const batch = store.database.batch();
  const reference = store.manualChecks.doc(getOfficerDayId(context));
  upsertIfUnchanged(batch, reference, {previous, next});
  await batch.commit();
};

export const lookUpPerson: Handler<'lookUpPerson'> = async (
  context,
  {query},
) => {
  const {store} = context;
  const {caller, checks} = await readAsCaller(context, {
    checks: store.manualChecks.doc(getOfficerDayId(context)),
  });
  requireActiveStaff(caller);
  const lookupCount = (checks?.lookupCount ?? 0) + 1;
  if (lookupCount > LIMITS.maxManualActionsPerDay) {
    throw new Refusal('resource-exhausted', REFUSALS.manualLimitReached);
  }

  const [person, otherMatch] = await readQuery(
    store.people
      .where('lookupKeys', 'array-contains', toLookupKey(query))
      .limit(2),
  );
  if (!person || otherMatch) {
    // A miss counts too, which limits the enumeration of numbers.
    await recordLookup(context, checks, []);
    throw otherMatch
      ? new Refusal('failed-precondition', REFUSALS.personAmbiguous)
      : new Refusal('not-found', REFUSALS.personNotFound);
  }

  const [{photo}, tickets] = await Promise.all([
    readDocuments(store, {photo: store.photos.doc(person.id)}),
    readTickets(context, person.id),
    recordLookup(context, checks, [person.id]),
  ]);
  return {
    personId: person.id,
    card: {...person, photoUrl: photo?.url ?? ''},
    isCardActive: isCardActive(person),
    tickets: tickets.filter(({event}) => isEventToday(context, event)),
    remainingLookupCount: LIMITS.maxManualActionsPerDay - lookupCount,
  };
};
