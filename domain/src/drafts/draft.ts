import { z } from 'zod';
import {
  formValuesSchema,
  formatVersionSchema,
  idSchema,
  instantSchema,
  mobileSchema,
  sha256Schema,
  type FormValues,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { listRows } from '../forms/formValues';
import { verifiedIdentitySchema } from '../identity';
import { modeSchema, tenantIdSchema } from '../model/catalogue';
import { fileRefSchema, type FileRef } from '../model/files';
import { personSchema } from '../model/people';

export const walkInSchema = personSchema.extend({ mobile: mobileSchema });
export type WalkIn = z.infer<typeof walkInSchema>;

/** An application that has not been submitted. Its id is the submit's idempotency key. */
export const draftSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  tenantId: tenantIdSchema,
  serviceId: idSchema,
  version: z.int().positive(),
  /** As typed, including hidden and invalid answers. */
  values: formValuesSchema,
  /** The files in `values`. The server's clean-up keeps them. */
  fileIds: z.array(idSchema),
  mode: modeSchema,
  walkIn: walkInSchema.nullable(),
  deliveryMode: modeSchema.nullable(),
  eligibilityAnswers: z.record(idSchema, z.boolean()),
  identity: verifiedIdentitySchema.nullable(),
  signature: z
    .object({
      signatureId: idSchema,
      contentHash: sha256Schema,
      signedAt: instantSchema,
    })
    .nullable(),
  /** False while the draft holds only prefilled answers. */
  isEdited: z.boolean(),
  /** Set on both drafts that a conflict leaves, until the user has seen the notice. */
  hasConflict: z.boolean(),
  updatedAt: instantSchema,
});
export type Draft = z.infer<typeof draftSchema>;

export function getDraftPath(uid: string, draftId: string): string {
  return `users/${uid}/drafts/${draftId}`;
}

export function createDraftsQuery(uid: string): QuerySpec {
  return { collection: `users/${uid}/drafts` };
}

/** The files in `values`, including those in repeating groups. */
export function listAttachedFiles(values: FormValues): FileRef[] {
  return Object.values(values).flatMap(value => {
    if (Array.isArray(value)) {
      return listRows(value).flatMap(listAttachedFiles);
    }
    return typeof value === 'object'
      ? (fileRefSchema.safeParse(value).data ?? [])
      : [];
  });
}

const MAX_STEM_LENGTH = 100;

/** Names a file after its field, since the camera and other apps give no useful name. */
export function renameFile(file: FileRef, label: string): FileRef {
  const stem = label.replace(/[/\\]/g, '-').slice(0, MAX_STEM_LENGTH);
  return { ...file, name: file.name.replace(/^.*(?=\.)/, () => stem) };
}
