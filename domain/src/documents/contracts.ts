import { z } from 'zod';
import { defineContract } from '../common/contract';
import {
  commentSchema,
  idSchema,
  idempotencyKeySchema,
} from '../common/primitives';
import { MAX_QR_CONTENT_LENGTH } from './qrCode';
import { verificationSchema } from './verification';

const scanResultSchema = verificationSchema.extend({
  /** Set for staff who may read the document's application. */
  applicationId: idSchema.nullable(),
  canRevoke: z.boolean(),
  canRedeem: z.boolean(),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

/** Needs no sign-in. */
export const verifyDocumentContract = defineContract({
  name: 'verifyDocument',
  request: z.object({ qrContent: z.string().max(MAX_QR_CONTENT_LENGTH) }),
  response: scanResultSchema,
});

export const revokeDocumentContract = defineContract({
  name: 'revokeDocument',
  request: z.object({ documentId: idSchema, reason: commentSchema.min(1) }),
  response: scanResultSchema,
});

export const redeemTicketContract = defineContract({
  name: 'redeemTicket',
  request: z.object({
    idempotencyKey: idempotencyKeySchema,
    documentId: idSchema,
  }),
  response: scanResultSchema.extend({
    /** True only for the one request, and its replays, that redeemed the ticket. */
    isAdmitted: z.boolean(),
  }),
});
