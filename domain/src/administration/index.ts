import { z } from 'zod';
import { defineContract } from '../common/contract';
import type { QuerySpec } from '../common/query';
import {
  departmentSchema,
  endpointSchema,
  officeSchema,
  tenantSchema,
} from '../model/catalogue';
import { jobSchema } from '../model/job';

// Every contract here acts on the caller's own tenant and needs the `tenantAdmin` role.

const emptyResponseSchema = z.object({});
const SERVER_ASSIGNED_FIELDS = {
  formatVersion: true,
  id: true,
  tenantId: true,
} as const;

export const updateTenantSettingsContract = defineContract({
  name: 'updateTenantSettings',
  request: tenantSchema.pick({
    name: true,
    localizedName: true,
    authorityName: true,
    languages: true,
    roleNames: true,
    gateways: true,
  }),
  response: emptyResponseSchema,
});

/** Creates or replaces by `slug`. Nothing is deleted, because published versions refer to these records. */
export const saveTenantMemberContract = defineContract({
  name: 'saveTenantMember',
  request: z.discriminatedUnion('collection', [
    z.object({
      collection: z.literal('departments'),
      record: departmentSchema.omit(SERVER_ASSIGNED_FIELDS),
    }),
    z.object({
      collection: z.literal('offices'),
      record: officeSchema.omit(SERVER_ASSIGNED_FIELDS),
    }),
    z.object({
      collection: z.literal('endpoints'),
      record: endpointSchema.omit(SERVER_ASSIGNED_FIELDS),
    }),
  ]),
  response: z.object({ id: z.string() }),
});

export const MAX_LISTED_JOB_COUNT = 100;

/** Newest first, without the payload, which can hold personal data. */
export const listFailedJobsContract = defineContract({
  name: 'listFailedJobs',
  request: z.object({}),
  response: z.object({
    jobs: z.array(
      jobSchema.pick({
        id: true,
        type: true,
        attempts: true,
        lastError: true,
        createdAt: true,
      }),
    ),
  }),
});

export const retryJobContract = defineContract({
  name: 'retryJob',
  request: z.object({ jobId: z.string().regex(/^[^/]{1,500}$/) }),
  response: emptyResponseSchema,
});

export function createFailedJobsQuery(tenantId: string): QuerySpec {
  return {
    collection: 'jobs',
    filters: [
      ['tenantId', '==', tenantId],
      ['status', '==', 'failed'],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}
