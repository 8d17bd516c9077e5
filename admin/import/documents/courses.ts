import {groupBy, sortBy} from 'es-toolkit';

import type {CourseDocument, SemesterDocument} from '@functions/store';

import type {DocumentsById} from '../../readDocuments';
import {toCourseId, toSemesterId} from '../documentIds';
import type {Tables} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';
import type {ValuesOf} from '../rowSchemas';

type Session = CourseDocument['sessions'][number];

export const buildSemesters = ({
  semesters,
}: Tables): DocumentsById<SemesterDocument> =>
  new Map(
    semesters.rows.map(({values: {id, ...fields}}) => [
      toSemesterId(id),
      {sourceId: id, ...fields},
    ]),
  );

/** With no `room` column, a class that keeps its start also keeps its room. */
const mergeSession = (
  {weekday, startTime, endTime, room, kind}: ValuesOf<'classes'>,
  storedSessions: Session[],
): Session => {
  const stored = storedSessions.find(
    session => session.weekday === weekday && session.startTime === startTime,
  );
  return {
    weekday,
    startTime,
    endTime,
    kind,
    room: room === undefined ? (stored?.room ?? null) : room,
  };
};

/** Returns the courses that courses.csv or classes.csv names. */
export const buildCourses = (
  tables: Tables,
  stored: StoredCampus,
): DocumentsById<CourseDocument> => {
  const courses: DocumentsById<CourseDocument> = new Map();
  for (const {values} of tables.courses.rows) {
    const {id, semesterId, ...fields} = values;
    courses.set(toCourseId(id), {
      sessions: [],
      ...stored.courses.get(toCourseId(id)),
      ...fields,
      sourceId: id,
      semesterId: toSemesterId(semesterId),
    });
  }

  const classesByCourseId = groupBy(tables.classes.rows, ({values}) =>
    toCourseId(values.courseId),
  );
  for (const [courseId, rows] of Object.entries(classesByCourseId)) {
    const course = courses.get(courseId) ?? stored.courses.get(courseId);
    if (course) {
      const sessions = rows.map(({values}) =>
        mergeSession(values, course.sessions),
      );
      // Sorted, so that reordering the file's rows changes nothing.
      courses.set(courseId, {
        ...course,
        sessions: sortBy(sessions, ['weekday', 'startTime', 'room']),
      });
    }
  }
  return courses;
};
