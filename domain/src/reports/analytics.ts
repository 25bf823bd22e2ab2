import { z } from 'zod';
import { addCalendarDays } from '../common/calendar';
import { defineContract } from '../common/contract';
import { calendarDateSchema, idSchema } from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { totalCountsSchema, type TotalName } from '../model/totals';
import {
  countRangeDays,
  createRangeFilters,
  createScopeFilters,
  dateRangeSchema,
  reportScopeSchema,
  type DateRange,
  type ReportScope,
} from './scope';

export const MAX_ANALYTICS_DAY_COUNT = 366;

/**
 * One aggregation query sums each group. Firestore skips a document that lacks any of
 * the summed fields, so a group holds only totals that are always written together.
 */
export const SUMMED_TOTAL_GROUPS: TotalName[][] = [
  ['received'],
  ['disposed'],
  ['approved'],
  ['rejected'],
  ['decidedOnTime', 'decisionDays'],
  ['feesPaise'],
  ['feedbackCount', 'ratingSum'],
];

const dailyBalanceSchema = z.object({
  date: calendarDateSchema,
  opening: z.int(),
  received: z.int(),
  disposed: z.int(),
  closing: z.int(),
});
export type DailyBalance = z.infer<typeof dailyBalanceSchema>;

const analyticsSchema = z.object({
  days: z.array(dailyBalanceSchema),
  /** The sums of `SUMMED_TOTAL_GROUPS` over the range. */
  totals: totalCountsSchema,
  /** As of today, highest first. Null stands for the services that have no office. */
  overdueByOffice: z.array(
    z.object({ officeId: idSchema.nullable(), overdueCount: z.int() }),
  ),
});
export type Analytics = z.infer<typeof analyticsSchema>;

export const analyticsRequestSchema = z.object({
  scope: reportScopeSchema,
  range: dateRangeSchema.refine(
    range => countRangeDays(range) <= MAX_ANALYTICS_DAY_COUNT,
    `range must cover at most ${MAX_ANALYTICS_DAY_COUNT} days`,
  ),
});
export type AnalyticsRequest = z.infer<typeof analyticsRequestSchema>;

export const getAnalyticsContract = defineContract({
  name: 'getAnalytics',
  request: analyticsRequestSchema,
  response: analyticsSchema,
});

export function listRangeDates(range: DateRange): string[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) =>
    addCalendarDays(range.startDate, index),
  );
}

/** Carries each day's closing figure into the next day's opening. */
export function createDailyBalances(
  firstOpening: number,
  days: Pick<DailyBalance, 'date' | 'received' | 'disposed'>[],
): DailyBalance[] {
  let closing = firstOpening;
  return days.map(day => {
    const opening = closing;
    closing = opening + day.received - day.disposed;
    return { ...day, opening, closing };
  });
}

function divide(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : dividend / divisor;
}

/** A share or an average is null when the range has nothing to base it on. */
export function deriveIndicators({
  received = 0,
  disposed = 0,
  approved = 0,
  rejected = 0,
  decidedOnTime = 0,
  decisionDays = 0,
  feesPaise = 0,
  feedbackCount = 0,
  ratingSum = 0,
}: Analytics['totals']) {
  const decidedCount = approved + rejected;
  return {
    received,
    disposed,
    approved,
    rejected,
    withdrawn: disposed - decidedCount,
    decidedCount,
    onTimeShare: divide(decidedOnTime, decidedCount),
    averageDecisionDays: divide(decisionDays, decidedCount),
    feesPaise,
    feedbackCount,
    averageRating: divide(ratingSum, feedbackCount),
  };
}

export function createRangeTotalsQuery(
  scope: ReportScope,
  range: DateRange,
): QuerySpec {
  return {
    collection: 'dailyTotals',
    filters: [
      ...createScopeFilters(scope),
      ...createRangeFilters('date', range),
    ],
  };
}

export function createEarlierTotalsQuery(
  scope: ReportScope,
  date: string,
): QuerySpec {
  return {
    collection: 'dailyTotals',
    filters: [...createScopeFilters(scope), ['date', '<', date]],
  };
}
