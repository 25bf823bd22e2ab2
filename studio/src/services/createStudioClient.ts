import { FUNCTIONS_REGION } from '@arzi/domain';
import type { FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { createFirebaseClient } from '../../../src/services/firebaseClient';

export function createStudioClient(firebaseOptions: FirebaseOptions) {
  return createFirebaseClient({
    appName: 'studio',
    firebaseOptions,
    region: FUNCTIONS_REGION,
    persistence: browserLocalPersistence,
  });
}
