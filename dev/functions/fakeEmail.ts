import type { Firestore } from 'firebase-admin/firestore';
import type { EmailGateway } from '../../functions/src/providers/email';
import { deliverMessage } from './fakeState';

export function createFakeEmail(firestore: Firestore): EmailGateway {
  return {
    send: ({ to, subject, text }, idempotencyKey) =>
      deliverMessage(
        firestore,
        { provider: 'email', recipient: to, text: `${subject}\n${text}` },
        idempotencyKey,
      ),
  };
}
