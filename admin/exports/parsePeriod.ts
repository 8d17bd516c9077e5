import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import {parseCampusDateTime} from '@functions/time/campusTime';

import {createInstantCell, dateCell} from '../csv/dateCells';
import {quoteCell} from '../csv/faults';

/** A bare date means the campus midnight that is `dayOffset` days after its start. */
const parseBound = (
  option: string,
  text: string,
  dayOffset: number,
  timeZone: string,
): string => {
  const midnightCell = dateCell.transform(date => {
    const boundDate = format(addDays(parseISO(date), dayOffset), 'yyyy-MM-dd');
    return new Date(parseCampusDateTime(boundDate, timeZone)).toISOString();
  });
  const cell = text.includes(':') ? createInstantCell(timeZone) : midnightCell;
  const result = cell.safeParse(text.trim());
  if (!result.success) {
    throw new Error(
      `${option} ${quoteCell(text)} ${result.error.issues[0]?.message}`,
    );
  }
  return result.data;
};

/** Returns ISO 8601 instants. `endsAt` is exclusive, so a date in `to` covers that whole day. */
export const parsePeriod = (
  {from, to}: {from: string; to: string},
  timeZone: string,
) => {
  const startsAt = parseBound('--from', from, 0, timeZone);
  const endsAt = parseBound('--to', to, 1, timeZone);
  if (endsAt <= startsAt) {
    throw new Error(
      `--to ${quoteCell(to)} is not after --from ${quoteCell(from)}`,
    );
  }
  return {startsAt, endsAt};
};
