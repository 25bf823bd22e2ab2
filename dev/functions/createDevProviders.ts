import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import type { Providers } from '../../functions/src/providers';
import { createDevClock, deliverMessage } from './fakeState';
import { createFakeWebService } from './fakeWebService';

export function createDevProviders(firestore: Firestore): Providers {
  return {
    clock: createDevClock(firestore),
    hashKey: 'development-hash-key',
    sms: {
      send: (mobile, text, idempotencyKey = randomUUID()) =>
        deliverMessage(
          firestore,
          { provider: 'sms', recipient: mobile, text },
          idempotencyKey,
        ),
    },
    webService: createFakeWebService(firestore),
  };
}
