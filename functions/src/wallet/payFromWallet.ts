import {
  ArziError,
  FORMAT_VERSION,
  WALLET_GATEWAY_ID,
  applyPayment,
  requirePayable,
  type Application,
  type Payment,
} from '@arzi/domain';
import { changeApplication } from '../applications/workflowStore';
import type { CallerContext } from '../core/context';
import { getPaymentReference, readPayment } from '../payments/paymentStore';
import { retryLedgerConflicts, writeLedgerEntry } from './ledger';

/** The debit, the payment and the application's new status commit together or not at all. */
export async function payFromWallet(
  context: CallerContext,
  application: Application,
  paymentId: string,
): Promise<void> {
  const { uid } = context.caller;
  if (application.operatorUid !== uid) {
    throw new ArziError(
      'permission-denied',
      `Account ${uid} is not the operator of application ${application.id}`,
    );
  }
  const payment: Payment = {
    formatVersion: FORMAT_VERSION,
    id: paymentId,
    tenantId: application.tenantId,
    applicationId: application.id,
    walletUid: uid,
    payerUid: uid,
    amountPaise: application.feePaise,
    gateway: WALLET_GATEWAY_ID,
    gatewayKind: 'wallet',
    gatewayRef: `WLT${paymentId.slice(0, 12).toUpperCase()}`,
    pageUrl: null,
    status: 'success',
    failureReason: null,
    refundRef: null,
    at: context.now.toISOString(),
    updatedAt: context.now.toISOString(),
    nextCheckAt: null,
  };
  await retryLedgerConflicts(() =>
    changeApplication(context, application.id, async (state, reader) => {
      if (await readPayment(reader, paymentId)) {
        return state;
      }
      requirePayable(state);
      const { transaction } = reader;
      await writeLedgerEntry(context, transaction, {
        walletUid: uid,
        kind: 'debit',
        payment,
        applicationNumber: application.number,
        timeZone: application.timeZone,
      });
      transaction.create(getPaymentReference(context, paymentId), payment);
      return applyPayment(state, paymentId);
    }),
  );
}
