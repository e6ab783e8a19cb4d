import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/config/theme';

/** Overrides the device's color scheme for a subtree, such as a call screen. */
export const ColorSchemeContext = createContext<'light' | 'dark' | null>(null);

export function useTheme(): Theme {
  const deviceScheme = useColorScheme();
  const scheme = useContext(ColorSchemeContext) ?? deviceScheme;

  return scheme === 'dark' ? darkTheme : lightTheme;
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
