/**
 * Schemas that parse one trimmed, non-empty cell. Each error message completes
 * a sentence that starts with the cell's text.
 */
import {z} from 'zod';

import {idSchema, LIMITS} from '@contract';

import {IMPORT_LIMITS} from '../limits';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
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
    });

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
  .transform(text => [...new Set(text.split(/\s+/))].sort())
  .refine(
    ids => ids.every(id => idSchema.safeParse(id).success),
    'is not a list of ids separated by spaces',
  );

export const emailCell = textCell
  .toLowerCase()
  .pipe(z.email('is not an email address'));

export const booleanCell = z.stringbool({error: 'is not yes or no'});

export const createEnumCell = <Option extends string>(options: Option[]) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(options, `is not one of: ${options.join(', ')}`));

export const createUrlCell = (protocols: string[]) =>
  createTextCell(IMPORT_LIMITS.maxUrlLength).pipe(
    z.url({
      protocol: new RegExp(`^(${protocols.join('|')})$`),
      normalize: true,
      error: `is not an address that starts with ${protocols.map(protocol => `${protocol}:`).join(' or ')}`,
    }),
  );

/** Accepts a decimal point or a decimal comma. */
export const createDecimalCell = (min: number, max: number) => {
  const error = `is not a number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\+?\d*[.,]?\d+$/, error)
    .transform(text => Number(text.replace(',', '.')))
    .pipe(z.number(error).min(min, error).max(max, error));
};

export const createIntegerCell = (min: number, max: number) =>
  createDecimalCell(min, max).pipe(z.int('is not a whole number'));

/** Returns 1 for Monday to 7 for Sunday, or 0 if `text` is no weekday. */
const parseWeekday = (text: string): number =>
  /^0?[1-7]$/.test(text)
    ? Number(text)
    : WEEKDAY_NAMES.findIndex(
        name => text.length > 1 && name.startsWith(text),
      ) + 1;

export const weekdayCell = z
  .string()
  .toLowerCase()
  .transform(parseWeekday)
  .pipe(
    z
      .number()
      .min(
        1,
        'is not a weekday. Write 1 (Monday) to 7 (Sunday), or a name such as Mon',
      ),
  );
