import type { z } from 'zod';
import { formatVersionSchema, idSchema } from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { personSchema } from '../model/people';

/** `users/{uid}/beneficiaries/{id}`: somebody for whom the account holder applies. */
export const savedBeneficiarySchema = personSchema.extend({
  formatVersion: formatVersionSchema,
  id: idSchema,
});
export type SavedBeneficiary = z.infer<typeof savedBeneficiarySchema>;

export function getBeneficiaryPath(uid: string, beneficiaryId: string): string {
  return `users/${uid}/beneficiaries/${beneficiaryId}`;
}

export function createBeneficiariesQuery(uid: string): QuerySpec {
  return {
    collection: `users/${uid}/beneficiaries`,
    orderBy: [['name', 'asc']],
  };
}
