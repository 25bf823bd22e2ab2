export const VARIANTS = ['citizen', 'workflow'] as const;
export const PLATFORMS = ['android', 'ios'] as const;

export type Variant = (typeof VARIANTS)[number];
export type Platform = (typeof PLATFORMS)[number];
