import { applicationSchema, type Payment } from '@arzi/domain';
import { requireRecord } from '../core/records';
import { enqueueJob, handleJob } from '../jobs/jobType';
import { reverseDebitJob } from '../payments/paymentJobs';
import { getPaymentReference, requirePayment } from '../payments/paymentStore';
import { createTotalsJob } from '../totals/totalsJob';
import { retryLedgerConflicts, writeLedgerEntry } from './ledger';

/** Returns a withdrawn application's fee to the wallet, if it came from one. */
export const reverseDebit = handleJob(reverseDebitJob, {
  async run(context, { paymentId, applicationId }) {
    const application = await requireRecord(
      context,
      `applications/${applicationId}`,
      applicationSchema,
    );
    await retryLedgerConflicts(() =>
      context.firestore.runTransaction(async transaction => {
        const payment = await requirePayment(
          { ...context, transaction },
          paymentId,
        );
        if (payment.walletUid === null || payment.status !== 'success') {
          return;
        }
        await writeLedgerEntry(context, transaction, {
          walletUid: payment.walletUid,
          kind: 'reversal',
          payment,
          applicationNumber: application.number,
          timeZone: application.timeZone,
        });
        const changes: Partial<Payment> = {
          status: 'refunded',
          updatedAt: context.now.toISOString(),
        };
        transaction.update(getPaymentReference(context, paymentId), changes);
        enqueueJob(
          context,
          transaction,
          createTotalsJob(`reversal_${paymentId}`, application, context.now, {
            feesPaise: -payment.amountPaise,
          }),
        );
      }),
    );
  },
});
