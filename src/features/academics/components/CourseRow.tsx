import {StyleSheet, View} from 'react-native';

import {SPACE} from '@/shared/design-system';

import {ClassTimes} from './ClassTimes';
import {CourseName} from './CourseName';
import {CourseStripe} from './CourseStripe';
import type {EnrolledCourse} from '../model/courses';

interface CourseRowProps {
  course: EnrolledCourse;
  hasClassTimes: boolean;
}

export const CourseRow = ({course, hasClassTimes}: CourseRowProps) => (
  <View accessible style={styles.row}>
    <CourseStripe tone={course.tone}>
      <CourseName
        title={course.title}
        code={course.code}
        credits={course.credits}
      />
      {hasClassTimes && <ClassTimes course={course} />}
    </CourseStripe>
  </View>
);

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
});
