import * as z from 'zod';

import {
  classSessionSchema,
  courseSchema,
  recordEntrySchema,
  semesterSchema,
} from './academics';
import {emptySchema, idSchema, instantSchema} from './fields';

export const roleSchema = z.enum(['student', 'staff']);

export const userSchema = z.object({
  id: idSchema,
  role: roleSchema,
  email: z.string(),
  fullName: z.string(),
  /** A `data:` or `https:` URL; empty when no photo is on file. */
  photoUrl: z.string(),
  cardCode: z.string(),
  isCardActive: z.boolean(),
  studentNumber: z.string().nullable(),
  staffNumber: z.string().nullable(),
  school: z.string().nullable(),
  program: z.string().nullable(),
  degree: z.string().nullable(),
});

export const audienceSchema = z.enum(['guest', 'student', 'staff', 'all']);

const quickLinkSchema = z.object({
  id: z.string(),
  label: z.string(),
  url: z.string(),
  audience: audienceSchema,
});

const gateSchema = z.object({
  id: idSchema,
  name: z.string(),
  active: z.boolean(),
});

/** The campus's UTC offset from `startsAt` until the next period starts. */
const utcOffsetPeriodSchema = z.object({
  startsAt: instantSchema,
  offsetMinutes: z.number(),
});

const profileSchema = z.object({
  user: userSchema,
  /**
   * The semester in progress. Between semesters it is the next one if the user
   * is enrolled in it, otherwise the last one.
   */
  semester: semesterSchema.nullable(),
  courses: z.array(courseSchema),
  classSessions: z.array(classSessionSchema),
  /** The terms that have a grade or a term GPA, newest first. */
  records: z.array(recordEntrySchema),
  quickLinks: z.array(quickLinkSchema),
  /** Empty for a student. */
  gates: z.array(gateSchema),
  serverTime: instantSchema,
  /** Ascending. Lets the app compute campus time without `Intl`. */
  utcOffsets: z.tuple([utcOffsetPeriodSchema], utcOffsetPeriodSchema),
});

export const profileCallables = {
  getProfile: {request: emptySchema, reply: profileSchema},
};

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;
export type QuickLink = z.infer<typeof quickLinkSchema>;
export type Gate = z.infer<typeof gateSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type UtcOffsets = Profile['utcOffsets'];
