import type { Feature } from '../core/feature';
import { reverseDebit } from './reverseDebit';
import { startTopUp } from './topUp';

export const walletFeature: Feature = {
  callables: [startTopUp],
  jobHandlers: [reverseDebit],
};
