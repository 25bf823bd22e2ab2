import { randomUUID } from 'node:crypto';
import {
  addMobileContract,
  ArziError,
  OTP_VALIDITY_MINUTES,
  requestOtpContract,
  verifyOtpContract,
  type Language,
} from '@arzi/domain';
import pRetry from 'p-retry';
import { defineCallable, definePublicCallable } from '../core/callable';
import type { Context } from '../core/context';
import { storeContacts } from './contacts';
import { hasAuthCode } from './hasAuthCode';
import { consumeOtp, issueOtp } from './otpStore';

// Mobile carriers and service centres put many people behind one IP address.
const IP_ADDRESS_LIMIT = { requestsPerMinute: 60 };
const SMS_RETRY_OPTIONS = { retries: 2, minTimeout: 200 };

const OTP_MESSAGES: Record<Language, (code: string) => string> = {
  en: code =>
    `${code} is your Arzi code. It works for ${OTP_VALIDITY_MINUTES} minutes. Do not share it.`,
  hi: code =>
    `${code} आपका Arzi कोड है। यह ${OTP_VALIDITY_MINUTES} मिनट चलेगा। किसी को न बताएँ।`,
  mr: code =>
    `${code} हा तुमचा Arzi कोड आहे. तो ${OTP_VALIDITY_MINUTES} मिनिटे चालेल. कोणालाही सांगू नका.`,
  ta: code =>
    `${code} உங்கள் Arzi குறியீடு. ${OTP_VALIDITY_MINUTES} நிமிடம் செல்லும். பகிர வேண்டாம்.`,
};

async function findOrCreateAccount({ auth }: Context, phoneNumber: string) {
  try {
    return await auth.getUserByPhoneNumber(phoneNumber);
  } catch (error) {
    if (hasAuthCode(error, 'user-not-found')) {
      return auth.createUser({ phoneNumber });
    }
    throw error;
  }
}

export const requestOtp = definePublicCallable(
  requestOtpContract,
  IP_ADDRESS_LIMIT,
  async (context, { mobile, language }) => {
    const { code, expiresAt } = await issueOtp(context, mobile);
    const text = OTP_MESSAGES[language ?? 'en'](code);
    const idempotencyKey = randomUUID();
    await pRetry(
      () => context.providers.sms.send(mobile, text, idempotencyKey),
      SMS_RETRY_OPTIONS,
    );
    return { expiresAt };
  },
);

export const verifyOtp = definePublicCallable(
  verifyOtpContract,
  IP_ADDRESS_LIMIT,
  async (context, { mobile, code }) => {
    await consumeOtp(context, mobile, code);
    const account = await findOrCreateAccount(context, mobile);
    await storeContacts(context, account);
    // Claims inside a custom token would override later role changes, so it has none.
    return { customToken: await context.auth.createCustomToken(account.uid) };
  },
);

export const addMobile = defineCallable(
  addMobileContract,
  async (context, { mobile, code }) => {
    await consumeOtp(context, mobile, code);
    const account = await context.auth
      .updateUser(context.caller.uid, { phoneNumber: mobile })
      .catch(error => {
        throw hasAuthCode(error, 'phone-number-already-exists')
          ? new ArziError('mobile-in-use', 'mobile belongs to another account')
          : error;
      });
    await storeContacts(context, account);
    return {};
  },
);
