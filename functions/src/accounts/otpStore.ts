import { randomInt } from 'node:crypto';
import {
  ArziError,
  FORMAT_VERSION,
  formatVersionSchema,
  instantSchema,
  OTP_LENGTH,
  OTP_VALIDITY_MINUTES,
} from '@arzi/domain';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import pRetry from 'p-retry';
import { z } from 'zod';
import type { Context } from '../core/context';
import { isWriteConflict } from '../core/firestoreErrors';
import { areSecretsEqual, createKeyedHash } from '../core/keyedHash';
import { parseSnapshot } from '../core/records';

const MAX_REQUESTS_PER_HOUR = 5;
const MAX_ATTEMPT_COUNT = 5;

/** `otps/{keyed hash of the mobile number}` */
const otpSchema = z.object({
  formatVersion: formatVersionSchema,
  /** Oldest first. */
  requestTimes: z.array(instantSchema),
  /** Null once the code is used. */
  codeHash: z.string().nullable(),
  codeExpiresAt: instantSchema,
  failedAttemptCount: z.int(),
});
type Otp = z.infer<typeof otpSchema>;

function hashCode(context: Context, mobile: string, code: string) {
  return createKeyedHash(context, 'otp', `${mobile} ${code}`);
}

/** Writes `change(current)` only if no other request wrote in between, and otherwise tries again. */
function changeOtp(
  context: Context,
  mobile: string,
  change: (current: Otp | null) => Otp,
): Promise<Otp> {
  const reference = context.firestore.doc(
    `otps/${createKeyedHash(context, 'otpMobile', mobile)}`,
  );
  return pRetry(
    async () => {
      const snapshot = await reference.get();
      const otp = change(parseSnapshot(snapshot, otpSchema));
      // Firestore's time-to-live policy reads `expiresAt`.
      const record = { ...otp, expiresAt: addHours(context.now, 1) };
      await (snapshot.exists
        ? reference.update(record, { lastUpdateTime: snapshot.updateTime })
        : reference.create(record));
      return otp;
    },
    {
      // The limits refuse a number after this many writes, so no request loses more often.
      retries: MAX_REQUESTS_PER_HOUR + MAX_ATTEMPT_COUNT,
      minTimeout: 0,
      shouldRetry: ({ error }) => isWriteConflict(error),
    },
  );
}

/** Replaces any earlier code of `mobile`. */
export async function issueOtp(context: Context, mobile: string) {
  const { now } = context;
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
  const { codeExpiresAt } = await changeOtp(context, mobile, current => {
    const recentTimes = (current?.requestTimes ?? []).filter(
      time => addHours(time, 1) > now,
    );
    const limitingTime = recentTimes.at(-MAX_REQUESTS_PER_HOUR);
    if (limitingTime) {
      throw new ArziError(
        'rate-limited',
        `mobile has reached the limit of ${MAX_REQUESTS_PER_HOUR} OTP requests per hour`,
        { retryAt: addHours(limitingTime, 1).toISOString() },
      );
    }
    return {
      formatVersion: FORMAT_VERSION,
      requestTimes: [...recentTimes, now.toISOString()],
      codeHash: hashCode(context, mobile, code),
      codeExpiresAt: addMinutes(now, OTP_VALIDITY_MINUTES).toISOString(),
      failedAttemptCount: 0,
    };
  });
  return { code, expiresAt: codeExpiresAt };
}

/** Throws unless `code` is the current one, which it then uses up. */
export async function consumeOtp(
  context: Context,
  mobile: string,
  code: string,
): Promise<void> {
  const otp = await changeOtp(context, mobile, current => {
    if (!current?.codeHash || new Date(current.codeExpiresAt) <= context.now) {
      throw new ArziError(
        'otp-expired',
        'mobile has no unused, unexpired code',
      );
    }
    if (current.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      throw new ArziError(
        'otp-attempts-exhausted',
        `failedAttemptCount has reached ${MAX_ATTEMPT_COUNT}`,
      );
    }
    return areSecretsEqual(current.codeHash, hashCode(context, mobile, code))
      ? { ...current, codeHash: null }
      : { ...current, failedAttemptCount: current.failedAttemptCount + 1 };
  });
  if (otp.codeHash !== null) {
    throw new ArziError('otp-incorrect', 'code does not match the stored hash');
  }
}
