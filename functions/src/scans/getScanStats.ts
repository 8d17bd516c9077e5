import {LIMITS} from '@contract';

import {
  getCampusToday,
  getOfficerDayId,
  readAsCaller,
  requireStaff,
  type Handler,
} from '../callable';
import {readQuery} from '../store';
import {queryTodaysScans} from './queryTodaysScans';

export const getScanStats: Handler<'getScanStats'> = async context => {
  const {caller, counts} = await readAsCaller(context, {
    counts: context.store.scanCounts.doc(getOfficerDayId(context)),
  });
  requireStaff(caller);

  const {valid = 0, invalid = 0} = counts ?? {};
  const recent = await readQuery(
    queryTodaysScans(context).limit(LIMITS.scanPageSize),
  );
  return {
    date: getCampusToday(context),
    total: valid + invalid,
    valid,
    invalid,
    recent,
  };
};
