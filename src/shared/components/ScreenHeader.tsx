import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, IconButton, SIZES, SPACE, useTheme} from '../design-system';
import {useAppNavigation} from '../navigation';

interface ScreenHeaderProps {
  title: ReactNode;
  hasBackButton: boolean;
  /** Marks the edge that scrolled content disappears under. */
  hasDivider: boolean;
  status?: ReactNode;
  children?: ReactNode;
}

export const ScreenHeader = ({
  title,
  hasBackButton,
  hasDivider,
  status,
  children,
}: ScreenHeaderProps) => {
  const navigation = useAppNavigation();
  const {colors} = useTheme();
  const borderColor = hasDivider ? colors.line : colors.page;

  return (
    <View style={[styles.header, {borderColor}]}>
      <View style={styles.bar}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label="Back"
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant={hasBackButton ? 'heading2' : 'title'}
              maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {children}
      </View>
      <View style={styles.status}>{status}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: SIZES.touchTarget,
  },
  back: {marginLeft: -SPACE.md},
  title: {flex: 1},
  // Reserves a line, so the content does not move when the status appears.
  status: {minHeight: 20},
});
