import { paymentSchema, type Payment } from '@arzi/domain';
import type { CallerContext, Server } from '../core/context';
import { deriveId } from '../core/keyedHash';
import { readRecord, requireRecord, type Reader } from '../core/records';

/** A replayed request gets the same id, and so the same payment. */
export function derivePaymentId(
  context: CallerContext,
  idempotencyKey: string,
): string {
  return deriveId(context, 'payment', context.caller.uid, idempotencyKey);
}

export function getPaymentReference({ firestore }: Server, paymentId: string) {
  return firestore.doc(`payments/${paymentId}`);
}

export function readPayment(
  reader: Reader,
  paymentId: string,
): Promise<Payment | null> {
  return readRecord(reader, `payments/${paymentId}`, paymentSchema);
}

export function requirePayment(
  reader: Reader,
  paymentId: string,
): Promise<Payment> {
  return requireRecord(reader, `payments/${paymentId}`, paymentSchema);
}
