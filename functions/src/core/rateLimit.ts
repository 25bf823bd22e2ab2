import { ArziError } from '@arzi/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from './context';
import { createKeyedHash } from './keyedHash';

interface RateLimit {
  key: string;
  limit: number;
  windowMs: number;
}

/**
 * Counts one request in a fixed window and throws `rate-limited` past `limit`.
 * It increments and then reads, with no transaction, so concurrent requests never contend.
 */
export async function consumeRateLimit(
  context: Context,
  { key, limit, windowMs }: RateLimit,
): Promise<void> {
  const windowIndex = Math.floor(context.now.getTime() / windowMs);
  const expiresAt = new Date((windowIndex + 1) * windowMs);
  const reference = context.firestore.doc(
    `rateLimits/${createKeyedHash(context, 'rateLimit', `${key} ${windowIndex}`)}`,
  );
  await reference.set(
    { requestCount: FieldValue.increment(1), expiresAt },
    { merge: true },
  );
  const requestCount = Number((await reference.get()).get('requestCount'));
  if (requestCount > limit) {
    throw new ArziError(
      'rate-limited',
      `requestCount ${requestCount} exceeds the limit of ${limit} per ${windowMs} ms`,
      {
        retryAt: expiresAt.toISOString(),
      },
    );
  }
}
