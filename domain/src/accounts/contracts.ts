import { z } from 'zod';
import { defineContract } from '../common/contract';
import { languageSchema } from '../common/language';
import { instantSchema, mobileSchema } from '../common/primitives';
import { normalizeDigits } from '../forms/input/normalizeDigits';
import { parseMobileNumber } from '../forms/input/parseMobileNumber';

export const OTP_LENGTH = 6;
export const OTP_VALIDITY_MINUTES = 5;
export const MAX_CRASH_FRAME_COUNT = 30;
export const MAX_CRASH_FRAME_LENGTH = 200;

const typedMobileSchema = z
  .string()
  .max(40)
  .transform(parseMobileNumber)
  .pipe(mobileSchema);
const typedOtpSchema = z
  .string()
  .max(40)
  .transform(text => normalizeDigits(text).replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d+$/).length(OTP_LENGTH));
const otpProofSchema = z.object({
  mobile: typedMobileSchema,
  code: typedOtpSchema,
});
const emptySchema = z.object({});

/** A `rate-limited` refusal carries `retryAt`. */
export const requestOtpContract = defineContract({
  name: 'requestOtp',
  request: z.object({
    mobile: typedMobileSchema,
    language: languageSchema.nullish(),
  }),
  response: z.object({ expiresAt: instantSchema }),
});

/** Creates the account on a number's first sign-in. */
export const verifyOtpContract = defineContract({
  name: 'verifyOtp',
  request: otpProofSchema,
  response: z.object({ customToken: z.string() }),
});

export const addMobileContract = defineContract({
  name: 'addMobile',
  request: otpProofSchema,
  response: emptySchema,
});

/** Copies the account's verified e-mail address and mobile number to its profile. */
export const syncContactsContract = defineContract({
  name: 'syncContacts',
  request: emptySchema,
  response: emptySchema,
});

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  request: emptySchema,
  response: emptySchema,
});

const framesSchema = z
  .array(z.string().max(MAX_CRASH_FRAME_LENGTH))
  .max(MAX_CRASH_FRAME_COUNT);

/** Has no field for the error's message, which can quote what the user typed. */
export const reportCrashContract = defineContract({
  name: 'reportCrash',
  request: z.object({
    appName: z.string().max(40),
    appVersion: z.string().max(40),
    source: z.string().max(40),
    errorName: z.string().max(80),
    stackFrames: framesSchema,
    componentFrames: framesSchema,
  }),
  response: emptySchema,
});
