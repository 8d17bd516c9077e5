import * as z from 'zod';

import {idSchema, instantSchema, LIMITS, REFUSALS} from '@contract';

import {readAsCaller, Refusal, requireStaff, type Handler} from '../callable';
import {readQuery} from '../store';
import {queryTodaysScans} from './queryTodaysScans';

const RESULTS_BY_FILTER = {valid: 'granted', invalid: 'denied'};

/** A cursor is `<scannedAt>/<id>` of the last scan on the previous page. */
const cursorValuesSchema = z.tuple([instantSchema, idSchema]);

const parseCursor = (cursor: string): [string, string] => {
  const values = cursorValuesSchema.safeParse(cursor.split('/'));
  if (!values.success) {
    throw new Refusal(
      'invalid-argument',
      `${REFUSALS.invalidRequest} (cursor: Use the nextCursor of a previous page)`,
    );
  }
  return values.data;
};

export const listScans: Handler<'listScans'> = async (
  context,
  {filter, cursor},
) => {
  const {caller} = await readAsCaller(context, {});
  requireStaff(caller);

  // One extra scan shows whether another page follows.
  let query = queryTodaysScans(context).limit(LIMITS.scanPageSize + 1);
  if (filter !== 'all') {
    query = query.where('result', '==', RESULTS_BY_FILTER[filter]);
  }
  if (cursor) {
    query = query.startAfter(...parseCursor(cursor));
  }
  const matches = await readQuery(query);

  const scans = matches.slice(0, LIMITS.scanPageSize);
  const lastScan = matches.length > scans.length ? scans.at(-1) : undefined;
  return {
    scans,
    nextCursor: lastScan ? `${lastScan.scannedAt}/${lastScan.id}` : null,
  };
};
