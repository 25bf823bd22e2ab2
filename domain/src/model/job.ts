import { z } from 'zod';
import { formatVersionSchema, instantSchema } from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { tenantIdSchema } from './catalogue';

/** `jobs/{id}`: follow-up work, committed together with the change that causes it. */
export const jobSchema = z.object({
  formatVersion: formatVersionSchema,
  id: z.string(),
  type: z.string(),
  tenantId: tenantIdSchema.nullable(),
  payload: z.unknown(),
  status: z.enum(['pending', 'done', 'failed']),
  attempts: z.int().nonnegative(),
  nextAttemptAt: instantSchema,
  lastError: z.string().nullable(),
  createdAt: instantSchema,
});
export type Job = z.infer<typeof jobSchema>;

export function createDueJobsQuery(now: Date): QuerySpec {
  return {
    collection: 'jobs',
    filters: [
      ['status', '==', 'pending'],
      ['nextAttemptAt', '<=', now.toISOString()],
    ],
    orderBy: [['nextAttemptAt', 'asc']],
  };
}
