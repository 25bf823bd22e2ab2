import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT_THEME, type Theme } from './palettes';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook. `createStyles` runs once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(createStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
