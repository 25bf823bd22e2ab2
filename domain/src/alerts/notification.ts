import { z } from 'zod';
import { defineContract } from '../common/contract';
import {
  formatVersionSchema,
  idSchema,
  instantSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { channelSchema } from './subscription';

/** The variant that shows a notification. One account can use both. */
const audienceSchema = z.enum(['citizen', 'workflow']);
export type Audience = z.infer<typeof audienceSchema>;

const alertLinkSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['application', 'service', 'task']), id: idSchema }),
  z.object({ type: z.literal('queue') }),
]);
export type AlertLink = z.infer<typeof alertLinkSchema>;

/** `users/{uid}/notifications/{id}`. The owner writes only `read` and `acknowledged`. */
export const notificationSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  uid: idSchema,
  audience: audienceSchema,
  /** An `AlertKind`. Any string parses, so a new kind does not break an installed app. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  link: alertLinkSchema,
  /** The first channel that was tried; null for the inbox alone. */
  channel: channelSchema.nullable(),
  deliveries: z.partialRecord(
    channelSchema,
    z.enum(['pending', 'sent', 'failed']),
  ),
  /** True while the push gateway offers it to the running app. */
  isPushOffered: z.boolean(),
  /** The phone has shown the push. */
  acknowledged: z.boolean(),
  read: z.boolean(),
  at: instantSchema,
});
export type AlertNotification = z.infer<typeof notificationSchema>;

export function getNotificationPath({
  uid,
  id,
}: Pick<AlertNotification, 'uid' | 'id'>): string {
  return `users/${uid}/notifications/${id}`;
}

export function createInboxQuery(uid: string, audience: Audience): QuerySpec {
  return {
    collection: `users/${uid}/notifications`,
    filters: [['audience', '==', audience]],
    orderBy: [['at', 'desc']],
  };
}

export function createUnreadQuery(uid: string, audience: Audience): QuerySpec {
  return {
    collection: `users/${uid}/notifications`,
    filters: [
      ['audience', '==', audience],
      ['read', '==', false],
    ],
  };
}

export function createOfferedPushesQuery(uid: string): QuerySpec {
  return {
    collection: `users/${uid}/notifications`,
    filters: [
      ['isPushOffered', '==', true],
      ['acknowledged', '==', false],
    ],
  };
}

export const setPushTokenContract = defineContract({
  name: 'setPushToken',
  /** Null when the phone denies notifications. */
  request: z.object({ pushToken: z.string().min(1).max(4096).nullable() }),
  response: z.object({}),
});
