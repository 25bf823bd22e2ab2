import {
  applicationSchema,
  getSubscriptionPath,
  listSubscribedChannels,
  subscriptionSchema,
} from '@arzi/domain';
import { requireRecord } from '../core/records';
import { handleJob } from '../jobs/jobType';
import { alertApplicantJob, alertWalkInJob } from './alertJobs';
import { composeWalkInSms, getApplicationValues } from './composeText';
import { deliverAlert } from './deliverAlert';
import { MAX_MESSAGE_ATTEMPTS } from './deliveryHandlers';

export const alertApplicant = handleJob(alertApplicantJob, {
  async run(context, { applicationId, kind, at }) {
    const application = await requireRecord(
      context,
      `applications/${applicationId}`,
      applicationSchema,
    );
    const { applicantUid: uid, tenantId } = application;
    if (uid === null) {
      return;
    }
    const subscriptionPath = getSubscriptionPath(uid, {
      targetType: 'application',
      targetId: applicationId,
    });
    const snapshot = await context.firestore.doc(subscriptionPath).get();
    // The owner writes this document, so a malformed one counts as absent.
    const subscription = subscriptionSchema.safeParse(snapshot.data()).data;
    await deliverAlert(context, {
      tenantId,
      uid,
      eventKey: context.jobId,
      audience: 'citizen',
      kind,
      at,
      link: { type: 'application', id: applicationId },
      channels: listSubscribedChannels('application', subscription),
      getValues: language => getApplicationValues(application, language),
    });
  },
});

export const alertWalkIn = handleJob(alertWalkInJob, {
  maxAttempts: MAX_MESSAGE_ATTEMPTS,
  async run(context, { applicationId, kind }) {
    const application = await requireRecord(
      context,
      `applications/${applicationId}`,
      applicationSchema,
    );
    if (application.applicantMobile !== null) {
      await context.providers.sms.send(
        application.applicantMobile,
        composeWalkInSms(application, kind),
        context.jobId,
      );
    }
  },
});
