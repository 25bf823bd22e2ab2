import { ArziError, FORMAT_VERSION } from '@arzi/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from './context';
import { createKeyedHash } from './keyedHash';

interface UsageCounter {
  key: string;
  windowMs: number;
}

/**
 * Adds `amount` to the current fixed window's usage, and returns the total.
 * It increments and then reads, with no transaction, so concurrent requests cannot pass a limit together.
 */
export async function addUsage(
  context: Context,
  { key, windowMs }: UsageCounter,
  amount: number,
) {
  const windowIndex = Math.floor(context.now.getTime() / windowMs);
  const expiresAt = new Date((windowIndex + 1) * windowMs);
  const reference = context.firestore.doc(
    `rateLimits/${createKeyedHash(context, 'rateLimit', `${key} ${windowIndex}`)}`,
  );
  await reference.set(
    {
      formatVersion: FORMAT_VERSION,
      usage: FieldValue.increment(amount),
      expiresAt,
    },
    { merge: true },
  );
  return { usage: Number((await reference.get()).get('usage')), expiresAt };
}

/** Counts one request, and throws `rate-limited` past `limit`. */
export async function consumeRateLimit(
  context: Context,
  { limit, ...counter }: UsageCounter & { limit: number },
): Promise<void> {
  const { usage, expiresAt } = await addUsage(context, counter, 1);
  if (usage > limit) {
    throw new ArziError(
      'rate-limited',
      `Request ${usage} exceeds the limit of ${limit} per ${counter.windowMs} ms`,
      { retryAt: expiresAt.toISOString() },
    );
  }
}
