import { z } from 'zod';
import { hashContent } from '../common/hash';
import {
  formatVersionSchema,
  idSchema,
  instantSchema,
  sha256Schema,
  type FormValues,
} from '../common/primitives';
import { normalizeSearchText } from '../common/search';
import { personSchema, type Person } from './people';

/** `identityChecks/{id}`: a successful match. The identity number itself is never stored. */
export const identityCheckSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  uid: idSchema,
  person: personSchema,
  lastDigits: z.string().length(4),
  numberHash: sha256Schema,
  providerReference: z.string(),
  matchedAt: instantSchema,
});
export type IdentityCheck = z.infer<typeof identityCheckSchema>;

/** `signatures/{id}`: an e-sign session, bound to the hashes of what it signs. */
export const signatureSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  uid: idSchema,
  signerName: z.string(),
  contentHashes: z.array(sha256Schema),
  status: z.enum(['started', 'signed', 'failed']),
  providerReference: z.string(),
  createdAt: instantSchema,
  signedAt: instantSchema.nullable(),
});
export type Signature = z.infer<typeof signatureSchema>;

export function isSamePerson(first: Person, second: Person): boolean {
  return (
    normalizeSearchText(first.name) === normalizeSearchText(second.name) &&
    first.dob === second.dob &&
    first.gender === second.gender
  );
}

/** What an applicant signs. `normalizedValues` holds each annexure's own hash. */
export function hashFormContent(
  serviceId: string,
  version: number,
  normalizedValues: FormValues,
): string {
  return hashContent({ serviceId, version, normalizedValues });
}

/** What an approving official signs. */
export function hashApprovalContent(
  applicationId: string,
  revision: number,
  normalizedValues: FormValues,
): string {
  return hashContent({ applicationId, revision, normalizedValues });
}
