import type { Firestore } from 'firebase-admin/firestore';
import type { AssessmentSystem } from '../../functions/src/providers/assessment';
import { deliverMessage } from './fakeState';

export function createFakeAssessment(firestore: Firestore): AssessmentSystem {
  return {
    sendFeedback: ({ applicationNumber, rating, comment }, idempotencyKey) =>
      deliverMessage(
        firestore,
        {
          provider: 'assessment',
          recipient: applicationNumber,
          text: `${rating}/5 ${comment}`,
        },
        idempotencyKey,
      ),
  };
}
