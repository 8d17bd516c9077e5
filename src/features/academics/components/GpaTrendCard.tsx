import {StyleSheet, View} from 'react-native';

import {AppText, Card, SPACE} from '@/shared/design-system';
import type {RecordEntry} from '@contract';

import {GpaPlot} from './GpaPlot';
import {listTermGpas} from '../model/gpaPlot';

interface GpaTrendCardProps {
  records: RecordEntry[];
}

/** Renders nothing until two terms have a GPA. */
export const GpaTrendCard = ({records}: GpaTrendCardProps) => {
  const terms = listTermGpas(records);
  if (terms.length < 2) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading3">
        GPA by term
      </AppText>
      <GpaPlot terms={terms} />
      <View aria-hidden style={styles.termNames}>
        <AppText variant="caption" color="secondary" style={styles.firstTerm}>
          {terms.at(0)?.semesterName}
        </AppText>
        <AppText variant="caption" color="secondary" style={styles.lastTerm}>
          {terms.at(-1)?.semesterName}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACE.xs},
  termNames: {flexDirection: 'row', gap: SPACE.lg},
  firstTerm: {flex: 1},
  lastTerm: {flex: 1, textAlign: 'right'},
});
