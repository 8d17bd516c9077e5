import {DEMO_LOGINS} from '../logins';
import type {Appearance} from '../portraits/drawPortrait';

const PROGRAMS = {
  architecture: {
    school: 'School of Design',
    program: 'Architecture',
    degree: 'Master of Architecture',
  },
  biology: {
    school: 'School of Natural Sciences',
    program: 'Marine Biology',
    degree: 'Bachelor of Science',
  },
  computing: {
    school: 'School of Engineering',
    program: 'Computer Science',
    degree: 'Bachelor of Science',
  },
  economics: {
    school: 'School of Social Sciences',
    program: 'Economics',
    degree: 'Bachelor of Arts',
  },
};

interface Identity {
  fullName: string;
  email: string;
}

const createIdentity = (fullName: string, mailbox: string): Identity => ({
  fullName,
  email: `${mailbox}@alderbrook.example`,
});

const createStudent = (
  studentNumber: string,
  {fullName, email}: Identity,
  program: keyof typeof PROGRAMS,
  appearance: Appearance | null,
) => ({
  id: `S${studentNumber}`,
  role: 'student',
  email,
  fullName,
  cardCode: `AU-${studentNumber.slice(4)}-${studentNumber.slice(2, 4)}`,
  studentNumber,
  staffNumber: '',
  ...PROGRAMS[program],
  appearance,
});

const createOfficer = (
  staffNumber: string,
  {fullName, email}: Identity,
  appearance: Appearance,
) => ({
  id: `E${staffNumber}`,
  role: 'staff',
  email,
  fullName,
  cardCode: `AU-${staffNumber.slice(2)}-ST`,
  staffNumber,
  school: 'Campus Safety',
  appearance,
});

export const PEOPLE = {
  student: createStudent('20481736', DEMO_LOGINS.student, 'computing', {
    skinTone: 'deep',
    hairstyle: 'afro',
    hairColor: 'black',
    accessory: 'earrings',
  }),
  classmate: createStudent('20482954', DEMO_LOGINS.classmate, 'computing', {
    skinTone: 'light',
    hairstyle: 'sidePart',
    hairColor: 'black',
    accessory: 'glasses',
  }),
  freshStudent: createStudent(
    '20790418',
    DEMO_LOGINS.freshStudent,
    'biology',
    null,
  ),
  suspendedStudent: createStudent(
    '20566203',
    DEMO_LOGINS.suspendedStudent,
    'economics',
    {skinTone: 'fair', hairstyle: 'curls', hairColor: 'blond'},
  ),
  officer: createOfficer('004127', DEMO_LOGINS.officer, {
    skinTone: 'tan',
    hairstyle: 'bun',
    hairColor: 'brown',
    accessory: 'earrings',
  }),
  freshOfficer: createOfficer('003865', DEMO_LOGINS.freshOfficer, {
    skinTone: 'deep',
    hairstyle: 'crop',
    hairColor: 'gray',
    accessory: 'beard',
  }),
};

export const OTHER_STUDENTS = [
  createStudent(
    '20485521',
    createIdentity('Priya Raman', 'priya.raman'),
    'computing',
    {skinTone: 'brown', hairstyle: 'long', hairColor: 'black'},
  ),
  createStudent(
    '20577840',
    createIdentity('Amira Yusuf', 'amira.yusuf'),
    'architecture',
    {skinTone: 'tan', hairstyle: 'headscarf', hairColor: 'black'},
  ),
  createStudent(
    '20563317',
    createIdentity('Mateo Álvarez', 'mateo.alvarez'),
    'economics',
    {
      skinTone: 'tan',
      hairstyle: 'sidePart',
      hairColor: 'brown',
      accessory: 'beard',
    },
  ),
  createStudent(
    '20658092',
    createIdentity('Siobhán O’Connell', 'siobhan.oconnell'),
    'biology',
    {
      skinTone: 'fair',
      hairstyle: 'long',
      hairColor: 'auburn',
      accessory: 'glasses',
    },
  ),
  createStudent(
    '20654469',
    createIdentity('Nguyễn Thu Hà', 'ha.nguyen'),
    'architecture',
    {skinTone: 'light', hairstyle: 'bob', hairColor: 'black'},
  ),
  createStudent(
    '20659175',
    createIdentity('Isaiah Brooks', 'isaiah.brooks'),
    'biology',
    {skinTone: 'brown', hairstyle: 'crop', hairColor: 'black'},
  ),
];

export const ALL_PEOPLE = [...Object.values(PEOPLE), ...OTHER_STUDENTS];
