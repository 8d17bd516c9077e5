import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton, SPACE, useTheme} from '../design-system';
import type {CallableQuery} from '../hooks';
import {LastUpdated} from './LastUpdated';
import {ScreenHeader} from './ScreenHeader';

export interface ScreenFrameProps {
  title: ReactNode;
  hasBackButton?: boolean;
  headerAction?: ReactNode;
  /** The screen's main data. Adds "last updated", pull to refresh and a Refresh button. */
  query?: CallableQuery<unknown>;
  /** Replaces `query.refetch`, for a screen that shows several queries. */
  onRefresh?: () => Promise<unknown>;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Renders a ScrollView or a virtualized list with `scrollProps`. */
  children: (scrollProps: ScrollViewProps) => ReactNode;
}

export const ScreenFrame = ({
  title,
  hasBackButton = false,
  headerAction,
  query,
  onRefresh = query?.refetch,
  footer,
  children,
}: ScreenFrameProps) => {
  const {colors, tones} = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = {
    paddingBottom: (hasTabBar ? 0 : insets.bottom) + SPACE.md,
  };
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {backgroundColor: colors.page, paddingTop: insets.top},
      ]}>
      <ScreenHeader
        title={title}
        hasBackButton={hasBackButton}
        hasDivider={isScrolled}
        status={query && <LastUpdated query={query} />}>
        {onRefresh && (
          <IconButton
            icon="refresh"
            label="Refresh"
            color="secondary"
            isLoading={isRefreshing}
            onPress={handleRefresh}
            style={!headerAction && styles.lastAction}
          />
        )}
        {headerAction}
      </ScreenHeader>
      {children({
        contentContainerStyle: [styles.content, !footer && bottomPadding],
        keyboardShouldPersistTaps: 'handled',
        onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
        refreshControl: onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            colors={[colors.brandSurface]}
            tintColor={tones.brand.color}
          />
        ),
        // Lets a hardware keyboard scroll a screen that has no controls.
        tabIndex: 0,
      })}
      {footer && (
        <View
          style={[
            styles.footer,
            bottomPadding,
            {backgroundColor: colors.card, borderColor: colors.line},
          ]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  // Aligns the icon, not its touch target, with the page margin.
  lastAction: {marginRight: -SPACE.md},
  content: {flexGrow: 1, paddingBottom: SPACE.lg, paddingHorizontal: SPACE.lg},
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
});
