import {StyleSheet, View} from 'react-native';

import {AppText, SPACE} from '@/shared/design-system';
import type {RecordEntry} from '@contract';

import {CourseName} from './CourseName';

interface GradeRowProps {
  courseGrade: RecordEntry['grades'][number];
}

export const GradeRow = ({
  courseGrade: {courseCode, courseTitle, credits, grade},
}: GradeRowProps) => (
  <View accessible style={styles.row}>
    <View style={styles.course}>
      <CourseName title={courseTitle} code={courseCode} credits={credits} />
    </View>
    <AppText weight="bold" style={styles.grade}>
      {grade}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  // A long grade, such as "Incomplete" in large text, wraps below the course.
  row: {
    alignItems: 'center',
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  course: {flexBasis: '60%', flexGrow: 1},
  // The minimum width aligns the letters of "A" and "A-".
  grade: {flexShrink: 1, minWidth: 24},
});
