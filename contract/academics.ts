import * as z from 'zod';

import {dateSchema, timeSchema} from './fields';

export const semesterSchema = z.object({
  id: z.string(),
  name: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  /** Cumulative, from the latest standing; null before the first one. */
  gpa: z.number().nullable(),
  creditsEarned: z.number(),
  creditsCurrent: z.number(),
});

export const courseSchema = z.object({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  credits: z.number(),
  semesterId: z.string(),
});

export const classKindSchema = z.enum(['lecture', 'lab', 'tutorial']);

export const classSessionSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  /** 1 is Monday and 7 is Sunday. */
  weekday: z.int().min(1).max(7),
  startTime: timeSchema,
  endTime: timeSchema,
  room: z.string().nullable(),
  kind: classKindSchema,
});

export const recordEntrySchema = z.object({
  semesterId: z.string(),
  semesterName: z.string(),
  termGpa: z.number().nullable(),
  grades: z.array(
    z.object({
      courseId: z.string(),
      courseCode: z.string(),
      courseTitle: z.string(),
      credits: z.number(),
      grade: z.string(),
    }),
  ),
});

export type Semester = z.infer<typeof semesterSchema>;
export type Course = z.infer<typeof courseSchema>;
export type ClassSession = z.infer<typeof classSessionSchema>;
export type RecordEntry = z.infer<typeof recordEntrySchema>;
