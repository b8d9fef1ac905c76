import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Theme, type ThemeColors, THEMES } from '../constants/theme.constants';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each colour scheme once, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(defineStyles(THEMES.light.colors)),
    dark: StyleSheet.create(defineStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return sheets[useTheme().colorScheme];
  };
}
