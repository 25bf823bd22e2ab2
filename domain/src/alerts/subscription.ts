import { z } from 'zod';
import { formatVersionSchema, idSchema } from '../common/primitives';
import type { QuerySpec } from '../common/query';

export const CHANNELS = ['push', 'sms', 'email'] as const;
export const channelSchema = z.enum(CHANNELS);
export type Channel = z.infer<typeof channelSchema>;

/** For officials, and for an applicant who has not chosen. */
export const DEFAULT_CHANNELS: Channel[] = ['push'];

/** `users/{uid}/subscriptions/{targetType}_{targetId}` */
export const subscriptionSchema = z.object({
  formatVersion: formatVersionSchema,
  id: z.string(),
  uid: idSchema,
  targetType: z.enum(['service', 'application']),
  targetId: idSchema,
  /** The service's name as the owner saw it. */
  targetName: z.string(),
  /** With none, an application's alerts reach only the inbox. */
  channels: z.array(channelSchema),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
type SubscriptionTarget = Pick<Subscription, 'targetType' | 'targetId'>;

export function getSubscriptionId(target: SubscriptionTarget): string {
  return `${target.targetType}_${target.targetId}`;
}

export function getSubscriptionPath(
  uid: string,
  target: SubscriptionTarget,
): string {
  return `users/${uid}/subscriptions/${getSubscriptionId(target)}`;
}

/** An application is followed by default; a service is not. */
export function listSubscribedChannels(
  targetType: Subscription['targetType'],
  subscription: Subscription | null | undefined,
): Channel[] {
  return (
    subscription?.channels ??
    (targetType === 'application' ? DEFAULT_CHANNELS : [])
  );
}

export function createSubscriptionsQuery(uid: string): QuerySpec {
  return {
    collection: `users/${uid}/subscriptions`,
    orderBy: [['targetType', 'desc']],
  };
}

export function createServiceSubscribersQuery(
  serviceId: string,
  afterUid: string,
): QuerySpec {
  return {
    collection: 'subscriptions',
    isCollectionGroup: true,
    filters: [
      ['targetType', '==', 'service'],
      ['targetId', '==', serviceId],
      ['uid', '>', afterUid],
    ],
    orderBy: [['uid', 'asc']],
  };
}
