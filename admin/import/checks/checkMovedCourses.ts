import type {Store} from '@functions/store';

import {quoteCell, type Fault} from '../../csv/faults';
import {queryDocuments} from '../../readDocuments';
import {toCourseId, toSemesterId} from '../documentIds';
import type {Tables} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';

const readEnrolledCourseIds = async (store: Store): Promise<Set<string>> => {
  const transcripts = await queryDocuments(store.transcripts);
  return new Set(
    [...transcripts.values()]
      .flatMap(({termsBySemesterId}) => Object.values(termsBySemesterId))
      .flatMap(({enrollments}) => enrollments.map(({courseId}) => courseId)),
  );
};

/**
 * Finds the courses that change semester while someone is enrolled. Reusing an
 * id in that way would rewrite the other semester's timetable and records.
 */
export const checkMovedCourses = async (
  store: Store,
  {courses: {fileName, rows}}: Tables,
  stored: StoredCampus,
): Promise<Fault[]> => {
  const movedRows = rows.filter(({values}) => {
    const course = stored.courses.get(toCourseId(values.id));
    return course && course.semesterId !== toSemesterId(values.semesterId);
  });
  if (movedRows.length === 0) {
    return [];
  }
  const enrolledCourseIds = await readEnrolledCourseIds(store);
  return movedRows
    .filter(({values}) => enrolledCourseIds.has(toCourseId(values.id)))
    .map(({line, values}) => ({
      fileName,
      line,
      column: 'semesterId',
      cause: `the course ${quoteCell(values.id)} has enrollments in another semester. Give each semester's course its own id, or drop those enrollments first`,
    }));
};
