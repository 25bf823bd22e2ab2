import { kebabCase } from 'es-toolkit';
import {
  DARK_THEME,
  FLOATING_SHADOW,
  INVERSE_THEME,
  LIGHT_THEME,
} from '../../../src/theme/palettes';

function setVariables(prefix: string, values: object): void {
  for (const [name, value] of Object.entries(values)) {
    const variableName = `${prefix}${kebabCase(name)}`;
    if (typeof value === 'string') {
      document.documentElement.style.setProperty(variableName, value);
    } else {
      setVariables(`${variableName}-`, value);
    }
  }
}

/** Exposes the phone app's palette as CSS variables, such as `--accent-tint` and `--tone-error-background`. */
export function applyTheme(): void {
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  function applyPalette() {
    const { colors, tones, tints } = darkScheme.matches
      ? DARK_THEME
      : LIGHT_THEME;
    setVariables('--', {
      ...colors,
      tone: tones,
      tint: tints,
      panel: INVERSE_THEME.colors,
      shadow: FLOATING_SHADOW,
    });
  }
  applyPalette();
  darkScheme.addEventListener('change', applyPalette);
}
