import { z } from 'zod';
import { formatVersionSchema, idSchema } from '../common/primitives';
import { draftSchema } from './draft';

/** `users/{uid}/drafts/{id}`. */
export const remoteDraftSchema = draftSchema.extend({
  revision: z.int().positive(),
  writerId: idSchema,
});
export type RemoteDraft = z.infer<typeof remoteDraftSchema>;

/** One phone's copy of a draft. */
export const draftRecordSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  /** Null from a local deletion until it is synced. */
  draft: draftSchema.nullable(),
  /** The remote revision that `draft` descends from; 0 before the first sync. */
  baseRevision: z.int().nonnegative(),
  /** Identifies this copy, so that its own write is no conflict when the response was lost. */
  writerId: idSchema,
  isDirty: z.boolean(),
});
export type DraftRecord = z.infer<typeof draftRecordSchema>;

export type SyncOperation = 'push' | 'pull' | 'conflict';

/** `push` and `pull` also carry deletions. An edit always beats a deletion. */
export function chooseSyncOperation(
  record: DraftRecord | undefined,
  remoteDraft: RemoteDraft | null,
): SyncOperation {
  if (!record?.isDirty) {
    return 'pull';
  }
  const isChangedElsewhere =
    remoteDraft !== null &&
    remoteDraft.revision !== record.baseRevision &&
    remoteDraft.writerId !== record.writerId;
  if (!isChangedElsewhere) {
    return 'push';
  }
  return record.draft ? 'conflict' : 'pull';
}
