import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import type {CampusConfig} from '@contract';

import {createTheme, type Theme} from './tokens';

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  brandColors: CampusConfig['brandColors'];
  children: ReactNode;
}

export const ThemeProvider = ({brandColors, children}: ThemeProviderProps) => {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => createTheme(brandColors, isDark),
    [brandColors, isDark],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = (): Theme => {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme was called outside ThemeProvider');
  }
  return theme;
};
