/**
 * Schemas that parse one trimmed, non-empty cell. Each error message completes
 * a sentence that starts with the cell's text.
 */
import {uniq} from 'es-toolkit';
import * as z from 'zod';

import {idSchema, LIMITS} from '@contract';

import {IMPORT_LIMITS} from '../limits';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const NUMBER_PATTERN = /^\+?(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d+)?$/;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;
const WEEKDAY_NAMES = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const createTextCell = (maxLength: number) =>
  z
    .string()
    .regex(/^\P{Cc}*$/u, {
      error:
        'holds a line break or a control character. Remove it, or close the quotation mark before it',
      abort: true,
    })
    .max(maxLength, {
      error: `is longer than ${maxLength} characters`,
      abort: true,
    })
    .refine(text => !SPREADSHEET_ERROR.test(text), {
      error:
        'is a formula error. Correct it in the spreadsheet and export it again',
      abort: true,
    });

/** For keywords and numbers, where case and full-width forms carry no meaning. */
const normalizedCell = z.string().normalize('NFKC').toLowerCase();

export const textCell = createTextCell(IMPORT_LIMITS.maxTextLength);

/** An id, card code or number. It stays text, so leading zeros are kept. */
export const codeCell = createTextCell(LIMITS.maxLookupQueryLength).refine(
  text => !SCIENTIFIC_NOTATION.test(text),
  'was rounded by a spreadsheet. Format the column as text and export it again',
);

/** An id that the callables use unchanged. */
export const documentIdCell = codeCell.refine(
  text => idSchema.safeParse(text).success,
  'is not a valid id. Use letters A to Z, digits, hyphens and underscores, starting with a letter or digit',
);

export const documentIdListCell = textCell
  .transform(text => uniq(text.split(' ')).sort())
  .refine(
    ids => ids.every(id => idSchema.safeParse(id).success),
    'is not a list of ids separated by spaces',
  );

export const emailCell = textCell
  .toLowerCase()
  .pipe(z.email('is not an email address'));

export const booleanCell = normalizedCell.pipe(
  z.stringbool({error: 'is not yes or no'}),
);

export const createEnumCell = <Option extends string>(options: Option[]) =>
  normalizedCell.pipe(z.enum(options, `is not one of: ${options.join(', ')}`));

export const createUrlCell = (protocols: string[]) =>
  createTextCell(IMPORT_LIMITS.maxUrlLength).pipe(
    z.url({
      protocol: new RegExp(`^(${protocols.join('|')})$`),
      normalize: true,
      error: `is not a URL that starts with ${protocols.map(protocol => `${protocol}:`).join(' or ')}`,
    }),
  );

/** Accepts a decimal point or a decimal comma. Returns NaN for any other text. */
const parseNumber = (text: string): number =>
  NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;

export const createDecimalCell = (min: number, max: number) =>
  normalizedCell
    .transform(parseNumber)
    .refine(
      value => value >= min && value <= max,
      `is not a number from ${min} to ${max}`,
    );

export const createIntegerCell = (min: number, max: number) =>
  createDecimalCell(min, max).pipe(z.int('is not a whole number'));

/** Accepts `8` or `08:00`. */
export const createHourCell = (min: number, max: number) =>
  z
    .string()
    .transform(text => text.replace(/(:00){1,2}$/, ''))
    .pipe(createIntegerCell(min, max));

/** Returns 1 for Monday to 7 for Sunday, or 0 if `text` is no weekday. */
const parseWeekday = (text: string): number =>
  WEEKDAY_NAMES.findIndex(
    (name, index) =>
      parseNumber(text) === index + 1 ||
      (text.length > 1 && name.startsWith(text)),
  ) + 1;

export const weekdayCell = normalizedCell
  .transform(parseWeekday)
  .refine(
    weekday => weekday > 0,
    'is not a weekday. Write 1 (Monday) to 7 (Sunday), or a name such as Mon',
  );
