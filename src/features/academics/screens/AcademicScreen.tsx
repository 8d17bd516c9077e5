import {StyleSheet, View} from 'react-native';

import {Screen} from '@/shared/components';
import {MessageCard, SPACE} from '@/shared/design-system';
import {useProfile, useProfileQuery} from '@/shared/hooks';

import {CourseList} from '../components/CourseList';
import {SemesterCard} from '../components/SemesterCard';
import {StandingFigures} from '../components/StandingFigures';

export const AcademicScreen = () => {
  const query = useProfileQuery();
  const {courses} = useProfile();

  return (
    <Screen title="Academic" hasBackButton query={query}>
      <View style={styles.summary}>
        <SemesterCard />
        <StandingFigures hasCurrentCredits />
      </View>
      <CourseList />
      {courses.length === 0 && (
        <MessageCard
          icon="book-outline"
          title="No courses yet."
          message="Courses appear here once you enroll through the university portal."
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {gap: SPACE.md},
});
