import {createCourse, createSession} from './builders';
import {joinCourses} from '../courses';

const listTones = courseCount => {
  const courses = Array.from({length: courseCount}, (_, index) =>
    createCourse(`course-${index}`),
  );
  const sessions = courses.map(({id}) => ({
    ...createSession(1, '09:00', '10:00'),
    courseId: id,
  }));
  return joinCourses(courses, sessions).map(({tone}) => tone);
};

describe('joinCourses', () => {
  test('gives eight courses eight colours', () => {
    expect(new Set(listTones(8)).size).toBe(8);
  });

  test('repeats the colours from the ninth course', () => {
    expect(listTones(12).slice(8)).toEqual(listTones(4));
  });

  test('keeps a course with no class times, in gray', () => {
    expect(joinCourses([createCourse('thesis')], [])).toMatchObject([
      {id: 'thesis', tone: 'gray', sessions: []},
    ]);
  });

  test("orders a course's sessions through the week", () => {
    const mondayMorning = createSession(1, '09:00', '10:00');
    const mondayEvening = createSession(1, '18:00', '19:00');
    const friday = createSession(5, '08:00', '09:00');

    const [course] = joinCourses(
      [createCourse('course')],
      [friday, mondayEvening, mondayMorning],
    );

    expect(course.sessions).toEqual([mondayMorning, mondayEvening, friday]);
  });
});
