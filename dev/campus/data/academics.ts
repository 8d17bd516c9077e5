import {addDays, format, parseISO, subMonths} from 'date-fns';
import {sumBy} from 'es-toolkit';

import {CURRENT_COURSES, GRADE_POINTS, PAST_TERMS} from './courses';
import {PEOPLE} from './people';

const SEASONS_BY_QUARTER = ['Winter', 'Spring', 'Summer', 'Fall'];
const CURRENT_TERM_INDEX = PAST_TERMS.length;
const ENROLLED_PERSON_IDS = [PEOPLE.student.id, PEOPLE.classmate.id];

/** The ids hold no date, so a load on a later day moves the same semesters. */
const toSemesterId = (termIndex: number) => `term-${termIndex + 1}`;

const createSemester = (termIndex: number, today: string) => {
  const midterm = subMonths(
    parseISO(today),
    6 * (CURRENT_TERM_INDEX - termIndex),
  );
  return {
    id: toSemesterId(termIndex),
    name: `${SEASONS_BY_QUARTER[Math.floor(midterm.getMonth() / 3)]} ${midterm.getFullYear()}`,
    startDate: format(addDays(midterm, -66), 'yyyy-MM-dd'),
    endDate: format(addDays(midterm, 42), 'yyyy-MM-dd'),
  };
};

const summarizeCourses = (courses: (typeof PAST_TERMS)[number]) => {
  const creditCount = sumBy(courses, ([, , credits]) => credits);
  const gradePoints = sumBy(
    courses,
    ([, , credits, grade]) => credits * GRADE_POINTS[grade],
  );
  return {
    creditsEarned: creditCount,
    gpa: (gradePoints / creditCount).toFixed(2),
  };
};

/** `today` is a campus date, which falls in the last semester. */
export const createAcademicTables = (today: string) => {
  const terms = [...PAST_TERMS, CURRENT_COURSES];
  return {
    semesters: terms.map((_, termIndex) => createSemester(termIndex, today)),
    courses: terms.flatMap((courses, termIndex) =>
      courses.map(([code, title, credits]) => ({
        id: code,
        code,
        title,
        credits,
        semesterId: toSemesterId(termIndex),
      })),
    ),
    classes: CURRENT_COURSES.flatMap(([courseId, , , classTimes]) =>
      classTimes.map(([weekday, startTime, endTime, room, kind]) => ({
        courseId,
        weekday,
        startTime,
        endTime,
        room,
        kind,
      })),
    ),
    enrollments: ENROLLED_PERSON_IDS.flatMap(personId => [
      ...PAST_TERMS.flat().map(([courseId, , , grade]) => ({
        personId,
        courseId,
        grade,
      })),
      ...CURRENT_COURSES.map(([courseId]) => ({personId, courseId, grade: ''})),
    ]),
    standings: ENROLLED_PERSON_IDS.flatMap(personId =>
      PAST_TERMS.map((courses, termIndex) => ({
        personId,
        semesterId: toSemesterId(termIndex),
        termGpa: summarizeCourses(courses).gpa,
        ...summarizeCourses(PAST_TERMS.slice(0, termIndex + 1).flat()),
      })),
    ),
  };
};
