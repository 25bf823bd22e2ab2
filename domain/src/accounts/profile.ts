import { z } from 'zod';
import type { QuerySpec } from '../common/query';
import type { Person, User } from '../model/people';

export const MIN_PASSWORD_LENGTH = 8;
const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Returns the address in lower case, or null when `text` is not one. */
export function parseEmailAddress(text: string): string | null {
  return z.email().safeParse(text.trim().toLowerCase()).data ?? null;
}

export function isPossibleBirthDate(dob: string, today: string): boolean {
  return dob >= EARLIEST_BIRTH_DATE && dob <= today;
}

/** The fields to store for an edit. A changed detail voids an earlier identity match. */
export function createProfileChanges(current: User | null, person: Person) {
  const isUnchanged =
    current?.name === person.name &&
    current.dob === person.dob &&
    current.gender === person.gender;
  return isUnchanged ? person : { ...person, identityVerified: false };
}

export function createOwnedFilesQuery(uid: string): QuerySpec {
  return { collection: 'files', filters: [['ownerUid', '==', uid]] };
}
