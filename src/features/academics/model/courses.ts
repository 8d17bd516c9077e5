import type {Tone} from '@/shared/design-system';
import type {ClassSession, Course} from '@contract';

/** Ordered so that neighbours differ most. The tones repeat from the ninth course. */
const COURSE_TONES: Tone[] = [
  'blue',
  'orange',
  'purple',
  'cyan',
  'pink',
  'amber',
  'brand',
  'red',
];

export interface EnrolledCourse extends Course {
  /** Gray for a course with no class times. */
  tone: Tone;
  /** In order of weekday and start time. */
  sessions: ClassSession[];
}

const compareSessions = (a: ClassSession, b: ClassSession) =>
  a.weekday - b.weekday || a.startTime.localeCompare(b.startTime);

/** Gives each course its class sessions and its colour. */
export const joinCourses = (
  courses: Course[],
  classSessions: ClassSession[],
): EnrolledCourse[] => {
  const scheduledCourseIds = new Set(
    classSessions.map(({courseId}) => courseId),
  );
  const tonesByCourseId = new Map(
    [...scheduledCourseIds].map((courseId, index) => [
      courseId,
      COURSE_TONES[index % COURSE_TONES.length],
    ]),
  );

  return courses.map(course => ({
    ...course,
    tone: tonesByCourseId.get(course.id) ?? 'gray',
    sessions: classSessions
      .filter(({courseId}) => courseId === course.id)
      .sort(compareSessions),
  }));
};
