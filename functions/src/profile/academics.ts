import type {Profile, RecordEntry} from '@contract';

import type {
  CourseDocument,
  SemesterDocument,
  TranscriptDocument,
  TranscriptTerm,
  WithId,
} from '../store';

type Academics = Pick<
  Profile,
  'semester' | 'courses' | 'classSessions' | 'records'
>;

interface AcademicDocuments {
  transcript: TranscriptDocument | null;
  semesters: WithId<SemesterDocument>[];
  coursesById: Record<string, WithId<CourseDocument> | null>;
}

/** One semester, with the student's part in it. */
interface Term extends WithId<SemesterDocument> {
  enrollments: {course: WithId<CourseDocument>; grade: string | null}[];
  standing: TranscriptTerm['standing'];
}

/** Returns a term for every semester, oldest first. */
const joinTerms = ({
  transcript,
  semesters,
  coursesById,
}: AcademicDocuments): Term[] =>
  semesters
    .toSorted((a, b) => a.startDate.localeCompare(b.startDate))
    .map(semester => {
      const term = transcript?.termsBySemesterId[semester.id];
      const enrollments = (term?.enrollments ?? [])
        .flatMap(({courseId, grade}) => {
          const course = coursesById[courseId];
          return course ? [{course, grade}] : [];
        })
        .sort((a, b) => a.course.code.localeCompare(b.course.code));
      return {...semester, enrollments, standing: term?.standing ?? null};
    });

const isEnrolled = (term: Term): boolean => term.enrollments.length > 0;

/** Semesters can overlap, so one that the student is enrolled in comes first. */
const selectCurrentTerm = (terms: Term[], today: string): Term | undefined => {
  const started = terms.filter(term => term.startDate <= today);
  const upcoming = terms.filter(term => term.startDate > today);
  const inProgress = started.filter(term => today <= term.endDate);
  return (
    inProgress.findLast(isEnrolled) ??
    inProgress.at(-1) ??
    upcoming.find(isEnrolled) ??
    started.at(-1)
  );
};

const toRecordEntry = (term: Term): RecordEntry => ({
  semesterId: term.id,
  semesterName: term.name,
  termGpa: term.standing?.termGpa ?? null,
  grades: term.enrollments.flatMap(({course, grade}) =>
    grade === null
      ? []
      : {
          courseId: course.id,
          courseCode: course.code,
          courseTitle: course.title,
          credits: course.credits,
          grade,
        },
  ),
});

export const buildAcademics = (
  documents: AcademicDocuments,
  today: string,
): Academics => {
  const terms = joinTerms(documents);
  const currentTerm = selectCurrentTerm(terms, today);
  const latestStanding = terms.findLast(term => term.standing)?.standing;
  const courses = currentTerm?.enrollments.map(({course}) => course) ?? [];
  const totals = {
    gpa: latestStanding?.gpa ?? null,
    creditsEarned: latestStanding?.creditsEarned ?? 0,
    creditsCurrent: courses.reduce((sum, {credits}) => sum + credits, 0),
  };

  return {
    semester: currentTerm ? {...currentTerm, ...totals} : null,
    courses,
    classSessions: courses.flatMap(course =>
      course.sessions.map((session, index) => ({
        ...session,
        id: `${course.id}-${index}`,
        courseId: course.id,
      })),
    ),
    records: terms
      .map(toRecordEntry)
      .filter(({termGpa, grades}) => termGpa !== null || grades.length > 0)
      .reverse(),
  };
};
