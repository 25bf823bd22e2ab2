import type { Payment } from '@arzi/domain';
import { handleJob } from '../jobs/jobType';
import { getGateway, getOrder } from './orders';
import { refundPaymentJob } from './paymentJobs';
import { getPaymentReference, requirePayment } from './paymentStore';

export const refundPayment = handleJob(refundPaymentJob, {
  // Hourly for about 30 days, because the money is the payer's.
  maxAttempts: 720,
  async run(context, { paymentId }) {
    const payment = await requirePayment(context, paymentId);
    const { refundRef } = await getGateway(context, payment).refundOrder(
      getOrder(payment),
    );
    const changes: Partial<Payment> = {
      status: 'refunded',
      refundRef,
      updatedAt: context.now.toISOString(),
    };
    return transaction =>
      transaction.update(getPaymentReference(context, paymentId), changes);
  },
});
