import {
  applicationSchema,
  feedbackSchema,
  getFeedbackPath,
  idSchema,
} from '@arzi/domain';
import { z } from 'zod';
import { requireRecord } from '../core/records';
import { defineJobType, handleJob } from '../jobs/jobType';

export const sendToAssessmentJob = defineJobType(
  'sendToAssessment',
  z.object({ applicationId: idSchema }),
);

export const sendToAssessment = handleJob(sendToAssessmentJob, {
  async run(context, { applicationId }) {
    const path = getFeedbackPath(applicationId);
    const [feedback, application] = await Promise.all([
      requireRecord(context, path, feedbackSchema),
      requireRecord(
        context,
        `applications/${applicationId}`,
        applicationSchema,
      ),
    ]);
    await context.providers.assessment.sendFeedback(
      {
        tenantId: feedback.tenantId,
        departmentId: feedback.departmentId,
        officeId: feedback.officeId,
        serviceId: feedback.serviceId,
        applicationNumber: application.number,
        rating: feedback.rating,
        comment: feedback.comment,
        language: application.language,
        at: feedback.at,
      },
      context.jobId,
    );
    return transaction => {
      transaction.update(context.firestore.doc(path), {
        sentToAssessment: true,
      });
    };
  },
});
