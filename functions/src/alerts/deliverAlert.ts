import {
  FORMAT_VERSION,
  PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS,
  findFallbackChannel,
  getErrorMessage,
  getNotificationPath,
  idSchema,
  listDeliveryChannels,
  notificationSchema,
  userSchema,
  type AlertKind,
  type AlertLink,
  type AlertNotification,
  type Audience,
  type Channel,
  type Language,
} from '@arzi/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { Context } from '../core/context';
import { hasGrpcStatus } from '../core/firestoreErrors';
import { deriveId } from '../core/keyedHash';
import { readRecord, type Reader } from '../core/records';
import {
  createJobRequest,
  defineJobType,
  enqueueJob,
  type Writer,
} from '../jobs/jobType';
import { composeAlert, type TextValues } from './composeText';

const notificationKeySchema = z.object({
  tenantId: z.string(),
  uid: idSchema,
  id: idSchema,
});
type NotificationKey = z.infer<typeof notificationKeySchema>;

export const sendMessageJob = defineJobType(
  'sendMessage',
  notificationKeySchema.extend({ channel: z.enum(['sms', 'email']) }),
);
export const expirePushJob = defineJobType('expirePush', notificationKeySchema);

interface Alert {
  tenantId: string;
  uid: string;
  /** One recipient gets one notification for each value. */
  eventKey: string;
  audience: Audience;
  kind: AlertKind;
  /** When the event happened, so that a delayed job keeps the inbox in order. */
  at?: string | null;
  link: AlertLink;
  channels: Channel[];
  getValues(language: Language): TextValues;
}

/** Either is null once the account has been deleted. */
export function readRecipientAndNotification(
  reader: Reader,
  key: NotificationKey,
) {
  return Promise.all([
    readRecord(reader, `users/${key.uid}`, userSchema),
    readRecord(reader, getNotificationPath(key), notificationSchema),
  ]);
}

function enqueueDelivery(
  context: Context,
  writer: Writer,
  { tenantId, uid, id }: NotificationKey,
  channel: Channel,
): void {
  const request = { key: `${id}_${channel}`, tenantId };
  const payload = { tenantId, uid, id };
  if (channel === 'push') {
    const job = createJobRequest(expirePushJob, { ...request, payload });
    enqueueJob(context, writer, job, PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS);
  } else {
    const job = createJobRequest(sendMessageJob, {
      ...request,
      payload: { ...payload, channel },
    });
    enqueueJob(context, writer, job);
  }
}

/**
 * Ends a pending delivery that cannot continue. Unless the recipient has the alert
 * or another channel still carries it, the next untried channel takes over.
 */
export function closeDelivery(
  context: Context,
  key: NotificationKey,
  channel: Channel,
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async transaction => {
    const [user, notification] = await readRecipientAndNotification(
      { firestore, transaction },
      key,
    );
    if (user === null || notification?.deliveries[channel] !== 'pending') {
      return;
    }
    const { acknowledged, read, audience } = notification;
    const deliveries = { ...notification.deliveries };
    deliveries[channel] =
      channel === 'push' && acknowledged ? 'sent' : 'failed';
    const needsFallback =
      !read && Object.values(deliveries).every(status => status === 'failed');
    const fallbackChannel =
      needsFallback &&
      findFallbackChannel(user, audience, Object.keys(deliveries));
    if (fallbackChannel) {
      deliveries[fallbackChannel] = 'pending';
      enqueueDelivery(context, transaction, key, fallbackChannel);
    }
    transaction.update(firestore.doc(getNotificationPath(key)), {
      deliveries,
      isPushOffered:
        deliveries.push === 'pending' && notification.isPushOffered,
    });
  });
}

/** Commits the notification with a job for each channel. Null if it exists or has no recipient. */
async function createNotification(
  context: Context,
  key: NotificationKey,
  alert: Alert,
): Promise<AlertNotification | null> {
  const [user, existing] = await readRecipientAndNotification(context, key);
  if (user === null || existing !== null) {
    return null;
  }
  const { audience, kind, link } = alert;
  const channels = listDeliveryChannels(user, audience, alert.channels);
  const notification: AlertNotification = {
    formatVersion: FORMAT_VERSION,
    id: key.id,
    uid: key.uid,
    audience,
    kind,
    ...composeAlert(user.language, kind, alert.getValues(user.language)),
    link,
    channel: channels[0] ?? null,
    deliveries: Object.fromEntries(channels.map(name => [name, 'pending'])),
    isPushOffered: false,
    acknowledged: false,
    read: false,
    at: alert.at ?? context.now.toISOString(),
  };
  const batch = context.firestore.batch();
  batch.create(context.firestore.doc(getNotificationPath(key)), notification);
  channels.forEach(channel => enqueueDelivery(context, batch, key, channel));
  try {
    await batch.commit();
    return notification;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) {
      return null;
    }
    throw error;
  }
}

/** Puts the alert in the inbox and starts its channels. Repeating the call does nothing. */
export async function deliverAlert(
  context: Context,
  alert: Alert,
): Promise<void> {
  const { tenantId, uid, eventKey } = alert;
  const id = deriveId(context, 'notification', uid, eventKey);
  const key = { tenantId, uid, id };
  const notification = await createNotification(context, key, alert);
  if (notification?.deliveries.push === undefined) {
    return;
  }
  try {
    const { title, body } = notification;
    await context.providers.push.send(uid, title, body, id);
  } catch (error) {
    logger.warn(`Push ${id} failed: ${getErrorMessage(error)}`);
    await closeDelivery(context, key, 'push');
  }
}
