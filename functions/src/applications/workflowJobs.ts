import { idSchema, isAwaitingWebService } from '@arzi/domain';
import { z } from 'zod';
import {
  createJobRequest,
  defineJobType,
  type JobRequest,
} from '../jobs/jobType';
import { getChangeKey, type ApplicationChange } from './applicationChange';

export const callWebServiceJob = defineJobType(
  'callWebService',
  z.object({ applicationId: idSchema, revision: z.int() }),
);
export const reopenApplicationJob = defineJobType(
  'reopenApplication',
  z.object({ applicationId: idSchema, appealId: idSchema }),
);

export function planWorkflowJobs(change: ApplicationChange): JobRequest[] {
  const { application, before } = change;
  const { id, tenantId, revision, appealOf } = application;
  const key = getChangeKey(change);
  if (isAwaitingWebService(change) && revision !== before?.revision) {
    return [
      createJobRequest(callWebServiceJob, {
        key,
        tenantId,
        payload: { applicationId: id, revision },
      }),
    ];
  }
  if (
    appealOf !== null &&
    application.status === 'approved' &&
    before?.status !== 'approved'
  ) {
    return [
      createJobRequest(reopenApplicationJob, {
        key,
        tenantId,
        payload: { applicationId: appealOf.applicationId, appealId: id },
      }),
    ];
  }
  return [];
}
