import type {CourseDocument, TranscriptTerm} from '@functions/store';

type Session = CourseDocument['sessions'][number];

export interface TermData {
  semester: {name: string; startDate: string; endDate: string};
  courses?: (Partial<CourseDocument> & {grade?: string})[];
  standing?: TranscriptTerm['standing'];
}

const WEEKDAYS = {Mon: 1, Tue: 2, Wed: 3, Thu: 4, Fri: 5, Sat: 6, Sun: 7};

export const createSession = (
  day: keyof typeof WEEKDAYS,
  startTime: string,
  endTime: string,
  room: string | null = 'Hopper 201',
  kind: Session['kind'] = 'lecture',
): Session => ({weekday: WEEKDAYS[day], startTime, endTime, room, kind});

export const FALL_TERM: TermData = {
  semester: {name: 'Fall 2026', startDate: '2026-09-01', endDate: '2026-12-18'},
  courses: [
    {code: 'CS 360', title: 'Compilers', credits: 4, grade: 'A-'},
    {code: 'ART 140', title: 'Photography', credits: 1, grade: 'Pass'},
  ],
  standing: {termGpa: 3.7, gpa: 3.5, creditsEarned: 93},
};

/** Starts and ends on a Monday. */
export const SPRING_TERM: TermData = {
  semester: {
    name: 'Spring 2027',
    startDate: '2027-02-01',
    endDate: '2027-05-31',
  },
  courses: [
    {
      code: 'CS 412',
      title: 'Distributed Systems',
      credits: 4,
      sessions: [
        createSession('Mon', '08:00', '09:20'),
        createSession('Thu', '09:00', '10:20'),
        createSession('Fri', '14:00', '15:50', 'Lab 3', 'lab'),
      ],
    },
    {
      code: 'DES 305',
      title: 'Interaction Design',
      credits: 3,
      sessions: [
        createSession('Thu', '13:00', '14:50', null),
        createSession('Fri', '14:00', '15:50', 'Studio B', 'tutorial'),
      ],
    },
    {code: 'CS 499', title: 'Senior Thesis', credits: 6},
    {code: '0010', title: 'Orientation', credits: 0},
  ],
};

/** Returns the spring term with one course, which meets at `sessions`. */
export const createChoirTerm = (...sessions: Session[]): TermData => ({
  semester: SPRING_TERM.semester,
  courses: [{code: 'MUS 010', title: 'University Choir', sessions}],
});

const LONG_COURSE_TITLE =
  'Interdisciplinary Perspectives on Computational Neuroscience and Machine Hearing';

const PAST_TERM_COUNT = 12;
const CURRENT_COURSE_COUNT = 12;

const createPastTerm = (index: number): TermData => ({
  semester: {
    name: `Fall Semester ${2015 + index}`,
    startDate: `${2015 + index}-09-01`,
    endDate: `${2015 + index}-12-18`,
  },
  courses: [
    {code: 'NEUR 4810', title: LONG_COURSE_TITLE, grade: 'Incomplete'},
    {code: 'MATH 221', title: 'Linear Algebra', grade: 'B+'},
  ],
  standing: {termGpa: 2.4 + (index % 5) * 0.4, gpa: 3.25, creditsEarned: 240},
});

const createCurrentCourse = (index: number) => ({
  code: `MATH ${200 + index}`,
  title: index === 0 ? LONG_COURSE_TITLE : `Seminar ${index}`,
  sessions: [
    {
      ...createSession(
        'Thu',
        `${10 + (index % 4)}:00`,
        `${10 + (index % 4)}:50`,
        'Engineering Building 204',
        'tutorial',
      ),
      weekday: ((index + 3) % 5) + 1,
    },
  ],
});

/** Twelve graded terms, then twelve courses. The longest title meets on Thursday at 10:00. */
export const LARGE_TRANSCRIPT_TERMS: TermData[] = [
  ...Array.from({length: PAST_TERM_COUNT}, (_, index) => createPastTerm(index)),
  {
    semester: SPRING_TERM.semester,
    courses: Array.from({length: CURRENT_COURSE_COUNT}, (_, index) =>
      createCurrentCourse(index),
    ),
  },
];
