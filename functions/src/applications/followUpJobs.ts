import { planAlertJobs } from '../alerts/alertJobs';
import { planDocumentJobs } from '../documents/documentJobs';
import type { JobRequest } from '../jobs/jobType';
import { planReversalJobs } from '../payments/paymentJobs';
import { planTotalsJobs } from '../totals/totalsJob';
import type { ApplicationChange } from './applicationChange';
import { planWorkflowJobs } from './workflowJobs';

const PLANNERS = [
  planWorkflowJobs,
  planTotalsJobs,
  planReversalJobs,
  planDocumentJobs,
  planAlertJobs,
];

/** The jobs that commit together with a change of an application. */
export function planFollowUpJobs(change: ApplicationChange): JobRequest[] {
  return PLANNERS.flatMap(planJobs => planJobs(change));
}
