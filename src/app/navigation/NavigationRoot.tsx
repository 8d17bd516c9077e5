import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {StatusBar} from 'react-native';

import {useTheme, type Theme} from '@/shared/design-system';

const createNavigationTheme = ({isDark, colors, tones}: Theme) => {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.page,
      border: colors.line,
      card: colors.card,
      primary: tones.brand.color,
      text: colors.text,
    },
  };
};

interface NavigationRootProps {
  children: ReactNode;
}

export const NavigationRoot = ({children}: NavigationRootProps) => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
};
