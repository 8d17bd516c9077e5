import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACE} from '@/shared/design-system';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons that fill one line, and stack under large text. */
export const ButtonRow = ({children}: ButtonRowProps) => (
  <View style={styles.row}>
    {Children.map(
      children,
      button => button && <View style={styles.cell}>{button}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  cell: {flexGrow: 1, justifyContent: 'center', maxWidth: '100%'},
});
