import { z } from 'zod';
import {
  formatVersionSchema,
  idSchema,
  instantSchema,
  paiseSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { gatewaySchema, tenantIdSchema } from '../model/catalogue';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** How long the app polls an open payment before it offers "Check again". */
export const POLLING_DURATION_MS = 15 * MINUTE_MS;
const MIN_CHECK_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** How long a failed payment is still reconciled, because a bank can capture it late. */
const LATE_CAPTURE_WINDOW_MS = 7 * 24 * HOUR_MS;
/** The age at which the payer may abandon a payment that a bank has left pending. */
const STALE_PENDING_AGE_MS = 24 * HOUR_MS;

/** The gateway's page navigates here when it has finished. It carries no result. */
export const PAYMENT_RETURN_URL = 'arzi://payment-return';
/** The `gateway` of a wallet debit. It is not a slug, so no tenant's gateway has this id. */
export const WALLET_GATEWAY_ID = 'operatorWallet';

const failureReasonSchema = z.enum(['cancelled', 'declined', 'expired']);

/** `payments/{id}`: one attempt to pay a fee or to top up a wallet. */
export const paymentSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  tenantId: tenantIdSchema,
  /** Null for a top-up. */
  applicationId: idSchema.nullable(),
  /** The wallet that is topped up or debited. */
  walletUid: idSchema.nullable(),
  payerUid: idSchema,
  amountPaise: paiseSchema,
  gateway: idSchema,
  gatewayKind: z.enum([...gatewaySchema.shape.kind.options, 'wallet']),
  /** The gateway's reference, which for the treasury is the challan number. */
  gatewayRef: z.string(),
  /** Null for a wallet debit. */
  pageUrl: z.string().nullable(),
  /** `refunding` and `refunded` are captures that the application does not keep. */
  status: z.enum([
    'initiated',
    'pending',
    'success',
    'failed',
    'refunding',
    'refunded',
  ]),
  failureReason: failureReasonSchema.nullable(),
  refundRef: z.string().nullable(),
  at: instantSchema,
  /** When `status` last changed. */
  updatedAt: instantSchema,
  /** When reconciliation next asks the gateway; null once it no longer does. */
  nextCheckAt: instantSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** What a gateway says about an order, in a callback or in answer to a request. */
export const gatewayReportSchema = z.object({
  paymentId: idSchema,
  gatewayRef: z.string().min(1).max(200),
  amountPaise: paiseSchema,
  status: z.enum(['initiated', 'pending', 'success', 'failed']),
  failureReason: failureReasonSchema.nullish(),
});
export type GatewayReport = z.infer<typeof gatewayReportSchema>;

export function isOpenStatus(status: Payment['status'] | null): boolean {
  return status === 'initiated' || status === 'pending';
}

export function isCaptured({ status }: Payment): boolean {
  return !isOpenStatus(status) && status !== 'failed';
}

function getElapsedMs(instant: string, now: Date): number {
  return now.getTime() - Date.parse(instant);
}

export function isWithinPollingPeriod(payment: Payment, now: Date): boolean {
  return (
    isOpenStatus(payment.status) &&
    getElapsedMs(payment.updatedAt, now) < POLLING_DURATION_MS
  );
}

/** A bank's pending payment usually succeeds, so the payer waits for it. A challan can be dropped at once. */
export function canCancelPayment(payment: Payment, now: Date): boolean {
  return payment.status === 'pending'
    ? payment.gatewayKind === 'treasury' ||
        getElapsedMs(payment.at, now) >= STALE_PENDING_AGE_MS
    : payment.status === 'initiated';
}

/** The interval is a quarter of the time since the last change, within fixed bounds. */
export function getNextCheckAt(payment: Payment, now: Date): string | null {
  const elapsedMs = getElapsedMs(payment.updatedAt, now);
  if (
    isCaptured(payment) ||
    (payment.status === 'failed' && elapsedMs > LATE_CAPTURE_WINDOW_MS)
  ) {
    return null;
  }
  const intervalMs = Math.min(
    Math.max(elapsedMs / 4, MIN_CHECK_INTERVAL_MS),
    MAX_CHECK_INTERVAL_MS,
  );
  return new Date(now.getTime() + intervalMs).toISOString();
}

export function createDuePaymentsQuery(now: Date): QuerySpec {
  return {
    collection: 'payments',
    filters: [['nextCheckAt', '<=', now.toISOString()]],
    orderBy: [['nextCheckAt', 'asc']],
  };
}

export function createApplicationPaymentsQuery(
  applicationId: string,
): QuerySpec {
  return {
    collection: 'payments',
    filters: [['applicationId', '==', applicationId]],
    orderBy: [['at', 'desc']],
  };
}

export function createTopUpsQuery(walletUid: string): QuerySpec {
  return {
    collection: 'payments',
    filters: [
      ['walletUid', '==', walletUid],
      ['applicationId', '==', null],
    ],
    orderBy: [['at', 'desc']],
  };
}
