import {
  idSchema,
  isDebitReversible,
  type Application,
  type Payment,
} from '@arzi/domain';
import { z } from 'zod';
import { planApplicantAlert } from '../alerts/alertJobs';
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
export function planSettlementJobs(
  payment: Payment,
  application: Application,
): JobRequest[] {
  const { id: paymentId, tenantId, status, failureReason } = payment;
  if (status === 'refunding') {
    return [
      createJobRequest(refundPaymentJob, {
        key: paymentId,
        tenantId,
        payload: { paymentId },
      }),
    ];
  }
  // Whoever cancelled a payment already knows.
  const needsFailureAlert =
    status === 'failed' &&
    failureReason !== 'cancelled' &&
    application.status === 'awaiting_payment' &&
    application.paymentId === paymentId;
  return needsFailureAlert
    ? [planApplicantAlert(application, 'paymentFailed', paymentId)]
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
