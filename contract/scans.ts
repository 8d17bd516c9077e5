import * as z from 'zod';

import {
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
  requestIdSchema,
  userTextSchema,
} from './fields';
import {LIMITS} from './limits';
import {userSchema} from './profile';
import {ticketSchema} from './tickets';
import {subjectTypeSchema} from './tokens';

const scanEventSchema = z.object({
  id: idSchema,
  staffId: idSchema,
  gateId: idSchema,
  gateName: z.string(),
  scannedAt: instantSchema,
  /** `unknown` when the scanned text has no valid signature. */
  subjectType: z.enum([...subjectTypeSchema.options, 'unknown']),
  subjectId: idSchema.nullable(),
  /** The name of the card holder, the ticket's owner or the pass's host. */
  holderName: z.string().nullable(),
  guestLabel: z.string().nullable(),
  eventTitle: z.string().nullable(),
  result: z.enum(['granted', 'denied']),
  reason: z.string().nullable(),
  logged: z.boolean(),
  isManual: z.boolean(),
  undoneAt: instantSchema.nullable(),
});

/** What an officer sees of a person. */
const cardSchema = userSchema.pick({
  fullName: true,
  photoUrl: true,
  role: true,
  studentNumber: true,
  staffNumber: true,
  program: true,
});

const verdictBaseSchema = z.object({
  scanId: idSchema,
  scannedAt: instantSchema,
  isManual: z.boolean(),
  /** A recent grant of the same ID, or the check-in of a used ticket or pass. */
  previousScan: z
    .object({scannedAt: instantSchema, gateName: z.string()})
    .nullable(),
});

const verdictSchema = z.discriminatedUnion('result', [
  verdictBaseSchema.extend({
    result: z.literal('granted'),
    subjectType: subjectTypeSchema,
    /** For a guest pass: the host's name and role, with the other fields empty. */
    card: cardSchema,
    guestLabel: z.string().nullable(),
    eventTitle: z.string().nullable(),
  }),
  verdictBaseSchema.extend({result: z.literal('denied'), reason: z.string()}),
]);

const scanFilterSchema = z.enum(['all', 'valid', 'invalid']);

export const scanCallables = {
  verifyScan: {
    request: z.object({
      token: z.string().max(LIMITS.maxScannedTextLength),
      gateId: idSchema,
      requestId: requestIdSchema,
    }),
    reply: verdictSchema,
  },
  logEntry: {request: z.object({scanId: idSchema}), reply: emptySchema},
  undoScan: {request: z.object({scanId: idSchema}), reply: emptySchema},
  getScanStats: {
    request: emptySchema,
    reply: z.object({
      date: dateSchema,
      total: z.int(),
      valid: z.int(),
      invalid: z.int(),
      recent: z.array(scanEventSchema),
    }),
  },
  listScans: {
    request: z.object({
      filter: scanFilterSchema,
      cursor: z.string().max(128).nullish(),
    }),
    reply: z.object({
      scans: z.array(scanEventSchema),
      nextCursor: z.string().nullable(),
    }),
  },
  lookUpPerson: {
    request: z.object({
      /** An exact student number, staff number or card code. */
      query: userTextSchema
        .min(1, 'Enter a student number or card code')
        .max(
          LIMITS.maxLookupQueryLength,
          'This is too long to be a number or card code',
        ),
    }),
    reply: z.object({
      personId: idSchema,
      card: cardSchema,
      isCardActive: z.boolean(),
      /** The tickets whose event overlaps the current campus day. */
      tickets: z.array(ticketSchema.omit({passes: true})),
      remainingLookupCount: z.int(),
    }),
  },
  admitManually: {
    request: z.object({
      subjectType: subjectTypeSchema.exclude(['guest_pass']),
      subjectId: idSchema,
      gateId: idSchema,
      requestId: requestIdSchema,
    }),
    reply: verdictSchema,
  },
};

export type ScanEvent = z.infer<typeof scanEventSchema>;
export type ScanFilter = z.infer<typeof scanFilterSchema>;
export type PersonCard = z.infer<typeof cardSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
