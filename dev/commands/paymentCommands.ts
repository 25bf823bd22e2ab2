import { randomUUID } from 'node:crypto';
import type { Server } from '../../functions/src/core/context';
import { startTopUp } from '../../functions/src/wallet/topUp';
import {
  answerSandboxOrder,
  sendSandboxCallback,
  type SandboxAnswer,
} from '../functions/fakePayments';
import { captureSamplePayment } from '../seed/samplePayment';
import { createCallerContext } from './createCallerContext';

/** Does at the gateway what a button of its page does. Arzi learns of it only by the callback, or by asking. */
export async function answerPayment(
  server: Server,
  paymentId: string,
  answer: SandboxAnswer,
  { sendsCallback = false } = {},
): Promise<void> {
  const order = await answerSandboxOrder(server.firestore, paymentId, answer);
  if (sendsCallback) {
    await sendSandboxCallback(order);
  }
}

/** Tops up an operator's wallet through the sandbox gateway. */
export async function topUpWallet(
  server: Server,
  uid: string,
  amountPaise: number,
): Promise<void> {
  const context = await createCallerContext(server, uid);
  const { payment } = await startTopUp.invoke(context, {
    idempotencyKey: randomUUID(),
    amountPaise,
    gatewayId: 'cards',
  });
  await captureSamplePayment(context, payment);
}
