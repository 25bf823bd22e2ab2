import type { Firestore } from 'firebase-admin/firestore';
import type { WebServiceClient } from '../../functions/src/providers/webService';
import { deliverMessage } from './fakeState';

/** The sample property-tax lookup. A property number that ends in 9 owes ₹4,200. */
export function createFakeWebService(firestore: Firestore): WebServiceClient {
  return {
    async post(url, body, idempotencyKey) {
      await deliverMessage(
        firestore,
        { provider: 'webService', recipient: url, text: JSON.stringify(body) },
        idempotencyKey,
      );
      return {
        dues: { amount: String(body.propertyNumber).endsWith('9') ? 4200 : 0 },
      };
    },
  };
}
