import { z } from 'zod';
import { addCalendarDays, countCalendarDays } from '../common/calendar';
import { calendarDateSchema, idSchema } from '../common/primitives';
import type { QueryFilter } from '../common/query';

/** Two statuses in each of 15 departments use all of Firestore's 30 disjunctions. */
export const MAX_SCOPE_DEPARTMENT_COUNT = 15;

/** The applications that a report covers. */
export const reportScopeSchema = z.object({
  departmentIds: z.array(idSchema).min(1).max(MAX_SCOPE_DEPARTMENT_COUNT),
  serviceId: idSchema.nullish(),
  officeId: idSchema.nullish(),
});
export type ReportScope = z.infer<typeof reportScopeSchema>;

/** Both ends are included. */
export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    'startDate must not be after endDate',
  );
export type DateRange = z.infer<typeof dateRangeSchema>;

/** The `dayCount` days that end on `today`. */
export function createRecentRange(today: string, dayCount: number): DateRange {
  return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today };
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countCalendarDays(startDate, endDate) + 1;
}

export function createRangeFilters(
  field: string,
  { startDate, endDate }: DateRange,
): QueryFilter[] {
  return [
    [field, '>=', startDate],
    [field, '<=', endDate],
  ];
}

export function createOptionalFilter(
  field: string,
  value: string | null | undefined,
): QueryFilter[] {
  return value ? [[field, '==', value]] : [];
}

export function createScopeFilters(scope: ReportScope): QueryFilter[] {
  return [
    ['departmentId', 'in', scope.departmentIds],
    ...createOptionalFilter('serviceId', scope.serviceId),
    ...createOptionalFilter('officeId', scope.officeId),
  ];
}
