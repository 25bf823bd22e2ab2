import { z } from 'zod';
import { localizedTextSchema } from '../common/language';
import {
  formatVersionSchema,
  idSchema,
  instantSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';

/** `definitionDrafts/{id}`: a definition that is being written. */
export const definitionDraftSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  ownerUid: idSchema,
  ownerName: z.string(),
  departmentId: idSchema,
  name: localizedTextSchema,
  /** A `ServiceDefinition` as text. It is not validated, so that unfinished work is kept. */
  definitionJson: z.string(),
  /** The service that the draft changes, and its current version when the draft was created. */
  base: z.object({ serviceId: idSchema, version: z.int() }).nullable(),
  /** Incremented by each save, to detect a save from another tab. */
  revision: z.int().nonnegative(),
  updatedAt: instantSchema,
});
export type DefinitionDraft = z.infer<typeof definitionDraftSchema>;

export function createDefinitionDraftsQuery(
  departmentIds: string[],
): QuerySpec {
  return {
    collection: 'definitionDrafts',
    filters: [['departmentId', 'in', departmentIds]],
  };
}

export function createServiceVersionsQuery(serviceId: string): QuerySpec {
  return { collection: `services/${serviceId}/versions` };
}
