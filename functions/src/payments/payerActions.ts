import {
  ArziError,
  applicationSchema,
  cancelPaymentContract,
  checkPaymentContract,
  isOpenStatus,
  resolveCancellation,
  type Payment,
} from '@arzi/domain';
import { requireApplicantSide } from '../applications/applicantActions';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { requireRecord } from '../core/records';
import { limitGatewayRequests } from './limits';
import { getGateway, getOrder } from './orders';
import { requirePayment } from './paymentStore';
import { refreshPayment, settlePayment } from './settlePayment';

/** A fee payment belongs to the applicant's side, whoever started it. A top-up belongs to its payer. */
async function requireOwnPayment(
  context: CallerContext,
  paymentId: string,
): Promise<Payment> {
  await limitGatewayRequests(context);
  const payment = await requirePayment(context, paymentId);
  if (payment.applicationId !== null) {
    await requireApplicantSide(
      context,
      await requireRecord(
        context,
        `applications/${payment.applicationId}`,
        applicationSchema,
      ),
    );
  } else if (payment.payerUid !== context.caller.uid) {
    throw new ArziError(
      'permission-denied',
      `Account ${context.caller.uid} did not start payment ${paymentId}`,
    );
  }
  return payment;
}

export const checkPayment = defineCallable(
  checkPaymentContract,
  async (context, { paymentId }) => {
    const payment = await requireOwnPayment(context, paymentId);
    return { payment: await refreshPayment(context, payment) };
  },
);

export const cancelPayment = defineCallable(
  cancelPaymentContract,
  async (context, { paymentId }) => {
    const payment = await requireOwnPayment(context, paymentId);
    if (!isOpenStatus(payment.status)) {
      return { payment };
    }
    const answer = await getGateway(context, payment).cancelOrder(
      getOrder(payment),
    );
    const report = resolveCancellation(payment, answer, context.now);
    return { payment: await settlePayment(context, payment, report) };
  },
);
