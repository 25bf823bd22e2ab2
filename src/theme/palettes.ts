export type Tone = 'info' | 'attention' | 'success' | 'error' | 'neutral';
export type Tint = 'amber' | 'red' | 'blue' | 'green' | 'purple';

interface ColorPair {
  foreground: string;
  background: string;
}

const LIGHT_COLORS = {
  text: '#0F172A',
  secondaryText: '#475569',
  placeholder: '#64748B',
  surface: '#FFFFFF',
  background: '#F8FAFC',
  inverseSurface: '#0F172A',
  divider: '#E2E8F0',
  inputBorder: '#64748B',
  accent: '#FFB800',
  onAccent: '#0F172A',
  accentTint: '#FFFBEB',
  link: '#B45309',
  success: '#047857',
  error: '#B91C1C',
  scrim: '#020617',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ColorPair>;
  tints: Record<Tint, ColorPair>;
}

const LIGHT_TINTS = {
  amber: { foreground: '#92400E', background: '#FEF3C7' },
  red: { foreground: '#991B1B', background: '#FEE2E2' },
  blue: { foreground: '#1E40AF', background: '#DBEAFE' },
  green: { foreground: '#065F46', background: '#D1FAE5' },
  purple: { foreground: '#5B21B6', background: '#EDE9FE' },
};

const DARK_TINTS = {
  amber: { foreground: '#FCD34D', background: '#43320F' },
  red: { foreground: '#FECACA', background: '#531D24' },
  blue: { foreground: '#BFDBFE', background: '#1B3366' },
  green: { foreground: '#A7F3D0', background: '#0C4034' },
  purple: { foreground: '#DDD6FE', background: '#38256E' },
};

function createTones(
  tints: Theme['tints'],
  neutral: ColorPair,
): Theme['tones'] {
  return {
    info: tints.blue,
    attention: tints.amber,
    success: tints.green,
    error: tints.red,
    neutral,
  };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tints: LIGHT_TINTS,
  tones: createTones(LIGHT_TINTS, {
    foreground: '#334155',
    background: '#F1F5F9',
  }),
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    text: '#F8FAFC',
    secondaryText: '#CBD5E1',
    placeholder: '#94A3B8',
    surface: '#0F172A',
    background: '#080E1C',
    inverseSurface: '#1E293B',
    divider: '#2B384E',
    inputBorder: '#8190A7',
    accentTint: '#292516',
    link: '#FFB800',
    success: '#34D399',
    error: '#FCA5A5',
  },
  tints: DARK_TINTS,
  tones: createTones(DARK_TINTS, {
    foreground: '#E2E8F0',
    background: '#273449',
  }),
};

/** For content on `inverseSurface`, which is dark in both color schemes. */
export const INVERSE_THEME: Theme = {
  ...DARK_THEME,
  colors: { ...DARK_THEME.colors, surface: '#1E293B', divider: '#334155' },
  tones: {
    ...LIGHT_THEME.tones,
    neutral: { foreground: '#F8FAFC', background: '#334155' },
  },
};

/** Scanners need dark modules on a light ground in both color schemes. */
export const QR_COLORS: ColorPair = {
  foreground: '#000000',
  background: '#FFFFFF',
};

export const FLOATING_SHADOW = '0 4px 12px rgba(15, 23, 42, 0.12)';
