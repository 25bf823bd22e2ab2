import {
  ArziError,
  FORMAT_VERSION,
  IDENTITY_ATTEMPT_RETENTION_MS,
  MAX_IDENTITY_MISMATCHES,
  MAX_OPERATOR_IDENTITY_MISMATCHES,
  findBlockEnd,
  identityAttemptsSchema,
  normalizeSearchText,
  removeExpiredAttempts,
  type AttemptCounter,
  type IdentityAttempt,
  type Person,
} from '@arzi/domain';
import type { CallerContext } from '../core/context';
import { createKeyedHash } from '../core/keyedHash';
import { readRecord, type Reader } from '../core/records';

/** An account holder's own checks and those of their beneficiaries share one counter. */
export const ACCOUNT_COUNTERS: AttemptCounter[] = [
  { key: 'account', limit: MAX_IDENTITY_MISMATCHES },
];

function getPersonCounter(
  context: CallerContext,
  { name, dob }: Person,
): AttemptCounter {
  return {
    key: createKeyedHash(
      context,
      'walkIn',
      `${normalizeSearchText(name)} ${dob}`,
    ),
    limit: MAX_IDENTITY_MISMATCHES,
  };
}

/** A walk-in is counted by details and by number, so changing one of them gains no attempt. */
export function listWalkInCounters(
  context: CallerContext,
  person: Person,
  numberHash: string,
): AttemptCounter[] {
  return [
    getPersonCounter(context, person),
    { key: numberHash, limit: MAX_IDENTITY_MISMATCHES },
    { key: 'operator', limit: MAX_OPERATOR_IDENTITY_MISMATCHES },
  ];
}

function getAttemptsPath(context: CallerContext): string {
  return `identityAttempts/${context.caller.uid}`;
}

async function readAttempts(
  context: CallerContext & Reader,
): Promise<IdentityAttempt[]> {
  const record = await readRecord(
    context,
    getAttemptsPath(context),
    identityAttemptsSchema,
  );
  return removeExpiredAttempts(record?.attempts ?? [], context.now);
}

/** Applies `change` to the caller's attempts in a transaction, and returns its result. */
export function changeAttempts(
  context: CallerContext,
  change: (attempts: IdentityAttempt[]) => IdentityAttempt[],
): Promise<IdentityAttempt[]> {
  return context.firestore.runTransaction(async transaction => {
    const attempts = change(await readAttempts({ ...context, transaction }));
    transaction.set(context.firestore.doc(getAttemptsPath(context)), {
      formatVersion: FORMAT_VERSION,
      attempts,
      expiresAt: new Date(
        context.now.getTime() + IDENTITY_ATTEMPT_RETENTION_MS,
      ),
    });
    return attempts;
  });
}

/** Throws `identity-blocked` while the caller, or the operator's `walkIn`, is blocked. */
export async function requireIdentityNotBlocked(
  context: CallerContext,
  walkIn: Person | null,
): Promise<void> {
  const retryAt = findBlockEnd(
    await readAttempts(context),
    walkIn === null ? ACCOUNT_COUNTERS : [getPersonCounter(context, walkIn)],
    context.now,
  );
  if (retryAt !== null) {
    throw new ArziError(
      'identity-blocked',
      `Identity-required services are blocked until ${retryAt}`,
      { retryAt },
    );
  }
}
