import type { Firestore } from 'firebase-admin/firestore';
import {
  createPushGateway,
  type PushGateway,
} from '../../functions/src/providers/push';
import { deliverMessage } from './fakeState';

/** Records each send, obeys `setOutage`, then delivers as production does. */
export function createFakePush(firestore: Firestore): PushGateway {
  const gateway = createPushGateway(firestore);
  return {
    async send(uid, title, body, notificationId) {
      await deliverMessage(
        firestore,
        { provider: 'push', recipient: uid, text: `${title}\n${body}` },
        notificationId,
      );
      await gateway.send(uid, title, body, notificationId);
    },
  };
}
