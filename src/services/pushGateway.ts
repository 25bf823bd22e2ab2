import {
  createOfferedPushesQuery,
  notificationSchema,
  type AlertNotification,
} from '@arzi/domain';
import type { Unsubscribe } from '../device/types';
import { createDatabaseService } from './databaseService';
import type { FirebaseClient } from './firebaseClient';

export type PushMessage = Pick<
  AlertNotification,
  'id' | 'uid' | 'audience' | 'title' | 'body' | 'link'
>;

/** The app's half of push. The server's half has `send`. */
export interface PushGateway {
  /** Resolves to the token that the server stores on the user. */
  register(uid: string): Promise<string>;
  /** Reports each message of the signed-in account once. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** There is no push vendor: while the app runs, it watches the account's notification documents. */
export function createPushGateway(client: FirebaseClient): PushGateway {
  const database = createDatabaseService(client.firestore);
  return {
    register: async uid => `inbox:${uid}`,
    onMessage(listener) {
      const uid = client.auth.currentUser?.uid;
      if (uid === undefined) {
        return () => {};
      }
      let reportedIds = new Set<string>();
      return database.watchQuery(
        createOfferedPushesQuery(uid),
        notificationSchema,
        undefined,
        {
          onData(messages) {
            messages.filter(({ id }) => !reportedIds.has(id)).forEach(listener);
            reportedIds = new Set(messages.map(({ id }) => id));
          },
          // A push that does not arrive is not acknowledged, so the server falls back.
          onUnreachable() {},
          onError() {},
        },
      );
    },
  };
}
