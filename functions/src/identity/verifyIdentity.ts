import { randomUUID } from 'node:crypto';
import {
  ArziError,
  FORMAT_VERSION,
  SYSTEM_ROLES,
  countAttemptsLeft,
  findBlockEnd,
  getErrorCode,
  isSamePerson,
  listMismatches,
  parseIdentityNumber,
  userSchema,
  verifyIdentityContract,
  type AttemptCounter,
  type IdentityAttempt,
  type IdentityCheck,
} from '@arzi/domain';
import * as logger from 'firebase-functions/logger';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { createKeyedHash } from '../core/keyedHash';
import { consumeRateLimit } from '../core/rateLimit';
import { readRecord } from '../core/records';
import { requireGrant } from '../core/staff';
import type { IdentityClaim, IdentityMatch } from '../providers/identity';
import {
  ACCOUNT_COUNTERS,
  changeAttempts,
  listWalkInCounters,
} from './attemptStore';

const MAX_REQUESTS_PER_HOUR = 120;

/**
 * Takes an attempt before the provider is asked, so concurrent requests cannot exceed a limit.
 * Returns the end of the block instead, if there is one.
 */
async function reserveAttempt(
  context: CallerContext,
  id: string,
  counters: AttemptCounter[],
): Promise<string | null> {
  const { now } = context;
  const attempt: IdentityAttempt = {
    id,
    counterKeys: counters.map(counter => counter.key),
    status: 'pending',
    at: now.toISOString(),
  };
  const attempts = await changeAttempts(context, storedAttempts => {
    if (findBlockEnd(storedAttempts, counters, now) !== null) {
      return storedAttempts;
    }
    if (countAttemptsLeft(storedAttempts, counters, now) <= 0) {
      throw new ArziError(
        'rate-limited',
        'Every remaining identity attempt is pending in another request',
      );
    }
    return [...storedAttempts, attempt];
  });
  return findBlockEnd(attempts, counters, now);
}

/** Only a mismatch keeps its attempt. */
function settleAttempt(
  context: CallerContext,
  id: string,
  isMismatch: boolean,
): Promise<IdentityAttempt[]> {
  return changeAttempts(context, attempts =>
    isMismatch
      ? attempts.map(attempt =>
          attempt.id === id ? { ...attempt, status: 'mismatched' } : attempt,
        )
      : attempts.filter(attempt => attempt.id !== id),
  );
}

/** Null when the provider gives no answer. */
async function requestMatch(
  context: CallerContext,
  claim: IdentityClaim,
  attemptId: string,
): Promise<IdentityMatch | null> {
  try {
    return await context.providers.identity.match(claim, attemptId);
  } catch (error) {
    // A provider's message could quote the identity number, so only the code is logged.
    logger.warn(`Identity attempt ${attemptId} failed: ${getErrorCode(error)}`);
    return null;
  }
}

/** Stores the match, and verifies the profile if it describes the matched person. */
function saveCheck(context: CallerContext, check: IdentityCheck) {
  const { firestore } = context;
  const userPath = `users/${check.uid}`;
  return firestore.runTransaction(async transaction => {
    const user = await readRecord(
      { firestore, transaction },
      userPath,
      userSchema,
    );
    transaction.create(firestore.doc(`identityChecks/${check.id}`), check);
    if (user !== null && isSamePerson(user, check.person)) {
      transaction.update(firestore.doc(userPath), {
        identityVerified: true,
        identityCheckId: check.id,
        identityLastDigits: check.lastDigits,
      });
    }
  });
}

export const verifyIdentity = defineCallable(
  verifyIdentityContract,
  async (context, { subject, person, identityNumber: typedNumber }) => {
    const { caller, now } = context;
    const identityNumber = parseIdentityNumber(typedNumber);
    if (identityNumber === null) {
      throw new ArziError(
        'identity-number-invalid',
        'identityNumber is not 12 digits with a valid Verhoeff checksum',
      );
    }
    if (subject === 'walkIn') {
      await requireGrant(context, { role: SYSTEM_ROLES.operator });
    }
    await consumeRateLimit(context, {
      key: `verifyIdentity ${caller.uid}`,
      limit: MAX_REQUESTS_PER_HOUR,
      windowMs: 3_600_000,
    });

    const id = randomUUID();
    const numberHash = createKeyedHash(context, 'identity', identityNumber);
    const counters =
      subject === 'walkIn'
        ? listWalkInCounters(context, person, numberHash)
        : ACCOUNT_COUNTERS;
    const earlierBlockEnd = await reserveAttempt(context, id, counters);
    if (earlierBlockEnd !== null) {
      return { outcome: 'blocked' as const, retryAt: earlierBlockEnd };
    }

    const match = await requestMatch(
      context,
      { ...person, identityNumber },
      id,
    );
    const isMismatch = match?.result === 'not_matched';
    const attempts = await settleAttempt(context, id, isMismatch);
    if (match === null) {
      return { outcome: 'unavailable' as const };
    }
    if (isMismatch) {
      const retryAt = findBlockEnd(attempts, counters, now);
      const mismatches = listMismatches(attempts);
      const attemptsLeft = countAttemptsLeft(mismatches, counters, now);
      return retryAt === null
        ? { outcome: 'not_matched' as const, attemptsLeft }
        : { outcome: 'blocked' as const, retryAt };
    }

    const lastDigits = identityNumber.slice(-4);
    await saveCheck(context, {
      formatVersion: FORMAT_VERSION,
      id,
      uid: caller.uid,
      person,
      lastDigits,
      numberHash,
      providerReference: match.reference,
      matchedAt: now.toISOString(),
    });
    return {
      outcome: 'matched' as const,
      check: { checkId: id, person, lastDigits },
    };
  },
);
