import type { Feature } from '../core/feature';
import { confirmESign, startESign } from './signingSession';

export const eSignFeature: Feature = { callables: [startESign, confirmESign] };
