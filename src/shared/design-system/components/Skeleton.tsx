import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SPACE} from '../tokens';
import {Card} from './Card';

/** A taller card has a block under its first row. */
const MAX_SINGLE_ROW_HEIGHT = 120;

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
          <View style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.shortLine, fill]} />
            </View>
          </View>
          {height > MAX_SINGLE_ROW_HEIGHT && (
            <View style={[styles.block, fill]} />
          )}
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: SPACE.md},
  card: {justifyContent: 'center'},
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACE.md},
  block: {borderRadius: CORNERS.inner, flex: 1},
  tile: {borderRadius: CORNERS.inner, height: 40, width: 40},
  lines: {flex: 1, gap: SPACE.sm},
  line: {borderRadius: CORNERS.pill, height: 14, width: '80%'},
  shortLine: {width: '45%'},
});
