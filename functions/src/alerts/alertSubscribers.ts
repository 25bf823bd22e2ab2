import {
  createServiceSubscribersQuery,
  formatPaise,
  localizeText,
  serviceSchema,
  subscriptionSchema,
} from '@arzi/domain';
import pMap from 'p-map';
import { buildQuery, requireRecord } from '../core/records';
import { enqueueJobOnce } from '../jobs/enqueueJobOnce';
import { createJobRequest, handleJob } from '../jobs/jobType';
import { alertSubscribersJob } from './alertJobs';
import { deliverAlert } from './deliverAlert';

export const SUBSCRIBERS_PER_JOB = 100;

/** Alerts one page of subscribers. A full page starts the job for the next one. */
export const alertSubscribers = handleJob(alertSubscribersJob, {
  async run(context, payload) {
    const { eventId, serviceId, kind, feePaise, afterUid } = payload;
    const [{ tenantId, name }, page] = await Promise.all([
      requireRecord(context, `services/${serviceId}`, serviceSchema),
      buildQuery(context, createServiceSubscribersQuery(serviceId, afterUid))
        .limit(SUBSCRIBERS_PER_JOB)
        .get(),
    ]);
    if (page.size === SUBSCRIBERS_PER_JOB) {
      const lastUid = String(page.docs.at(-1)?.get('uid'));
      await enqueueJobOnce(
        context,
        createJobRequest(alertSubscribersJob, {
          key: `${eventId}_${lastUid}`,
          tenantId,
          payload: { ...payload, afterUid: lastUid },
        }),
      );
    }
    // Owners write these documents, so a malformed one must not stop the rest.
    const subscriptions = page.docs.flatMap(
      snapshot => subscriptionSchema.safeParse(snapshot.data()).data ?? [],
    );
    await pMap(
      subscriptions,
      ({ uid, channels }) =>
        deliverAlert(context, {
          tenantId,
          uid,
          eventKey: eventId,
          audience: 'citizen',
          kind,
          link: { type: 'service', id: serviceId },
          channels,
          getValues: language => ({
            service: localizeText(name, language),
            fee: formatPaise(feePaise),
          }),
        }),
      { concurrency: 10, stopOnError: false },
    );
  },
});
