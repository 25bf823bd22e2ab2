import {
  applyReport,
  isCaptured,
  settleFeePayment,
  type GatewayReport,
  type Payment,
} from '@arzi/domain';
import { changeApplication } from '../applications/workflowStore';
import type { Context } from '../core/context';
import { enqueueJob } from '../jobs/jobType';
import { settleTopUp } from '../wallet/topUp';
import { getGateway, getOrder } from './orders';
import { planSettlementJobs } from './paymentJobs';
import { getPaymentReference, requirePayment } from './paymentStore';

async function settleFee(
  context: Context,
  applicationId: string,
  paymentId: string,
  report: GatewayReport,
): Promise<void> {
  await changeApplication(
    context,
    applicationId,
    async (previousState, transactionContext) => {
      const { transaction } = transactionContext;
      const previousPayment = await requirePayment(
        transactionContext,
        paymentId,
      );
      const { state, payment } = settleFeePayment(
        { state: previousState, payment: previousPayment },
        report,
      );
      if (payment !== previousPayment) {
        transaction.set(getPaymentReference(context, paymentId), payment);
        planSettlementJobs(payment, state.application).forEach(job =>
          enqueueJob(context, transaction, job),
        );
      }
      return state;
    },
  );
}

/** The one way in which a callback, a poll or reconciliation changes a payment. */
export async function settlePayment(
  context: Context,
  { id, applicationId }: Payment,
  report: GatewayReport,
): Promise<Payment> {
  if (applicationId === null) {
    await settleTopUp(context, id, report);
  } else {
    await settleFee(context, applicationId, id, report);
  }
  return requirePayment(context, id);
}

/** Asks the gateway, unless the payment is already captured. */
export async function refreshPayment(
  context: Context,
  payment: Payment,
): Promise<Payment> {
  if (isCaptured(payment)) {
    return payment;
  }
  const report = await getGateway(context, payment).getStatus(
    getOrder(payment),
  );
  // Most polls bring no news, and need no transaction.
  return applyReport(payment, report, context.now) === payment
    ? payment
    : settlePayment(context, payment, report);
}
