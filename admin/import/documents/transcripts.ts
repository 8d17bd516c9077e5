import {groupBy, sortBy, union} from 'es-toolkit';

import type {
  CourseDocument,
  TranscriptDocument,
  TranscriptTerm,
} from '@functions/store';

import type {Row} from '../../csv/parseTable';
import type {DocumentsById} from '../../readDocuments';
import {toCourseId, toPersonId, toSemesterId} from '../documentIds';
import type {Tables} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';
import type {ValuesOf} from '../rowSchemas';

type Terms = TranscriptDocument['termsBySemesterId'];
type EnrollmentRow = Row<ValuesOf<'enrollments'>>;

const EMPTY_TERM: TranscriptTerm = {enrollments: [], standing: null};

const mergeEnrollment = ({values}: EnrollmentRow, term: TranscriptTerm) => {
  const courseId = toCourseId(values.courseId);
  const stored = term.enrollments.find(
    enrollment => enrollment.courseId === courseId,
  );
  return {
    courseId,
    grade: values.grade === undefined ? (stored?.grade ?? null) : values.grade,
  };
};

/** Replaces the course list of each semester that one person's `rows` name. */
const applyEnrollments = (
  terms: Terms,
  rows: EnrollmentRow[],
  courses: DocumentsById<CourseDocument>,
): Terms => {
  const updatedTerms = {...terms};
  // An unknown course is reported by `checkReferences`, so its term is never written.
  const rowsBySemesterId = groupBy(
    rows,
    ({values}) => courses.get(toCourseId(values.courseId))?.semesterId ?? '',
  );
  for (const [semesterId, termRows] of Object.entries(rowsBySemesterId)) {
    const term = terms[semesterId] ?? EMPTY_TERM;
    const enrollments = termRows
      .filter(({values}) => !values.dropped)
      .map(row => mergeEnrollment(row, term));
    updatedTerms[semesterId] = {
      ...term,
      enrollments: sortBy(enrollments, ['courseId']),
    };
  }
  return updatedTerms;
};

const applyStandings = (
  terms: Terms,
  rows: Row<ValuesOf<'standings'>>[],
): Terms => {
  const updatedTerms = {...terms};
  for (const {values} of rows) {
    const semesterId = toSemesterId(values.semesterId);
    const term = terms[semesterId] ?? EMPTY_TERM;
    const {
      termGpa = term.standing?.termGpa ?? null,
      gpa,
      creditsEarned,
    } = values;
    updatedTerms[semesterId] = {
      ...term,
      standing: {termGpa, gpa, creditsEarned},
    };
  }
  return updatedTerms;
};

const removeEmptyTerms = (terms: Terms): Terms =>
  Object.fromEntries(
    Object.entries(terms).filter(
      ([, term]) => term.enrollments.length > 0 || term.standing,
    ),
  );

/** `courses` holds the stored and the imported courses. */
export const buildTranscripts = (
  tables: Tables,
  stored: StoredCampus,
  courses: DocumentsById<CourseDocument>,
): DocumentsById<TranscriptDocument> => {
  const getPersonId = ({values}: Row<{personId: string}>) =>
    toPersonId(values.personId);
  const enrollments = groupBy(tables.enrollments.rows, getPersonId);
  const standings = groupBy(tables.standings.rows, getPersonId);

  return new Map(
    union(Object.keys(enrollments), Object.keys(standings)).map(personId => {
      const storedTerms =
        stored.transcripts.get(personId)?.termsBySemesterId ?? {};
      const enrolledTerms = applyEnrollments(
        storedTerms,
        enrollments[personId] ?? [],
        courses,
      );
      const terms = applyStandings(enrolledTerms, standings[personId] ?? []);
      return [personId, {termsBySemesterId: removeEmptyTerms(terms)}];
    }),
  );
};
