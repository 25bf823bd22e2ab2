import type { Feature } from '../core/feature';
import { verifyIdentity } from './verifyIdentity';

export const identityFeature: Feature = { callables: [verifyIdentity] };
