import {
  ArziError,
  applicationSchema,
  applyAppealFiling,
  applyReopening,
  createAppealSubmission,
  fileAppealContract,
  findAppealRight,
  resolveServiceVersion,
  tenantSchema,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import { deriveId } from '../core/keyedHash';
import { requireRecord } from '../core/records';
import { handleJob } from '../jobs/jobType';
import { requireApplicantSide } from './applicantActions';
import { createApplication } from './createApplication';
import { reopenApplicationJob } from './workflowJobs';
import {
  changeApplication,
  deriveRequestId,
  isRequestApplied,
  readWorkflowState,
} from './workflowStore';

export const fileAppeal = defineCallable(
  fileAppealContract,
  async (context, { idempotencyKey, applicationId, grounds }) => {
    const { application: appealed, serviceVersion } = await readWorkflowState(
      context,
      applicationId,
    );
    await requireApplicantSide(context, appealed);
    const requestId = deriveRequestId(
      context,
      context.caller.uid,
      idempotencyKey,
    );
    if (
      appealed.appeal !== null &&
      (await isRequestApplied(context, applicationId, requestId))
    ) {
      return {
        application: await requireRecord(
          context,
          `applications/${appealed.appeal.applicationId}`,
          applicationSchema,
        ),
      };
    }
    const right = findAppealRight(serviceVersion, appealed, context.now);
    if (right === null) {
      throw new ArziError(
        'appeal-not-allowed',
        `Application ${applicationId} has no rejection or missed deadline that can be appealed now`,
      );
    }

    // The id follows from what is appealed, so concurrent requests and retries file one appeal.
    const appealId = deriveId(
      context,
      'appeal',
      applicationId,
      right.reason,
      appealed.decision?.at ?? '',
    );
    const submission = createAppealSubmission(appealId, appealed, {
      actorUid: context.caller.uid,
      reason: right.reason,
      grounds,
    });
    const tenant = await requireRecord(
      context,
      `tenants/${appealed.tenantId}`,
      tenantSchema,
    );
    const appeal = await createApplication(
      context,
      submission,
      resolveServiceVersion(serviceVersion, submission),
      { tenantCode: tenant.code, slug: 'appeal' },
    );
    await changeApplication(
      context,
      applicationId,
      state => applyAppealFiling(state, appeal, right.reason),
      requestId,
    );
    return { application: appeal };
  },
);

/** The appeal's id marks the reopening, so a repeated job cannot undo a later rejection. */
export const reopenApplication = handleJob(reopenApplicationJob, {
  async run(context, { applicationId, appealId }) {
    await changeApplication(context, applicationId, applyReopening, appealId);
  },
});
