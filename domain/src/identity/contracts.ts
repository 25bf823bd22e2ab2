import { z } from 'zod';
import { defineContract } from '../common/contract';
import { languageSchema } from '../common/language';
import {
  calendarDateSchema,
  genderSchema,
  idSchema,
  instantSchema,
  personNameSchema,
  sha256Schema,
} from '../common/primitives';
import { signatureSchema } from '../model/proofs';
import { verifiedIdentitySchema } from './verifiedIdentity';

const MAX_SIGNED_HASH_COUNT = 100;

const identitySubjectSchema = z.enum(['self', 'beneficiary', 'walkIn']);
export type IdentitySubject = z.infer<typeof identitySubjectSchema>;

export const demographicsSchema = z.object({
  name: personNameSchema,
  dob: calendarDateSchema,
  gender: genderSchema,
});
export type Demographics = z.infer<typeof demographicsSchema>;

export const verifyIdentityContract = defineContract({
  name: 'verifyIdentity',
  request: z.object({
    subject: identitySubjectSchema,
    person: demographicsSchema,
    /** As typed. It must never enter the outbox, a cache or a log. */
    identityNumber: z.string().max(40),
    hasConsent: z.literal(true),
  }),
  response: z.discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('matched'), check: verifiedIdentitySchema }),
    z.object({ outcome: z.literal('not_matched'), attemptsLeft: z.int() }),
    z.object({ outcome: z.literal('blocked'), retryAt: instantSchema }),
    z.object({ outcome: z.literal('unavailable') }),
  ]),
});

/** The provider's page ends by navigating here. The navigation itself proves nothing. */
export const E_SIGN_RETURN_URL = 'arzi://esign-return';

export const startESignContract = defineContract({
  name: 'startESign',
  request: z.object({
    contentHashes: z.array(sha256Schema).min(1).max(MAX_SIGNED_HASH_COUNT),
    /** What is signed, for the provider's page. */
    description: z.string().min(1).max(1200),
    language: languageSchema,
    /** A walk-in's name. Only an operator may set it. */
    signerName: personNameSchema.nullish(),
  }),
  response: z.object({ signatureId: idSchema, pageUrl: z.string() }),
});

export const confirmESignContract = defineContract({
  name: 'confirmESign',
  request: z.object({ signatureId: idSchema }),
  response: signatureSchema.pick({ status: true, signedAt: true }),
});
