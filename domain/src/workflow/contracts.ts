import { z } from 'zod';
import { defineContract } from '../common/contract';
import { ERROR_CODES } from '../common/errors';
import { languageSchema } from '../common/language';
import {
  commentSchema,
  formValuesSchema,
  idSchema,
  idempotencyKeySchema,
  mobileSchema,
  paiseSchema,
} from '../common/primitives';
import { OFFICIAL_ACTIONS } from '../definitions/schema';
import { applicationSchema } from '../model/application';
import { modeSchema } from '../model/catalogue';
import { personSchema } from '../model/people';

export const MAX_BULK_SIZE = 100;

const fieldKeysSchema = z.array(z.string().max(200)).max(1000);
const applicationResponseSchema = z.object({ application: applicationSchema });
const targetShape = {
  applicationId: idSchema,
  expectedRevision: z.int().nonnegative(),
};

/**
 * Refusals carry `details`: `errorsByKey` for `form-invalid`, `fieldKeys` for `form-mismatch`,
 * `feePaise` and `feeLines` for `fee-changed`, and `currentVersion` for `version-retired`.
 */
export const submitApplicationContract = defineContract({
  name: 'submitApplication',
  request: z.object({
    /** The draft's id, so that one draft makes one application from any phone. */
    idempotencyKey: idempotencyKeySchema,
    serviceId: idSchema,
    version: z.int().positive(),
    values: formValuesSchema,
    /** What the app showed. The server refuses when its own evaluation differs. */
    expectedFeePaise: paiseSchema,
    expectedHiddenKeys: fieldKeysSchema,
    language: languageSchema,
    mode: modeSchema.default('online'),
    deliveryMode: modeSchema.nullish(),
    /** Required when `mode` is kiosk or office. */
    walkIn: personSchema.extend({ mobile: mobileSchema }).nullish(),
    eligibilityAnswers: z.record(idSchema, z.boolean()).nullish(),
    identityCheckId: idSchema.nullish(),
    signatureId: idSchema.nullish(),
  }),
  response: applicationResponseSchema.extend({
    claimCode: z.string().nullable(),
  }),
});

const decisionShape = {
  idempotencyKey: idempotencyKeySchema,
  action: z.enum(OFFICIAL_ACTIONS),
  comment: commentSchema.default(''),
  formData: formValuesSchema.default({}),
  /** For `return`: the fields that the applicant must correct. */
  flaggedKeys: fieldKeysSchema.default([]),
  /** For `sendBack`. */
  targetStepId: idSchema.nullish(),
  /** For `approve`, where the service asks for the official's e-signature. */
  signatureId: idSchema.nullish(),
};

export const decideApplicationContract = defineContract({
  name: 'decideApplication',
  request: z.object({ ...decisionShape, ...targetShape }),
  response: applicationResponseSchema,
});

export const decideInBulkContract = defineContract({
  name: 'decideInBulk',
  request: z.object({
    ...decisionShape,
    serviceId: idSchema,
    version: z.int().positive(),
    stepId: idSchema,
    items: z.array(z.object(targetShape)).min(1).max(MAX_BULK_SIZE),
  }),
  response: z.object({
    /** In the order of `items`. `errorCode` is null for a success. */
    results: z.array(
      z.object({
        applicationId: idSchema,
        errorCode: z.enum(ERROR_CODES).nullable(),
      }),
    ),
  }),
});

export const replyToQueryContract = defineContract({
  name: 'replyToQuery',
  request: z.object({
    idempotencyKey: idempotencyKeySchema,
    ...targetShape,
    comment: commentSchema.default(''),
    /** See `evaluateReply`. */
    values: formValuesSchema.default({}),
    signatureId: idSchema.nullish(),
  }),
  response: applicationResponseSchema,
});

export const withdrawApplicationContract = defineContract({
  name: 'withdrawApplication',
  request: z.object({ idempotencyKey: idempotencyKeySchema, ...targetShape }),
  response: applicationResponseSchema,
});

/** Responds with the appeal, which is an application of its own. */
export const fileAppealContract = defineContract({
  name: 'fileAppeal',
  request: z.object({
    idempotencyKey: idempotencyKeySchema,
    applicationId: idSchema,
    grounds: commentSchema.min(1),
  }),
  response: applicationResponseSchema,
});
