import {RowGroup, Section} from '@/shared/design-system';

import {CourseRow} from './CourseRow';
import {useTimetable} from '../hooks/useTimetable';

interface CourseListProps {
  hasClassTimes?: boolean;
}

export const CourseList = ({hasClassTimes = false}: CourseListProps) => {
  const {courses} = useTimetable();
  if (courses.length === 0) {
    return null;
  }
  return (
    <Section title="Courses">
      <RowGroup>
        {courses.map(course => (
          <CourseRow
            key={course.id}
            course={course}
            hasClassTimes={hasClassTimes}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
