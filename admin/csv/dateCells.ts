/** Schemas that parse dates and times. Their messages follow those of cells.ts. */
import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {uniq} from 'es-toolkit';
import * as z from 'zod';

import {
  parseCampusDateTime,
  toCampusDateTime,
} from '@functions/time/campusTime';

/** Matched after each separator has been replaced by a space. */
const DATE_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'd M yyyy',
  'M d yyyy',
  'do MMMM yyyy',
  'MMMM do yyyy',
];
/** Excludes what date-fns would guess at: `2027111`, and `J` for a month. */
const DATE_PATTERN = /^\d{8}$|^((\d+|\w{3,})( |$)){3}$/;
/** Excludes two-digit years, which date-fns parses as the first century. */
const MIN_YEAR = 1900;

const TIME_PATTERN =
  /^(?<hour>\d{1,2})(?:[:.](?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d+)?)?)?\s*(?:(?<period>[ap])\.?m\.?)?$/;
const DATE_TIME_PATTERN =
  /^(?<date>.{6,30}?)(?:T|,?\s+)(?<time>\d{1,2}:[\d:.]+(?:\s*[ap]\.?m\.?)?)\s*(?<offset>Z|UTC|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

/** Returns every distinct `YYYY-MM-DD` that `text` can mean. */
const parseDateCandidates = (text: string): string[] => {
  const spacedText = text.replace(/[\s,./-]+/g, ' ');
  if (!DATE_PATTERN.test(spacedText)) {
    return [];
  }
  return uniq(
    DATE_FORMATS.map(dateFormat => parse(spacedText, dateFormat, 0))
      .filter(date => date.getFullYear() >= MIN_YEAR)
      .map(date => format(date, 'yyyy-MM-dd')),
  );
};

/** Returns `HH:mm:ss`, or null if `text` is no 12-hour or 24-hour time. */
const parseTime = (text: string): string | null => {
  const groups = TIME_PATTERN.exec(text.toLowerCase())?.groups ?? {};
  const {minute, second = '00', period} = groups;
  const hour = Number(groups.hour);
  const isValid = period
    ? hour >= 1 && hour <= 12
    : hour < 24 && minute !== undefined;
  if (!isValid) {
    return null;
  }
  const periodStartHour = period === 'p' ? 12 : 0;
  const dayHour = period ? periodStartHour + (hour % 12) : hour;
  return `${String(dayHour).padStart(2, '0')}:${minute ?? '00'}:${second}`;
};

const rejectCell = (context: z.RefinementCtx, message: string): never => {
  context.addIssue(message);
  return z.NEVER;
};

/** Parses to `YYYY-MM-DD`. Ignores the midnight that databases append to a date. */
export const dateCell = z.string().transform((text, context) => {
  const [date, otherDate] = parseDateCandidates(
    text.replace(/[T ]0?0:00(:00(\.0+)?)?$/, ''),
  );
  if (!date) {
    return rejectCell(context, 'is not a date. Write it as YYYY-MM-DD');
  }
  if (otherDate) {
    return rejectCell(
      context,
      `could be ${date} or ${otherDate}. Write it as YYYY-MM-DD`,
    );
  }
  return date;
});

const timeWithSecondsCell = z
  .string()
  .transform(
    (text, context) =>
      parseTime(text) ??
      rejectCell(
        context,
        'is not a valid time. Write it as HH:mm, from 00:00 to 23:59',
      ),
  );

/** Parses to `HH:mm`. */
export const timeCell = timeWithSecondsCell.transform(time => time.slice(0, 5));

const dateTimePartsCell = z
  .string()
  .transform((text): unknown => DATE_TIME_PATTERN.exec(text)?.groups)
  .pipe(
    z.object(
      {
        date: dateCell,
        time: timeWithSecondsCell,
        offset: z.string().toUpperCase().default(''),
      },
      'is not a date with a time. Write it as YYYY-MM-DD HH:mm',
    ),
  );

/** Parses to an ISO 8601 instant in UTC. Text with no offset is in `timeZone`. */
export const createInstantCell = (timeZone: string) =>
  dateTimePartsCell.transform(({date, time, offset}, context) => {
    const localDateTime = `${date}T${time}`;
    const instantMs = parseCampusDateTime(
      localDateTime + offset.replace('UTC', 'Z'),
      timeZone,
    );
    if (!offset && toCampusDateTime(instantMs, timeZone) !== localDateTime) {
      return rejectCell(
        context,
        `does not exist in ${timeZone}, because the clocks go forward then`,
      );
    }
    return new Date(instantMs).toISOString();
  });
