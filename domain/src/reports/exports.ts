import { z } from 'zod';
import { defineContract } from '../common/contract';
import { languageSchema, localizedTextSchema } from '../common/language';
import {
  formatVersionSchema,
  idSchema,
  idempotencyKeySchema,
  instantSchema,
  sha256Schema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { tenantIdSchema } from '../model/catalogue';
import { analyticsRequestSchema } from './analytics';
import { reportGroupsSchema } from './reportSummary';
import { reportScopeSchema } from './scope';
import { pageCursorSchema, serviceReportRequestSchema } from './serviceReport';

/** A function's response is capped at 10 MB. */
export const MAX_PART_BYTES = 9_000_000;
/** The file store deletes a part this long after it was written. */
const PART_RETENTION_MS = 7 * 24 * 60 * 60_000;

const exportSubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pendency'), scope: reportScopeSchema }),
  analyticsRequestSchema.extend({ kind: z.literal('analytics') }),
  serviceReportRequestSchema.extend({ kind: z.literal('serviceReport') }),
  z.object({ kind: z.literal('complete'), serviceId: idSchema }),
]);
export type ExportSubject = z.infer<typeof exportSubjectSchema>;

/** `exports/{id}`: who asked for what, and the checkpoint from which the job continues. */
export const exportSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  tenantId: tenantIdSchema,
  departmentIds: z.array(idSchema),
  subject: exportSubjectSchema,
  /** The name of a service report, and the version that defines it. */
  reportName: localizedTextSchema.nullable(),
  serviceVersion: z.int().nullable(),
  language: languageSchema,
  requestedByUid: idSchema,
  requestedByName: z.string(),
  requestedAt: instantSchema,
  status: z.enum(['running', 'done', 'failed']),
  /** The applications to read, as counted at the request. */
  expectedCount: z.int(),

  stepIndex: z.int(),
  cursor: pageCursorSchema.nullable(),
  readCount: z.int(),
  partCount: z.int(),
  byteCount: z.int(),
  /** For a complete export: the records written so far, by kind. */
  recordCounts: z.record(z.string(), z.int()),
  /** For a service report: the groups so far. */
  groups: reportGroupsSchema,
});
export type DataExport = z.infer<typeof exportSchema>;

/** `exports/{exportId}/parts/{number}`. `id` is the id of the part's file. */
export const exportPartSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  number: z.int().positive(),
  name: z.string(),
  contentType: z.string(),
  size: z.int(),
  sha256: sha256Schema,
});
export type ExportPart = z.infer<typeof exportPartSchema>;

export const startExportContract = defineContract({
  name: 'startExport',
  request: z.object({
    idempotencyKey: idempotencyKeySchema,
    subject: exportSubjectSchema,
    language: languageSchema,
  }),
  response: z.object({ exportId: idSchema }),
});

/** Continues a failed export from its checkpoint. Any other export is unchanged. */
export const resumeExportContract = defineContract({
  name: 'resumeExport',
  request: z.object({ exportId: idSchema }),
  response: z.object({}),
});

export function getExportPath(exportId: string): string {
  return `exports/${exportId}`;
}

export function getExportStatus(
  { status, requestedAt }: DataExport,
  now: Date,
): DataExport['status'] | 'expired' {
  return now.getTime() - Date.parse(requestedAt) >= PART_RETENTION_MS
    ? 'expired'
    : status;
}

export function createExportsQuery(departmentIds: string[]): QuerySpec {
  return {
    collection: 'exports',
    filters: [['departmentIds', 'array-contains-any', departmentIds]],
    orderBy: [['requestedAt', 'desc']],
  };
}

export function createExportPartsQuery(exportId: string): QuerySpec {
  return {
    collection: `${getExportPath(exportId)}/parts`,
    orderBy: [['number', 'asc']],
  };
}

/** Every application and appeal of the service, of every version. */
export function createServiceApplicationsQuery(serviceId: string): QuerySpec {
  return {
    collection: 'applications',
    filters: [['serviceId', '==', serviceId]],
    orderBy: [['__name__', 'asc']],
  };
}

/** `applicationIds` holds at most 30 ids. */
export function createLinkedRecordsQuery(
  collection: 'payments' | 'documents' | 'handovers' | 'files',
  applicationIds: string[],
): QuerySpec {
  return {
    collection,
    filters: [
      collection === 'files'
        ? ['applicationIds', 'array-contains-any', applicationIds]
        : ['applicationId', 'in', applicationIds],
    ],
  };
}

/** The history of the service's applications whose ids lie from `firstId` to `lastId`. */
export function createHistoryRangeQuery(
  collection: 'actions' | 'notes',
  serviceId: string,
  [firstId, lastId]: [string, string],
): QuerySpec {
  return {
    collection,
    isCollectionGroup: true,
    filters: [
      ['serviceId', '==', serviceId],
      ['applicationId', '>=', firstId],
      ['applicationId', '<=', lastId],
    ],
    orderBy: [
      ['applicationId', 'asc'],
      ['sequence', 'asc'],
    ],
  };
}
