import * as z from 'zod';

/** Excludes `/`, `.` and a leading `_`, so every id is a valid document id. */
export const idSchema = z
  .string()
  .regex(
    /^[A-Za-z0-9][\w-]{0,63}$/,
    'Use 1 to 64 letters, digits, hyphens or underscores, starting with a letter or digit',
  );

/** An idempotency key: repeating a request with it causes no second effect. */
export const requestIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, hyphens or underscores')
  // The callable protocol encodes `undefined` as `null`.
  .nullish();

/** An ISO 8601 timestamp in UTC. */
export const instantSchema = z.iso.datetime();

/** A campus date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** A campus time of day, `HH:mm`. */
export const timeSchema = z.iso.time({precision: -1});

/** Trimmed. Excludes lone surrogates, which UTF-8 cannot encode. */
export const userTextSchema = z
  .string()
  .trim()
  .regex(/^[^\uD800-\uDFFF]*$/u, 'Remove the unreadable character');

export const emptySchema = z.object({});
