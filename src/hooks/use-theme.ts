import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/config/theme';

/** The device's color scheme. A subtree, such as a call screen, can override it. */
export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useTheme(): Theme {
  return useContext(ColorSchemeContext) === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
