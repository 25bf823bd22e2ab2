export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  badge: 6,
  control: 8,
  card: 12,
  feature: 16,
  sheet: 24,
  full: 999,
} as const;

export const CONTROL_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 48;

/** Text outside the scroll view must leave room for the body. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export type SpacingName = keyof typeof SPACING;
export const SCRIM_OPACITY = 0.6;
