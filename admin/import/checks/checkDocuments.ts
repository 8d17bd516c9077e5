import {uniqBy} from 'es-toolkit';

import {quoteCell, type Fault} from '../../csv/faults';
import {IMPORT_LIMITS} from '../../limits';
import {toCourseId, toEventId, toPersonId} from '../documentIds';
import type {TargetCampus} from '../documents/buildTargetCampus';
import type {Tables} from '../readSource';

const {maxClassesPerCourse, maxCoursesPerTerm} = IMPORT_LIMITS;

const checkDoorTimes = (
  {events: {fileName, rows}}: Tables,
  target: TargetCampus,
): Fault[] =>
  rows
    .filter(({values}) => {
      const doorsOpenAt = target.events.get(toEventId(values.id))?.doorsOpenAt;
      return doorsOpenAt && doorsOpenAt > values.startsAt;
    })
    .map(({line, values}) => ({
      fileName,
      line,
      column: 'doorsOpenAt',
      cause: values.doorsOpenAt
        ? 'is after startsAt'
        : 'the stored time is after startsAt. Add this column to change it',
    }));

const checkClassCounts = (
  {classes: {fileName, rows}}: Tables,
  target: TargetCampus,
): Fault[] =>
  uniqBy(rows, ({values}) => values.courseId)
    .filter(({values}) => {
      const sessions =
        target.courses.get(toCourseId(values.courseId))?.sessions ?? [];
      return sessions.length > maxClassesPerCourse;
    })
    .map(({line, values}) => ({
      fileName,
      line,
      column: 'courseId',
      cause: `${quoteCell(values.courseId)} has more than ${maxClassesPerCourse} classes a week`,
    }));

const checkCourseCounts = (
  {enrollments: {fileName, rows}}: Tables,
  target: TargetCampus,
): Fault[] =>
  uniqBy(rows, ({values}) => values.personId)
    .filter(({values}) => {
      const terms =
        target.transcripts.get(toPersonId(values.personId))
          ?.termsBySemesterId ?? {};
      return Object.values(terms).some(
        term => term.enrollments.length > maxCoursesPerTerm,
      );
    })
    .map(({line, values}) => ({
      fileName,
      line,
      column: 'personId',
      cause: `${quoteCell(values.personId)} has more than ${maxCoursesPerTerm} courses in one semester`,
    }));

/** Checks the rules that depend on several rows, or on a stored value. */
export const checkDocuments = (
  tables: Tables,
  target: TargetCampus,
): Fault[] => [
  ...checkDoorTimes(tables, target),
  ...checkClassCounts(tables, target),
  ...checkCourseCounts(tables, target),
];
