import {
  FORMAT_VERSION,
  calendarDateSchema,
  createTenantsQuery,
  createTotalsBetweenQuery,
  createTotalsOfDayQuery,
  dailyTotalsSchema,
  formatVersionSchema,
  getCalendarDate,
  sumTransactionCounts,
  tenantIdSchema,
  tenantSchema,
} from '@arzi/domain';
import { z } from 'zod';
import type { Context } from '../core/context';
import type { Feature, ScheduledTask } from '../core/feature';
import { listRecords, readRecord } from '../core/records';
import { enqueueJobOnce } from '../jobs/enqueueJobOnce';
import { createJobRequest, defineJobType, handleJob } from '../jobs/jobType';

/** `dashboardCursors/{tenantId}`: the last day that the dashboard has accepted. */
const cursorSchema = z.object({
  formatVersion: formatVersionSchema,
  lastDate: calendarDateSchema,
});

const reportToDashboardJob = defineJobType(
  'reportToDashboard',
  z.object({ tenantId: tenantIdSchema, today: calendarDateSchema }),
);

function getCursorPath(tenantId: string) {
  return `dashboardCursors/${tenantId}`;
}

async function findUnreportedDate(
  context: Context,
  tenantId: string,
  today: string,
) {
  const cursor = await readRecord(
    context,
    getCursorPath(tenantId),
    cursorSchema,
  );
  const [oldestTotals] = await listRecords(
    context,
    createTotalsBetweenQuery(tenantId, cursor?.lastDate ?? '', today),
    dailyTotalsSchema,
    1,
  );
  return oldestTotals?.date;
}

async function reportDay(context: Context, tenantId: string, date: string) {
  const totals = await listRecords(
    context,
    createTotalsOfDayQuery(tenantId, date),
    dailyTotalsSchema,
  );
  // The key names the day, not the job, because a later job may resend the same day.
  await context.providers.dashboard.reportCounts(
    { tenantId, date, services: sumTransactionCounts(totals) },
    `transactions_${tenantId}_${date}`,
  );
  await context.firestore
    .doc(getCursorPath(tenantId))
    .set({ formatVersion: FORMAT_VERSION, lastDate: date });
}

/** Reports every finished day after the cursor, so an outage of any length is caught up. */
const reportToDashboard = handleJob(reportToDashboardJob, {
  async run(context, { tenantId, today }) {
    let date = await findUnreportedDate(context, tenantId, today);
    while (date !== undefined) {
      await reportDay(context, tenantId, date);
      date = await findUnreportedDate(context, tenantId, today);
    }
  },
});

const reportTransactionCounts: ScheduledTask = {
  name: 'reportTransactionCounts',
  schedule: 'every day 03:00',
  async run(context) {
    const tenants = await listRecords(
      context,
      createTenantsQuery(),
      tenantSchema,
    );
    for (const { id: tenantId, timeZone } of tenants) {
      const today = getCalendarDate(context.now, timeZone);
      await enqueueJobOnce(
        context,
        createJobRequest(reportToDashboardJob, {
          key: `${tenantId}_${today}`,
          tenantId,
          payload: { tenantId, today },
        }),
      );
    }
  },
};

export const dashboardFeature: Feature = {
  jobHandlers: [reportToDashboard],
  scheduledTasks: [reportTransactionCounts],
};
