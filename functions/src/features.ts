import { accountsFeature } from './accounts';
import { administrationFeature } from './administration';
import { alertsFeature } from './alerts';
import { applicationsFeature } from './applications';
import type { Feature, ScheduledTask } from './core/feature';
import { dashboardFeature } from './dashboard';
import { documentsFeature } from './documents';
import { feedbackFeature } from './feedback';
import { eSignFeature } from './esign';
import { exportsFeature } from './exports';
import { filesFeature } from './files';
import { identityFeature } from './identity';
import { runDueJobs } from './jobs/runJob';
import { publicPageRoute } from './publicPages';
import { operatorsFeature } from './operators';
import { paymentsFeature } from './payments';
import { publishingFeature } from './publishing';
import { reportsFeature } from './reports';
import { staffFeature } from './staff';
import { studioFeature } from './studio';
import { walletFeature } from './wallet';

const FEATURES: Feature[] = [
  accountsFeature,
  applicationsFeature,
  paymentsFeature,
  walletFeature,
  operatorsFeature,
  staffFeature,
  administrationFeature,
  identityFeature,
  eSignFeature,
  alertsFeature,
  feedbackFeature,
  dashboardFeature,
  reportsFeature,
  exportsFeature,
  publishingFeature,
  studioFeature,
  documentsFeature,
  filesFeature,
];

export const CALLABLES = FEATURES.flatMap(feature => feature.callables ?? []);
/** Matched in order. The public pages' path matches any short address, so it is last. */
export const ROUTES = [
  ...FEATURES.flatMap(feature => feature.routes ?? []),
  publicPageRoute,
];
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
