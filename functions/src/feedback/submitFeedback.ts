import {
  ArziError,
  FORMAT_VERSION,
  acceptsFeedback,
  applicationSchema,
  feedbackSchema,
  getFeedbackPath,
  submitFeedbackContract,
  type Application,
  type Feedback,
} from '@arzi/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { hasGrpcStatus } from '../core/firestoreErrors';
import { requireRecord } from '../core/records';
import { createJobRequest, enqueueJob } from '../jobs/jobType';
import { createTotalsJob } from '../totals/totalsJob';
import { sendToAssessmentJob } from './sendToAssessment';

function authorizeFeedback(context: CallerContext, application: Application) {
  if (application.applicantUid !== context.caller.uid) {
    throw new ArziError(
      'permission-denied',
      `Account ${context.caller.uid} is not the applicant of application ${application.id}`,
    );
  }
  if (!acceptsFeedback(application)) {
    throw new ArziError(
      'action-not-allowed',
      `Application ${application.id} of kind ${application.kind} and status ${application.status} accepts no feedback`,
    );
  }
}

/** Fails with ALREADY_EXISTS, and writes nothing, when the application has feedback. */
async function commitFeedback(
  context: CallerContext,
  application: Application,
  feedback: Feedback,
) {
  const { applicationId, tenantId, rating } = feedback;
  const batch = context.firestore.batch();
  batch.create(context.firestore.doc(getFeedbackPath(applicationId)), feedback);
  enqueueJob(
    context,
    batch,
    createTotalsJob(`${applicationId}_feedback`, application, context.now, {
      feedbackCount: 1,
      ratingSum: rating,
    }),
  );
  enqueueJob(
    context,
    batch,
    createJobRequest(sendToAssessmentJob, {
      key: applicationId,
      tenantId,
      payload: { applicationId },
    }),
  );
  await batch.commit();
}

async function readRepeatedFeedback(
  context: CallerContext,
  { applicationId, rating, comment }: Feedback,
) {
  const storedFeedback = await requireRecord(
    context,
    getFeedbackPath(applicationId),
    feedbackSchema,
  );
  if (storedFeedback.rating !== rating || storedFeedback.comment !== comment) {
    throw new ArziError(
      'already-exists',
      `Application ${applicationId} already has different feedback`,
    );
  }
  return storedFeedback;
}

export const submitFeedback = defineCallable(
  submitFeedbackContract,
  async (context, { applicationId, rating, comment }) => {
    const application = await requireRecord(
      context,
      `applications/${applicationId}`,
      applicationSchema,
    );
    authorizeFeedback(context, application);
    const feedback: Feedback = {
      formatVersion: FORMAT_VERSION,
      applicationId,
      tenantId: application.tenantId,
      departmentId: application.departmentId,
      officeId: application.officeId,
      serviceId: application.serviceId,
      rating,
      comment,
      sentToAssessment: false,
      at: context.now.toISOString(),
    };
    try {
      await commitFeedback(context, application, feedback);
      return { feedback };
    } catch (error) {
      if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) {
        throw error;
      }
      return { feedback: await readRepeatedFeedback(context, feedback) };
    }
  },
);
