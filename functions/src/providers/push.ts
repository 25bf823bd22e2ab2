import { getNotificationPath } from '@arzi/domain';
import type { Firestore } from 'firebase-admin/firestore';

/** The server's half of push. The app's half has `register` and `onMessage`. */
export interface PushGateway {
  /** The app acknowledges `notificationId` once it has shown the message. Throws on failure. */
  send(
    uid: string,
    title: string,
    body: string,
    notificationId: string,
  ): Promise<void>;
}

/** There is no push vendor: the running app watches for the flag, and reads the text beside it. */
export function createPushGateway(firestore: Firestore): PushGateway {
  return {
    async send(uid, _title, _body, id) {
      await firestore
        .doc(getNotificationPath({ uid, id }))
        .update({ isPushOffered: true });
    },
  };
}
