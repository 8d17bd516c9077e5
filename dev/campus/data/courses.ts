type ClassTime = [
  weekday: string,
  startTime: string,
  endTime: string,
  room: string,
  kind: string,
];
type CurrentCourse = [
  code: string,
  title: string,
  credits: number,
  classTimes: ClassTime[],
];
type PastCourse = [
  code: string,
  title: string,
  credits: number,
  grade: keyof typeof GRADE_POINTS,
];

export const GRADE_POINTS = {A: 4, 'A-': 3.7, 'B+': 3.3, B: 3, 'B-': 2.7};

export const CURRENT_COURSES: CurrentCourse[] = [
  [
    'CS 412',
    'Distributed Systems',
    4,
    [
      ['Mon', '09:00', '10:20', 'Hopper 201', 'lecture'],
      ['Wed', '09:00', '10:20', 'Hopper 201', 'lecture'],
      ['Fri', '14:00', '15:50', 'Hopper Lab 3', 'lab'],
    ],
  ],
  [
    'CS 447',
    'Machine Learning',
    4,
    [
      ['Tue', '10:30', '11:50', 'Science 110', 'lecture'],
      ['Thu', '10:30', '11:50', 'Science 110', 'lecture'],
      ['Wed', '15:00', '16:50', 'Hopper Lab 1', 'lab'],
    ],
  ],
  [
    'DES 305',
    'Interaction Design',
    3,
    [
      ['Mon', '13:00', '14:50', 'Studio B', 'lecture'],
      ['Fri', '14:00', '15:50', 'Studio B', 'tutorial'],
    ],
  ],
  [
    'PHIL 260',
    'Ethics of Technology',
    3,
    [
      ['Tue', '14:00', '15:20', 'Linden 14', 'lecture'],
      ['Thu', '16:00', '16:50', '', 'tutorial'],
    ],
  ],
  ['CS 499', 'Senior Thesis', 3, []],
  [
    'MUS 010',
    'University Choir',
    0,
    [['Sat', '10:00', '11:30', 'Recital Hall', 'tutorial']],
  ],
];

/** The courses of each past term, oldest term first. */
export const PAST_TERMS: PastCourse[][] = [
  [
    ['CS 101', 'Introduction to Programming', 4, 'A-'],
    ['MATH 121', 'Calculus I', 4, 'B'],
    ['PHYS 111', 'Mechanics', 4, 'B-'],
    ['WRIT 100', 'Academic Writing', 4, 'B+'],
  ],
  [
    ['CS 142', 'Data Structures', 4, 'A'],
    ['MATH 122', 'Calculus II', 4, 'B'],
    ['MATH 150', 'Discrete Mathematics', 4, 'A-'],
    ['ECON 101', 'Principles of Microeconomics', 4, 'B+'],
  ],
  [
    ['CS 210', 'Computer Architecture', 4, 'B+'],
    ['CS 230', 'Algorithms', 4, 'A-'],
    ['MATH 221', 'Linear Algebra', 4, 'B'],
    ['SPAN 101', 'Elementary Spanish', 4, 'A-'],
  ],
  [
    ['CS 260', 'Databases', 4, 'A'],
    ['CS 280', 'Software Engineering', 4, 'A'],
    ['STAT 240', 'Probability and Statistics', 4, 'B+'],
    ['HIST 215', 'History of Science', 3, 'A-'],
  ],
  [
    ['CS 310', 'Operating Systems', 4, 'A-'],
    ['CS 335', 'Computer Networks', 4, 'A'],
    ['CS 350', 'Theory of Computation', 4, 'B+'],
    ['PSY 120', 'Cognitive Psychology', 3, 'A-'],
  ],
  [
    ['CS 360', 'Compilers', 4, 'A'],
    ['CS 372', 'Computer Security', 4, 'A'],
    ['CS 385', 'Computer Graphics', 4, 'A-'],
    ['ART 140', 'Documentary Photography', 3, 'A'],
  ],
];
