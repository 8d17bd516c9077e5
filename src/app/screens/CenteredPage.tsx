import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SPACE, useTheme} from '@/shared/design-system';

interface CenteredPageProps {
  children: ReactNode;
}

/** The layout of the screens that show outside any navigator. */
export const CenteredPage = ({children}: CenteredPageProps) => {
  const {colors} = useTheme();

  return (
    <ScrollView
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      style={{backgroundColor: colors.page}}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2 * SPACE.xxl,
  },
});
