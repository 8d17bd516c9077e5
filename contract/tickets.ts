import * as z from 'zod';

import {
  emptySchema,
  idSchema,
  instantSchema,
  requestIdSchema,
  userTextSchema,
} from './fields';
import {LIMITS} from './limits';

const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  venue: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  doorsOpenAt: instantSchema.nullable(),
  maxGuestsPerTicket: z.int(),
});

const guestPassSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  label: z.string().nullable(),
  status: z.enum(['unused', 'checked_in', 'revoked']),
  createdAt: instantSchema,
  checkedInAt: instantSchema.nullable(),
  /** The pass page's URL, with the link secret as its fragment. */
  link: z.string(),
});

export const ticketSchema = z.object({
  id: idSchema,
  eventId: z.string(),
  ownerId: idSchema,
  status: z.enum(['valid', 'used', 'cancelled', 'expired']),
  checkedInAt: instantSchema.nullable(),
  event: eventSchema,
  /** The number of passes that are not revoked. */
  activePassCount: z.int(),
  /** Oldest first. */
  passes: z.array(guestPassSchema),
});

/** The limit counts code points, so a surrogate pair is one character. */
export const guestLabelSchema = userTextSchema.regex(
  new RegExp(`^[^]{0,${LIMITS.maxGuestLabelLength}}$`, 'u'),
  `Use at most ${LIMITS.maxGuestLabelLength} characters`,
);

export const ticketCallables = {
  getTickets: {
    /** With `ticketId`, the reply holds only that ticket, if the caller owns it. */
    request: z.object({ticketId: idSchema.nullish()}),
    reply: z.object({tickets: z.array(ticketSchema)}),
  },
  createGuestPass: {
    request: z.object({
      ticketId: idSchema,
      label: guestLabelSchema.nullish(),
      requestId: requestIdSchema,
    }),
    reply: z.object({pass: guestPassSchema}),
  },
  revokeGuestPass: {
    request: z.object({passId: idSchema}),
    reply: emptySchema,
  },
};

export type CampusEvent = z.infer<typeof eventSchema>;
export type GuestPass = z.infer<typeof guestPassSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
