import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../theme';

/** Applies the phone's light or dark theme, also to an overlay that opens from an `InverseSurface`. */
export function SystemTheme({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
