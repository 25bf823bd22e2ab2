import type { Firestore } from 'firebase-admin/firestore';
import type { DocumentLocker } from '../../functions/src/providers/locker';
import { deliverMessage } from './fakeState';

export function createFakeLocker(firestore: Firestore): DocumentLocker {
  return {
    pushDocument: (document, idempotencyKey) =>
      deliverMessage(
        firestore,
        {
          provider: 'locker',
          recipient: document.beneficiary.name,
          text: `${document.title} ${document.applicationNumber} ${document.url}`,
        },
        idempotencyKey,
      ),
  };
}
