import { randomUUID } from 'node:crypto';
import {
  applicationSchema,
  isOpenStatus,
  type Application,
  type Payment,
} from '@arzi/domain';
import type { Context } from '../../functions/src/core/context';
import { requireRecord } from '../../functions/src/core/records';
import { requirePayment } from '../../functions/src/payments/paymentStore';
import { refreshPayment } from '../../functions/src/payments/settlePayment';
import { startPayment } from '../../functions/src/payments/startPayment';
import { createCallerContext } from '../commands/createCallerContext';
import { answerSandboxOrder } from '../functions/fakePayments';

/** Pays the order in the sandbox, then has the server ask for its status. */
export async function captureSamplePayment(
  context: Context,
  payment: Payment,
): Promise<void> {
  await answerSandboxOrder(context.firestore, payment.id, 'pay');
  await refreshPayment(context, payment);
}

async function findOrStartPayment(
  context: Context,
  { id, submittedByUid, paymentId, paymentStatus }: Application,
): Promise<Payment> {
  if (paymentId !== null && isOpenStatus(paymentStatus)) {
    return requirePayment(context, paymentId);
  }
  const { payment } = await startPayment.invoke(
    await createCallerContext(context, submittedByUid),
    { idempotencyKey: randomUUID(), applicationId: id, gatewayId: 'cards' },
  );
  return payment;
}

export async function paySampleApplication(
  context: Context,
  application: Application,
): Promise<Application> {
  await captureSamplePayment(
    context,
    await findOrStartPayment(context, application),
  );
  return requireRecord(
    context,
    `applications/${application.id}`,
    applicationSchema,
  );
}
