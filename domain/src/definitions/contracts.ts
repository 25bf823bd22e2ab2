import { z } from 'zod';
import { defineContract } from '../common/contract';
import { idSchema, idempotencyKeySchema } from '../common/primitives';
import type { QuerySpec } from '../common/query';

export const publicationSchema = z.object({
  serviceId: idSchema,
  version: z.int().positive(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const publishServiceVersionContract = defineContract({
  name: 'publishServiceVersion',
  request: z.object({
    idempotencyKey: idempotencyKeySchema,
    /** A `ServiceDefinition` as text, because a callable turns `undefined` properties into `null`. */
    definitionJson: z.string(),
  }),
  response: publicationSchema,
});

export const setServiceActiveContract = defineContract({
  name: 'setServiceActive',
  request: z.object({ serviceId: idSchema, active: z.boolean() }),
  response: z.object({ active: z.boolean() }),
});

/** Counts the synced drafts on the current version, which a new version would retire. */
export const countAffectedDraftsContract = defineContract({
  name: 'countAffectedDrafts',
  request: z.object({ serviceId: idSchema }),
  response: z.object({ draftCount: z.int().nonnegative() }),
});

export function createVersionDraftsQuery(
  serviceId: string,
  version: number,
): QuerySpec {
  return {
    collection: 'drafts',
    isCollectionGroup: true,
    filters: [
      ['serviceId', '==', serviceId],
      ['version', '==', version],
    ],
  };
}
