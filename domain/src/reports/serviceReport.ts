import { z } from 'zod';
import { defineContract } from '../common/contract';
import { languageSchema } from '../common/language';
import { idSchema } from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { reportCellSchema, reportGroupsSchema } from './reportSummary';
import {
  createOptionalFilter,
  createRangeFilters,
  dateRangeSchema,
} from './scope';

/** The rows that the app shows. A CSV export holds all of them. */
export const MAX_SHOWN_ROW_COUNT = 100;

const reportColumnSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(['text', 'number', 'rupees', 'date']),
});
export type ReportColumn = z.infer<typeof reportColumnSchema>;

export const serviceReportRequestSchema = z.object({
  serviceId: idSchema,
  reportId: idSchema,
  officeId: idSchema.nullish(),
  /** Dates of submission. Without it, the report covers every application. */
  range: dateRangeSchema.nullish(),
});
export type ServiceReportRequest = z.infer<typeof serviceReportRequestSchema>;

/** The `orderBy` values of the last application that was read. */
export const pageCursorSchema = z.array(idSchema.or(z.iso.datetime())).max(3);
export type PageCursor = z.infer<typeof pageCursorSchema>;

export const serviceReportResultSchema = z.object({
  columns: z.array(reportColumnSchema),
  groupColumn: reportColumnSchema.nullable(),
  sumColumns: z.array(reportColumnSchema),
  /** A report without `groupBy` has at most one group. */
  groups: reportGroupsSchema,
  rows: z.array(
    z.object({ applicationId: idSchema, cells: z.array(reportCellSchema) }),
  ),
});
export type ServiceReportResult = z.infer<typeof serviceReportResultSchema>;

/** Evaluates one page of applications. The caller merges the pages with `mergeGroups`. */
export const getServiceReportPageContract = defineContract({
  name: 'getServiceReportPage',
  request: serviceReportRequestSchema.extend({
    language: languageSchema,
    cursor: pageCursorSchema.length(3).nullish(),
    maxRowCount: z.int().min(0).max(MAX_SHOWN_ROW_COUNT),
  }),
  response: serviceReportResultSchema.extend({
    /** The applications that the page read, before the report's own filters. */
    readCount: z.int(),
    nextCursor: pageCursorSchema.nullable(),
  }),
});

export function createServiceReportQuery({
  serviceId,
  officeId,
  range,
}: ServiceReportRequest): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ['serviceId', '==', serviceId],
      ['kind', '==', 'service'],
      ...createOptionalFilter('officeId', officeId),
      ...(range ? createRangeFilters('submittedOn', range) : []),
    ],
    orderBy: [
      ['submittedOn', 'asc'],
      ['submittedAt', 'asc'],
      ['__name__', 'asc'],
    ],
  };
}
