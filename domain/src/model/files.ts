import { z } from 'zod';
import {
  formatVersionSchema,
  idSchema,
  instantSchema,
  sha256Schema,
} from '../common/primitives';

export const MAX_ANNEXURE_BYTES = 5 * 1024 * 1024;
const ANNEXURE_CONTENT_TYPES = ['application/pdf', 'image/jpeg'] as const;

/** The value of a `file` field. The app chooses `id`, so a reference is complete before its upload. */
export const fileRefSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(200),
  contentType: z.enum(ANNEXURE_CONTENT_TYPES),
  size: z.int().positive().max(MAX_ANNEXURE_BYTES),
  sha256: sha256Schema,
});
export type FileRef = z.infer<typeof fileRefSchema>;

/** `files/{id}`, written after its chunks. */
export const fileManifestSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  purpose: z.enum(['annexure', 'document', 'export']),
  ownerUid: idSchema.nullable(),
  name: z.string(),
  contentType: z.string(),
  size: z.int().nonnegative(),
  sha256: sha256Schema,
  chunkCount: z.int().nonnegative(),
  /** The applications that reference the file. Their readers may download it. */
  applicationIds: z.array(idSchema),
  /** Those of `applicationIds` in which it is on an official's form, which only staff read. */
  internalApplicationIds: z.array(idSchema).default([]),
  createdAt: instantSchema,
});
export type FileManifest = z.infer<typeof fileManifestSchema>;
