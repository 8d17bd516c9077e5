export const DEMO_PASSWORD = 'lanyard-demo';

export const DEMO_LOGINS = {
  student: {
    email: 'maya.okafor@alderbrook.example',
    fullName: 'Maya Okafor',
    description: 'Final-year student with classes, tickets and a booking',
  },
  classmate: {
    email: 'daniel.kim@alderbrook.example',
    fullName: 'Daniel Kim',
    description: 'Second student, with a used and a cancelled ticket',
  },
  freshStudent: {
    email: 'noor.haddad@alderbrook.example',
    fullName: 'Noor Haddad',
    description: 'New student with no photo, classes or tickets',
  },
  suspendedStudent: {
    email: 'felix.brandt@alderbrook.example',
    fullName: 'Felix Brandt',
    description: 'Student whose card is suspended',
  },
  officer: {
    email: 'rosa.delgado@alderbrook.example',
    fullName: 'Rosa Delgado',
    description: 'Gate officer',
  },
  freshOfficer: {
    email: 'samuel.adeyemi@alderbrook.example',
    fullName: 'Samuel Adeyemi',
    description: 'Gate officer with no scans',
  },
} as const;
