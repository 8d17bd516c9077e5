/**
 * The columns of each file. An optional column parses to null for an empty
 * cell, and has no key when it is absent, so a spread keeps the stored value.
 */
import * as z from 'zod';

import {audienceSchema, classKindSchema, roleSchema} from '@contract';

import {
  booleanCell,
  codeCell,
  createDecimalCell,
  createEnumCell,
  createHourCell,
  createIntegerCell,
  createUrlCell,
  documentIdCell,
  documentIdListCell,
  emailCell,
  textCell,
  weekdayCell,
} from '../csv/cells';
import {createInstantCell, dateCell, timeCell} from '../csv/dateCells';

const gpaCell = createDecimalCell(0, 4);

const createOptionalCell = <Value>(cell: z.ZodType<Value>, emptyValue: Value) =>
  cell
    .nullable()
    .transform(value => value ?? emptyValue)
    .optional();

const requireOrder = <Column extends string>(
  startColumn: Column,
  endColumn: Column,
) =>
  z.refine<Record<Column, string | number>>(
    row => row[startColumn] < row[endColumn],
    {
      path: [endColumn],
      error: `is not after ${startColumn}`,
      when: ({issues}) =>
        !issues.some(
          ({path}) => path?.[0] === startColumn || path?.[0] === endColumn,
        ),
    },
  );

/** Returns the row schema of each `<name>.csv`. */
export const createRowSchemas = (timeZone: string) => {
  const instantCell = createInstantCell(timeZone);
  return {
    people: z.object({
      id: codeCell,
      role: createEnumCell(roleSchema.options),
      email: emailCell,
      fullName: textCell,
      cardCode: codeCell,
      studentNumber: codeCell.nullish(),
      staffNumber: codeCell.nullish(),
      school: textCell.nullish(),
      program: textCell.nullish(),
      degree: textCell.nullish(),
      photoUrl: createUrlCell(['https']).nullish(),
      active: createOptionalCell(booleanCell, true),
    }),
    semesters: z
      .object({
        id: codeCell,
        name: textCell,
        startDate: dateCell,
        endDate: dateCell,
      })
      .check(requireOrder('startDate', 'endDate')),
    courses: z.object({
      id: codeCell,
      code: codeCell,
      title: textCell,
      credits: createIntegerCell(0, 999),
      semesterId: codeCell,
    }),
    classes: z
      .object({
        courseId: codeCell,
        weekday: weekdayCell,
        startTime: timeCell,
        endTime: timeCell,
        room: textCell.nullish(),
        kind: createEnumCell(classKindSchema.options),
      })
      .check(requireOrder('startTime', 'endTime')),
    enrollments: z.object({
      personId: codeCell,
      courseId: codeCell,
      grade: textCell.nullish(),
      dropped: createOptionalCell(booleanCell, false),
    }),
    standings: z.object({
      personId: codeCell,
      semesterId: codeCell,
      termGpa: gpaCell.nullish(),
      gpa: gpaCell,
      creditsEarned: createIntegerCell(0, 999),
    }),
    events: z
      .object({
        id: codeCell,
        title: textCell,
        venue: textCell,
        startsAt: instantCell,
        endsAt: instantCell,
        maxGuestsPerTicket: createIntegerCell(0, 50),
        doorsOpenAt: instantCell.nullish(),
        gateIds: createOptionalCell(documentIdListCell, []),
      })
      .check(requireOrder('startsAt', 'endsAt')),
    tickets: z.object({
      eventId: codeCell,
      ownerId: codeCell,
      cancelled: createOptionalCell(booleanCell, false),
    }),
    gates: z.object({
      id: documentIdCell,
      name: textCell,
      active: createOptionalCell(booleanCell, true),
    }),
    courts: z
      .object({
        id: documentIdCell,
        name: textCell,
        sport: textCell,
        openHour: createHourCell(0, 23),
        closeHour: createHourCell(1, 24),
      })
      .check(requireOrder('openHour', 'closeHour')),
    links: z.object({
      id: codeCell,
      label: textCell,
      url: createUrlCell(['https', 'mailto', 'tel']),
      audience: createEnumCell(audienceSchema.options),
    }),
  };
};

type RowSchemas = ReturnType<typeof createRowSchemas>;

export type TableName = keyof RowSchemas;
export type ValuesOf<Name extends TableName> = z.output<RowSchemas[Name]>;
