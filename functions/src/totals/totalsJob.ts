import {
  FORMAT_VERSION,
  countChange,
  getCalendarDate,
  getDailyTotalsId,
  totalCountsSchema,
  totalsKeySchema,
  type Application,
  type TotalCounts,
} from '@arzi/domain';
import { FieldValue } from 'firebase-admin/firestore';
import {
  getChangeKey,
  type ApplicationChange,
} from '../applications/applicationChange';
import {
  createJobRequest,
  defineJobType,
  handleJob,
  type JobRequest,
} from '../jobs/jobType';

const addToTotalsJob = defineJobType(
  'addToTotals',
  totalsKeySchema.extend({ counts: totalCountsSchema }),
);

/** Adds `counts` to the totals of the application's service and office on the day of `now`. */
export function createTotalsJob(
  key: string,
  application: Application,
  now: Date,
  counts: TotalCounts,
): JobRequest {
  const { tenantId, departmentId, serviceId, officeId, timeZone } = application;
  const payload = {
    tenantId,
    departmentId,
    serviceId,
    officeId,
    date: getCalendarDate(now, timeZone),
    counts,
  };
  return createJobRequest(addToTotalsJob, { key, tenantId, payload });
}

export function planTotalsJobs(change: ApplicationChange): JobRequest[] {
  const counts = countChange(change.before, change.application);
  return Object.keys(counts).length === 0
    ? []
    : [
        createTotalsJob(
          getChangeKey(change),
          change.application,
          change.now,
          counts,
        ),
      ];
}

export const addToTotals = handleJob(addToTotalsJob, {
  async run({ firestore }, { counts, ...totalsKey }) {
    const increments = Object.fromEntries(
      Object.entries(counts).map(([name, count]) => [
        name,
        FieldValue.increment(count),
      ]),
    );
    const reference = firestore.doc(
      `dailyTotals/${getDailyTotalsId(totalsKey)}`,
    );
    return transaction =>
      transaction.set(
        reference,
        { formatVersion: FORMAT_VERSION, ...totalsKey, counts: increments },
        { merge: true },
      );
  },
});
