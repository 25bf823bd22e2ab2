import { accountsFeature } from './accounts';
import { applicationsFeature } from './applications';
import type { Feature, ScheduledTask } from './core/feature';
import { dashboardFeature } from './dashboard';
import { documentsFeature } from './documents';
import { feedbackFeature } from './feedback';
import { eSignFeature } from './esign';
import { filesFeature } from './files';
import { identityFeature } from './identity';
import { runDueJobs } from './jobs/runJob';
import { publishingFeature } from './publishing';
import { staffFeature } from './staff';

const FEATURES: Feature[] = [
  accountsFeature,
  applicationsFeature,
  staffFeature,
  identityFeature,
  eSignFeature,
  feedbackFeature,
  dashboardFeature,
  publishingFeature,
  documentsFeature,
  filesFeature,
];

export const CALLABLES = FEATURES.flatMap(feature => feature.callables ?? []);
/** Matched in the order of `FEATURES`. */
export const ROUTES = FEATURES.flatMap(feature => feature.routes ?? []);
export const JOB_HANDLERS = FEATURES.flatMap(
  feature => feature.jobHandlers ?? [],
);
export const SCHEDULED_TASKS: ScheduledTask[] = [
  {
    name: 'retryDueJobs',
    schedule: 'every 1 minutes',
    async run(context) {
      await runDueJobs(context, JOB_HANDLERS);
    },
  },
  ...FEATURES.flatMap(feature => feature.scheduledTasks ?? []),
];
