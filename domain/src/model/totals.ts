import { z } from 'zod';
import { countCalendarDays } from '../common/calendar';
import {
  calendarDateSchema,
  formatVersionSchema,
  idSchema,
} from '../common/primitives';
import type { Application } from './application';
import { tenantIdSchema } from './catalogue';

const TOTAL_NAMES = [
  'received',
  'reopened',
  'disposed',
  'approved',
  'rejected',
  'withdrawn',
  'decidedOnTime',
  'decisionDays',
  'feesPaise',
  'feedbackCount',
  'ratingSum',
] as const;
export type TotalName = (typeof TOTAL_NAMES)[number];

/** An absent total is zero. */
export const totalCountsSchema = z.partialRecord(z.enum(TOTAL_NAMES), z.int());
export type TotalCounts = z.infer<typeof totalCountsSchema>;

export const totalsKeySchema = z.object({
  tenantId: tenantIdSchema,
  departmentId: idSchema,
  serviceId: idSchema,
  officeId: idSchema.nullable(),
  date: calendarDateSchema,
});
type TotalsKey = z.infer<typeof totalsKeySchema>;

/** `dailyTotals/{id}`: one service in one office on one day. */
export const dailyTotalsSchema = totalsKeySchema.extend({
  formatVersion: formatVersionSchema,
  counts: totalCountsSchema,
});
export type DailyTotals = z.infer<typeof dailyTotalsSchema>;

export function getDailyTotalsId({
  serviceId,
  officeId,
  date,
}: TotalsKey): string {
  return [serviceId, officeId ?? 'none', date].join('_');
}

/**
 * Returns what a change from `before` (null on submit) to `after` adds to the day's totals.
 * A reopened application is received again, so opening + received − disposed = closing.
 * Appeals are not counted.
 */
export function countChange(
  before: Application | null,
  after: Application,
): TotalCounts {
  const counts: TotalCounts = {};
  if (after.kind === 'appeal') {
    return counts;
  }
  if (before === null) {
    counts.received = 1;
  }
  if (before?.decision && !after.decision) {
    counts.received = 1;
    counts.reopened = 1;
  }
  if (
    before?.status === 'awaiting_payment' &&
    after.paymentStatus === 'success'
  ) {
    counts.feesPaise = after.feePaise;
  }
  if (!before?.decision && after.decision) {
    counts.disposed = 1;
    counts[after.decision.outcome] = 1;
    if (after.decision.outcome !== 'withdrawn') {
      counts.decidedOnTime = after.decision.on <= after.dueDate ? 1 : 0;
      counts.decisionDays = countCalendarDays(
        after.submittedOn,
        after.decision.on,
      );
    }
  }
  return counts;
}
