import { idSchema, isDebitReversible, type Payment } from '@arzi/domain';
import { z } from 'zod';
import type { ApplicationChange } from '../applications/applicationChange';
import {
  createJobRequest,
  defineJobType,
  type JobRequest,
} from '../jobs/jobType';

export const refundPaymentJob = defineJobType(
  'refundPayment',
  z.object({ paymentId: idSchema }),
);

export const reverseDebitJob = defineJobType(
  'reverseDebit',
  z.object({ paymentId: idSchema, applicationId: idSchema }),
);

/** The jobs that commit together with a new status of a fee payment. */
export function planSettlementJobs(payment: Payment): JobRequest[] {
  const { id: paymentId, tenantId } = payment;
  return payment.status === 'refunding'
    ? [
        createJobRequest(refundPaymentJob, {
          key: paymentId,
          tenantId,
          payload: { paymentId },
        }),
      ]
    : [];
}

export function planReversalJobs({
  before,
  application,
}: ApplicationChange): JobRequest[] {
  const { id: applicationId, tenantId, paymentId, mode } = application;
  const isNewlyReversible =
    before?.status !== 'withdrawn' && isDebitReversible(application);
  // Only a walk-in's fee can have come from a wallet.
  return isNewlyReversible && paymentId !== null && mode !== 'online'
    ? [
        createJobRequest(reverseDebitJob, {
          key: paymentId,
          tenantId,
          payload: { paymentId, applicationId },
        }),
      ]
    : [];
}
