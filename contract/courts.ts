import * as z from 'zod';

import {
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
  requestIdSchema,
} from './fields';

const startHourSchema = z.int().min(0).max(23);

const courtSchema = z.object({
  id: idSchema,
  name: z.string(),
  sport: z.string(),
  openHour: startHourSchema,
  /** Exclusive: the last slot starts an hour earlier. */
  closeHour: z.int().min(1).max(24),
});

const bookingSchema = z.object({
  id: idSchema,
  courtId: idSchema,
  userId: idSchema,
  date: dateSchema,
  startHour: startHourSchema,
  startsAt: instantSchema,
  status: z.enum(['active', 'cancelled']),
  createdAt: instantSchema,
});

const slotSchema = z.object({
  startHour: startHourSchema,
  startsAt: instantSchema,
  state: z.enum(['free', 'taken', 'mine']),
});

export const courtCallables = {
  listCourts: {
    request: emptySchema,
    reply: z.object({
      courts: z.array(courtSchema),
      /** The caller's active bookings that have not ended, soonest first. */
      bookings: z.array(bookingSchema),
    }),
  },
  getSlots: {
    request: z.object({courtId: idSchema, date: dateSchema}),
    reply: z.object({slots: z.array(slotSchema)}),
  },
  bookSlot: {
    request: z.object({
      courtId: idSchema,
      date: dateSchema,
      startHour: startHourSchema,
      requestId: requestIdSchema,
    }),
    reply: z.object({booking: bookingSchema}),
  },
  cancelBooking: {
    request: z.object({bookingId: idSchema}),
    reply: emptySchema,
  },
};

export type Court = z.infer<typeof courtSchema>;
export type CourtBooking = z.infer<typeof bookingSchema>;
export type Slot = z.infer<typeof slotSchema>;
