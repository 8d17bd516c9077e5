/** Each `name` is both the route and the title that the student sees. */
export const STUDENT_SERVICES = [
  {
    name: 'Academic',
    description: 'GPA, credits and courses',
    icon: 'school-outline',
    tone: 'purple',
  },
  {
    name: 'Schedule',
    description: 'Classes by day and week',
    icon: 'calendar-outline',
    tone: 'blue',
  },
  {
    name: 'Records',
    description: 'Grades of every term',
    icon: 'ribbon-outline',
    tone: 'pink',
  },
  {
    name: 'Courts',
    description: 'Book a sports court',
    icon: 'tennisball-outline',
    tone: 'orange',
  },
] as const;
