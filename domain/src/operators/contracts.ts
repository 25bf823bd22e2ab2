import { z } from 'zod';
import { defineContract } from '../common/contract';
import { idSchema, personNameSchema } from '../common/primitives';
import { normalizeDigits } from '../forms';

export const ACCESS_CODE_LENGTH = 8;

/** A claim code or a collection code. */
const accessCodeSchema = z.string().regex(/^\d+$/).length(ACCESS_CODE_LENGTH);
const applicationIdSchema = z.object({ applicationId: idSchema });

/** Accepts the digits of any Indian script, with spaces or hyphens. Null when unreadable. */
export function parseAccessCode(text: string): string | null {
  const digits = normalizeDigits(text).replace(/[\s-]/g, '');
  return accessCodeSchema.safeParse(digits).data ?? null;
}

export const claimApplicationContract = defineContract({
  name: 'claimApplication',
  request: z.object({ claimCode: accessCodeSchema }),
  response: applicationIdSchema,
});

/** The code with which the applicant lets any kiosk of the tenant print the output. */
export const getCollectionCodeContract = defineContract({
  name: 'getCollectionCode',
  request: applicationIdSchema,
  response: z.object({ collectionCode: accessCodeSchema }),
});

/** Makes the caller the application's operator until handover. */
export const startCollectionContract = defineContract({
  name: 'startCollection',
  request: z.object({
    applicationNumber: z.string().trim().toUpperCase().min(1).max(80),
    collectionCode: accessCodeSchema,
  }),
  response: applicationIdSchema,
});

export const recordHandoverContract = defineContract({
  name: 'recordHandover',
  request: applicationIdSchema.extend({ recipientName: personNameSchema }),
  response: z.object({}),
});
