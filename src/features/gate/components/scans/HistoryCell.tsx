import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CORNERS, SPACE, useTheme} from '@/shared/design-system';

interface HistoryCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, because a virtualized list cannot use `RowGroup`. */
export const HistoryCell = ({isFirst, isLast, children}: HistoryCellProps) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.card, borderColor: colors.line},
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {borderTopWidth: 0, borderWidth: StyleSheet.hairlineWidth},
  first: {
    borderTopLeftRadius: CORNERS.card,
    borderTopRightRadius: CORNERS.card,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  last: {
    borderBottomLeftRadius: CORNERS.card,
    borderBottomRightRadius: CORNERS.card,
    marginBottom: SPACE.md,
  },
});
