import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACE} from '../tokens';
import {AppText} from './AppText';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export const Section = ({title, trailing, children}: SectionProps) => (
  <View style={styles.section}>
    <View style={styles.header}>
      <AppText role="heading" variant="heading3" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: SPACE.md},
  header: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: {flexShrink: 1},
});
