import { z } from 'zod';
import { formatVersionSchema, instantSchema } from '../common/primitives';

export const MAX_IDENTITY_MISMATCHES = 3;
export const MAX_OPERATOR_IDENTITY_MISMATCHES = 30;

const DAY_MS = 24 * 60 * 60_000;
/** A mismatch counts for one day, and can start a block that lasts one more. */
export const IDENTITY_ATTEMPT_RETENTION_MS = 2 * DAY_MS;
/** Longer than a callable's timeout, so only an attempt whose worker has died expires. */
const PENDING_LEASE_MS = 10 * 60_000;

const identityAttemptSchema = z.object({
  id: z.string(),
  counterKeys: z.array(z.string()),
  /** Pending while the provider has not answered. Other outcomes are not kept. */
  status: z.enum(['pending', 'mismatched']),
  at: instantSchema,
});
export type IdentityAttempt = z.infer<typeof identityAttemptSchema>;

/** `identityAttempts/{uid}` */
export const identityAttemptsSchema = z.object({
  formatVersion: formatVersionSchema,
  attempts: z.array(identityAttemptSchema),
});

/** One limit on mismatches within 24 hours. An attempt can count towards several. */
export interface AttemptCounter {
  key: string;
  limit: number;
}

function listAttemptTimes(
  attempts: IdentityAttempt[],
  { key }: AttemptCounter,
): number[] {
  return attempts
    .filter(attempt => attempt.counterKeys.includes(key))
    .map(attempt => Date.parse(attempt.at));
}

function countWithinDay(timesMs: number[], endMs: number): number {
  return timesMs.filter(timeMs => timeMs > endMs - DAY_MS).length;
}

export function listMismatches(attempts: IdentityAttempt[]): IdentityAttempt[] {
  return attempts.filter(attempt => attempt.status === 'mismatched');
}

export function removeExpiredAttempts(
  attempts: IdentityAttempt[],
  now: Date,
): IdentityAttempt[] {
  return attempts.filter(
    ({ status, at }) =>
      now.getTime() - Date.parse(at) <
      (status === 'pending' ? PENDING_LEASE_MS : IDENTITY_ATTEMPT_RETENTION_MS),
  );
}

/** What the tightest counter still allows. Every one of `attempts` counts, pending or not. */
export function countAttemptsLeft(
  attempts: IdentityAttempt[],
  counters: AttemptCounter[],
  now: Date,
): number {
  return Math.min(
    ...counters.map(
      counter =>
        counter.limit -
        countWithinDay(listAttemptTimes(attempts, counter), now.getTime()),
    ),
  );
}

/** A block ends 24 hours after the mismatch that reached a limit. Null when there is none. */
export function findBlockEnd(
  attempts: IdentityAttempt[],
  counters: AttemptCounter[],
  now: Date,
): string | null {
  const endTimesMs = counters.map(counter => {
    const timesMs = listAttemptTimes(listMismatches(attempts), counter);
    const latestMs = Math.max(0, ...timesMs);
    return countWithinDay(timesMs, latestMs) >= counter.limit
      ? latestMs + DAY_MS
      : 0;
  });
  const endMs = Math.max(...endTimesMs);
  return endMs > now.getTime() ? new Date(endMs).toISOString() : null;
}
