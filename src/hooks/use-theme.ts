import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/config/theme';

/** The device's color scheme. A subtree, such as a call screen, can override it. */
export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useTheme(): Theme {
  return useContext(ColorSchemeContext) === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook for the current theme's style sheet. A sheet is built on first use, not at startup. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) =>
    StyleSheet.create(buildStyles(theme)),
  );

  return function useStyles() {
    return getStyles(useTheme());
  };
}
