import { idSchema, instantSchema } from '@arzi/domain';
import { z } from 'zod';
import {
  getChangeKey,
  type ApplicationChange,
} from '../applications/applicationChange';
import {
  createJobRequest,
  defineJobType,
  type JobRequest,
} from '../jobs/jobType';

export const issueDocumentJob = defineJobType(
  'issueDocument',
  z.object({
    applicationId: idSchema,
    purpose: z.enum(['ack', 'receipt', 'output']),
    /** When the application was submitted, paid or decided. */
    changedAt: instantSchema,
  }),
);
export type IssueRequest = z.infer<typeof issueDocumentJob.payloadSchema>;

const documentPayloadSchema = z.object({ documentId: idSchema });
export const supersedeOrderJob = defineJobType(
  'supersedeOrder',
  documentPayloadSchema,
);
export const pushToLockerJob = defineJobType(
  'pushToLocker',
  documentPayloadSchema,
);

export function planDocumentJobs(change: ApplicationChange): JobRequest[] {
  const { before, application: after } = change;
  const { id: applicationId, tenantId, decision } = after;
  const jobs: JobRequest[] = [];
  const planIssue = (purpose: IssueRequest['purpose'], changedAt: string) =>
    jobs.push(
      createJobRequest(issueDocumentJob, {
        key: `${getChangeKey(change)}_${purpose}`,
        tenantId,
        payload: { applicationId, purpose, changedAt },
      }),
    );

  if (before === null) {
    planIssue('ack', after.submittedAt);
  }
  if (
    before?.paymentStatus !== 'success' &&
    after.paymentStatus === 'success'
  ) {
    planIssue('receipt', after.updatedAt);
  }
  if (!before?.decision && decision && decision.outcome !== 'withdrawn') {
    planIssue('output', decision.at);
  }
  if (before?.decision && !decision && before.documentIds.output) {
    const documentId = before.documentIds.output;
    jobs.push(
      createJobRequest(supersedeOrderJob, {
        key: documentId,
        tenantId,
        payload: { documentId },
      }),
    );
  }
  return jobs;
}
