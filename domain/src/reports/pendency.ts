import { z } from 'zod';
import { defineContract } from '../common/contract';
import { localizedTextSchema } from '../common/language';
import { calendarDateSchema, idSchema } from '../common/primitives';
import type { QueryFilter, QuerySpec } from '../common/query';
import type { Application } from '../model/application';
import {
  AGE_BANDS,
  createAgeBandFilters,
  type AgeBand,
} from '../workflow/deadlines';
import {
  WITH_APPLICANT_STATUSES,
  WITH_OFFICE_STATUSES,
} from '../workflow/statuses';
import {
  createOptionalFilter,
  createScopeFilters,
  reportScopeSchema,
  type ReportScope,
} from './scope';

const DAY_MS = 24 * 60 * 60_000;

/** An undecided application or appeal is in exactly one category. */
export type PendencyCategory = 'office' | 'payment' | 'reply' | 'appeal';

const CATEGORY_FILTERS: Record<PendencyCategory, QueryFilter[]> = {
  office: [
    ['kind', '==', 'service'],
    ['status', 'in', WITH_OFFICE_STATUSES],
  ],
  payment: [
    ['kind', '==', 'service'],
    ['status', '==', 'awaiting_payment'],
  ],
  reply: [
    ['kind', '==', 'service'],
    ['status', '==', 'query_raised'],
  ],
  appeal: [
    ['kind', '==', 'appeal'],
    ['decision', '==', null],
  ],
};

export interface PendencyCell {
  scope: ReportScope;
  category: PendencyCategory;
  stepId?: string;
  bandId: AgeBand['id'];
}

/** One count for each of `AGE_BANDS`. */
const bandCountsSchema = z.array(z.int()).length(AGE_BANDS.length);

const servicePendencySchema = z.object({
  serviceId: idSchema,
  name: localizedTextSchema,
  bandCounts: bandCountsSchema,
  /** Null for a service outside the busiest few, whose steps are counted once it is selected. */
  steps: z
    .array(
      z.object({
        stepId: idSchema,
        name: localizedTextSchema,
        bandCounts: bandCountsSchema,
      }),
    )
    .nullable(),
});
export type ServicePendency = z.infer<typeof servicePendencySchema>;

const pendencySchema = z.object({
  today: calendarDateSchema,
  /** The services that have applications with the office, busiest first. */
  services: z.array(servicePendencySchema),
  bandCountsByCategory: z.object({
    office: bandCountsSchema,
    payment: bandCountsSchema,
    reply: bandCountsSchema,
    appeal: bandCountsSchema,
  }),
  overdueCount: z.int(),
  /** The mean over the applications that are now with the office. */
  averageApplicantWaitDays: z.number(),
});
export type Pendency = z.infer<typeof pendencySchema>;

export const getPendencyContract = defineContract({
  name: 'getPendency',
  request: z.object({ scope: reportScopeSchema }),
  response: pendencySchema,
});

export function sumCounts(counts: number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Undecided applications, which equals today's closing figure in the analytics. */
export function countPending({ bandCountsByCategory }: Pendency): number {
  const { office, payment, reply } = bandCountsByCategory;
  return sumCounts([...office, ...payment, ...reply]);
}

export function convertMsToDays(durationMs: number): number {
  return durationMs / DAY_MS;
}

/** Finished waits for the applicant's payment or reply, plus the one in progress. */
export function getApplicantWaitDays(
  { status, query, submittedAt, applicantWaitMs }: Application,
  now: Date,
): number {
  const currentWaitMs = WITH_APPLICANT_STATUSES.includes(status)
    ? now.getTime() - Date.parse(query?.raisedAt ?? submittedAt)
    : 0;
  return convertMsToDays(applicantWaitMs + currentWaitMs);
}

/** Both counts a cell and lists its applications, oldest first. */
export function createPendencyCellQuery(
  { scope, category, stepId, bandId }: PendencyCell,
  today: string,
): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ...createScopeFilters(scope),
      ...CATEGORY_FILTERS[category],
      ...createOptionalFilter('currentStepId', stepId),
      ...AGE_BANDS.filter(band => band.id === bandId).flatMap(band =>
        createAgeBandFilters(band, today),
      ),
    ],
    orderBy: [
      ['submittedOn', 'asc'],
      ['submittedAt', 'asc'],
    ],
  };
}

export function createWithOfficeQuery(scope: ReportScope) {
  return {
    collection: 'applications',
    filters: [...createScopeFilters(scope), ...CATEGORY_FILTERS.office],
  } satisfies QuerySpec;
}

/** Applications with the office whose due date has passed, longest overdue first. */
export function createOverdueQuery(
  scope: ReportScope,
  today: string,
): QuerySpec {
  const { collection, filters } = createWithOfficeQuery(scope);
  return {
    collection,
    filters: [...filters, ['dueDate', '<', today]],
    orderBy: [['dueDate', 'asc']],
  };
}

export function createServiceVersionsQuery(serviceId: string): QuerySpec {
  return { collection: `services/${serviceId}/versions` };
}
