import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Firestore } from 'firebase-admin/firestore';
import { createDocumentEngine } from '../../functions/src/documents/documentEngine';
import type { Providers } from '../../functions/src/providers';
import { loadDevelopmentKeys } from '../keys/loadDevelopmentKeys';
import { createFakeAssessment } from './fakeAssessment';
import { createFakeDashboard } from './fakeDashboard';
import { createFakeEmail } from './fakeEmail';
import { createFakeESign } from './fakeESign';
import { createFakeIdentity } from './fakeIdentity';
import { createFakeLocker } from './fakeLocker';
import { createFakePush } from './fakePush';
import { createFakePayments } from './fakePayments';
import { createDevClock, deliverMessage } from './fakeState';
import { createFakeWebService } from './fakeWebService';

// This file and its bundle under build/ are both two directories deep.
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function createDevProviders(firestore: Firestore): Providers {
  return {
    clock: createDevClock(firestore),
    hashKey: 'development-hash-key',
    assessment: createFakeAssessment(firestore),
    dashboard: createFakeDashboard(firestore),
    documentEngine: createDocumentEngine(
      path.join(ROOT_DIRECTORY, 'functions/assets'),
      () => loadDevelopmentKeys(ROOT_DIRECTORY),
    ),
    email: createFakeEmail(firestore),
    eSign: createFakeESign(firestore),
    identity: createFakeIdentity(firestore),
    locker: createFakeLocker(firestore),
    push: createFakePush(firestore),
    payments: createFakePayments(firestore),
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
