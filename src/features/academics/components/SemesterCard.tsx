import {StyleSheet, View} from 'react-native';

import {AppText, Card, ProgressBar, SPACE} from '@/shared/design-system';
import {useProfile, useToday} from '@/shared/hooks';

import {summarizeSemester} from '../model/semester';

interface SemesterCardProps {
  onPress?: () => void;
}

export const SemesterCard = ({onPress}: SemesterCardProps) => {
  const {semester} = useProfile();
  const today = useToday();
  const {isInProgress, elapsedFraction, title, captions} = summarizeSemester(
    semester,
    today,
  );

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <AppText variant="heading3" style={styles.text}>
          {title}
        </AppText>
        {isInProgress && (
          <AppText variant="heading3" color="brand" isTabular>
            {Math.round(elapsedFraction * 100)}%
          </AppText>
        )}
      </View>
      <ProgressBar label="Semester progress" fraction={elapsedFraction} />
      <View style={styles.line}>
        {captions.map(caption => (
          <AppText
            key={caption}
            variant="bodySmall"
            color="secondary"
            style={styles.text}>
            {caption}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACE.sm},
  line: {
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1},
});
