import {LIMITS, REFUSALS} from '@contract';

import {
  getIdempotentId,
  getOfficerDayId,
  Refusal,
  type Handler,
} from '../callable';
import {prepareScan} from '../scans/prepareScan';
import {readDocuments} from '../store';

/**
 * Verifies a subject without a token. Subject ids are not secret, so only a
 * person whom this officer looked up today is accepted.
 */
export const admitManually: Handler<'admitManually'> = async (
  context,
  {subjectType, subjectId, gateId, requestId},
) => {
  const {store} = context;
  const {verdict, holderId, batch} = await prepareScan(context, {
    scanId: getIdempotentId(context, requestId),
    gateId,
    credential: {subjectType, subjectId, expiresAt: null},
    isManual: true,
  });
  if (!batch) {
    return verdict;
  }

  const checksReference = store.manualChecks.doc(getOfficerDayId(context));
  const {checks} = await readDocuments(store, {
    checks: checksReference,
  });
  if (!holderId || !checks?.personIds.includes(holderId)) {
    throw new Refusal('failed-precondition', REFUSALS.lookupRequired);
  }
  if (checks.admissionCount >= LIMITS.maxManualActionsPerDay) {
    throw new Refusal('resource-exhausted', REFUSALS.manualLimitReached);
  }

  batch.update(
    checksReference,
    {admissionCount: checks.admissionCount + 1},
    {lastUpdateTime: checks.updateTime},
  );
  await batch.commit();
  return verdict;
};
