import type { Feature } from '../core/feature';
import { renderOutputPreview } from './renderOutputPreview';
import { studioRoute } from './studioRoute';

export const studioFeature: Feature = {
  callables: [renderOutputPreview],
  routes: [studioRoute],
};
