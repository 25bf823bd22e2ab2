import type { Feature } from '../core/feature';
import { claimApplication } from './claimApplication';
import { getCollectionCode, startCollection } from './kioskCollection';
import { recordHandover } from './recordHandover';

export const operatorsFeature: Feature = {
  callables: [
    claimApplication,
    getCollectionCode,
    startCollection,
    recordHandover,
  ],
};
