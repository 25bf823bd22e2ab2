import { getChannelAddress, getNotificationPath } from '@arzi/domain';
import { handleJob } from '../jobs/jobType';
import { composeEmail, composeSms } from './composeText';
import {
  closeDelivery,
  expirePushJob,
  readRecipientAndNotification,
  sendMessageJob,
} from './deliverAlert';

/** The first attempt and two retries. */
export const MAX_MESSAGE_ATTEMPTS = 3;

export const sendMessage = handleJob(sendMessageJob, {
  maxAttempts: MAX_MESSAGE_ATTEMPTS,
  async run(context, { channel, ...key }) {
    const { providers, firestore, jobId } = context;
    const [user, notification] = await readRecipientAndNotification(
      context,
      key,
    );
    if (user === null || notification?.deliveries[channel] !== 'pending') {
      return;
    }
    const address = getChannelAddress(user, channel);
    if (address === null) {
      await closeDelivery(context, key, channel);
      return;
    }
    if (channel === 'sms') {
      await providers.sms.send(address, composeSms(notification), jobId);
    } else {
      const email = composeEmail(user.language, notification);
      await providers.email.send({ to: address, ...email }, jobId);
    }
    await firestore
      .doc(getNotificationPath(key))
      .update(`deliveries.${channel}`, 'sent');
  },
  onExhausted: (context, { channel, ...key }) =>
    closeDelivery(context, key, channel),
});

export const expirePush = handleJob(expirePushJob, {
  run: (context, key) => closeDelivery(context, key, 'push'),
});
