import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SPACE} from '../tokens';
import {Card} from './Card';

interface SkeletonProps {
  /** The height of each card that the loaded content will have. */
  cardHeights: number[];
}

export const Skeleton = ({cardHeights}: SkeletonProps) => {
  const fill = {backgroundColor: useTheme().colors.inset};

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, {height}]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: SPACE.md},
  card: {flexDirection: 'row', overflow: 'hidden'},
  tile: {borderRadius: CORNERS.inner, height: 40, width: 40},
  lines: {flex: 1, gap: SPACE.sm},
  line: {borderRadius: CORNERS.pill, height: 14, width: '80%'},
  shortLine: {width: '45%'},
});
