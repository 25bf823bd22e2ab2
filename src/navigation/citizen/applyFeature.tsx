import type { Feature } from '../feature';

export const applyFeature: Feature = {};
