import { z } from 'zod';
import { idSchema } from '../common/primitives';
import { personSchema, type User } from '../model/people';

/** What the app may keep of a match. */
export const verifiedIdentitySchema = z.object({
  checkId: idSchema,
  person: personSchema,
  lastDigits: z.string().length(4),
});
export type VerifiedIdentity = z.infer<typeof verifiedIdentitySchema>;

export function getProfileIdentity(
  profile: User | null,
): VerifiedIdentity | null {
  if (
    !profile?.identityVerified ||
    profile.identityCheckId === null ||
    profile.identityLastDigits === null
  ) {
    return null;
  }
  const { name, dob, gender } = profile;
  return {
    checkId: profile.identityCheckId,
    person: { name, dob, gender },
    lastDigits: profile.identityLastDigits,
  };
}

export function formatMaskedIdentityNumber(lastDigits: string): string {
  return `XXXX XXXX ${lastDigits}`;
}
