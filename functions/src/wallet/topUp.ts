import {
  SYSTEM_ROLES,
  applyReport,
  startTopUpContract,
  tenantSchema,
  userSchema,
  type GatewayReport,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { Context } from '../core/context';
import { readRecord, requireRecord } from '../core/records';
import { requireGrant } from '../core/staff';
import { limitGatewayRequests } from '../payments/limits';
import { createGatewayPayment } from '../payments/orders';
import {
  derivePaymentId,
  getPaymentReference,
  readPayment,
  requirePayment,
} from '../payments/paymentStore';
import { retryLedgerConflicts, writeLedgerEntry } from './ledger';

export const startTopUp = defineCallable(
  startTopUpContract,
  async (context, { idempotencyKey, amountPaise, gatewayId }) => {
    const { staff } = await requireGrant(context, {
      role: SYSTEM_ROLES.operator,
    });
    await limitGatewayRequests(context);
    const id = derivePaymentId(context, idempotencyKey);
    const user = await readRecord(context, `users/${staff.uid}`, userSchema);
    const newPayment = await createGatewayPayment(
      context,
      {
        id,
        tenantId: staff.tenantId,
        applicationId: null,
        walletUid: staff.uid,
        amountPaise,
        gateway: gatewayId,
      },
      {
        description: `Arzi wallet, ${staff.name}`,
        serviceId: null,
        language: user?.language ?? 'en',
      },
    );
    return context.firestore.runTransaction(async transaction => {
      const replayedPayment = await readPayment(
        { ...context, transaction },
        id,
      );
      if (replayedPayment === null) {
        transaction.create(getPaymentReference(context, id), newPayment);
      }
      return { payment: replayedPayment ?? newPayment };
    });
  },
);

/** Credits the wallet in the commit that first marks the top-up as captured. */
export function settleTopUp(
  context: Context,
  paymentId: string,
  report: GatewayReport,
): Promise<void> {
  return retryLedgerConflicts(() =>
    context.firestore.runTransaction(async transaction => {
      const previousPayment = await requirePayment(
        { ...context, transaction },
        paymentId,
      );
      const payment = applyReport(previousPayment, report, context.now);
      if (payment === previousPayment) {
        return;
      }
      if (payment.status === 'success') {
        const { timeZone } = await requireRecord(
          context,
          `tenants/${payment.tenantId}`,
          tenantSchema,
        );
        await writeLedgerEntry(context, transaction, {
          walletUid: payment.payerUid,
          kind: 'topUp',
          payment,
          applicationNumber: null,
          timeZone,
        });
      }
      transaction.set(getPaymentReference(context, paymentId), payment);
    }),
  );
}
