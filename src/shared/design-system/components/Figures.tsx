import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SPACE, type Tone} from '../tokens';
import {AppText} from './AppText';

/** The part of the row that the tiles share equally. The rest covers the gaps. */
const SHARED_WIDTH_PERCENT = 94;

interface FiguresProps {
  figures: {label: string; value: string | number; tone: Tone}[];
}

/** A row of tinted tiles, each with a large number. It wraps under large text. */
export const Figures = ({figures}: FiguresProps) => {
  const {tones} = useTheme();
  const minWidth = `${SHARED_WIDTH_PERCENT / figures.length}%` as const;

  return (
    <View style={styles.row}>
      {figures.map(({label, value, tone}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, {backgroundColor: tones[tone].tint, minWidth}]}>
          <AppText variant="title" color={tone} isTabular>
            {value}
          </AppText>
          <AppText variant="caption" weight="semiBold" color={tone}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  tile: {
    borderRadius: CORNERS.inner,
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACE.md,
  },
});
