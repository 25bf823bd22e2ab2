import { formatPaise, idSchema } from '@arzi/domain';
import type { Request, Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  answerSandboxOrder,
  readSandboxOrder,
  sendSandboxCallback,
  type SandboxOrder,
} from './fakePayments';
import { ReturnScript, sendSandboxPage } from './sendSandboxPage';

const answerSchema = z.enum(['pay', 'fail', 'cancel', 'stayPending']);

const TITLES = {
  card: 'UPI and card sandbox',
  netBanking: 'Net banking sandbox',
  treasury: 'Treasury sandbox',
};

function PaymentForm({ order }: { order: SandboxOrder }) {
  const isChallan = order.kind === 'treasury';
  const amount = formatPaise(order.amountPaise);
  return (
    <main>
      <h1>{TITLES[order.kind]}</h1>
      <p>A test page. No money moves.</p>
      <dl>
        <dt>For</dt>
        <dd>{order.description}</dd>
        <dt>Amount</dt>
        <dd>{amount}</dd>
        <dt>{isChallan ? 'Challan number' : 'Reference'}</dt>
        <dd>{order.gatewayRef}</dd>
      </dl>
      <form method="post">
        <button className="primary" name="answer" value="pay">
          Pay {amount}
        </button>
        <button name="answer" value="stayPending">
          {isChallan ? 'Pay later at a bank counter' : 'Stay pending'}
        </button>
        <button name="answer" value="fail">
          Simulate a failure
        </button>
        <button name="answer" value="cancel">
          Cancel
        </button>
        <label>
          <input type="checkbox" name="skipCallback" /> Send no callback
        </label>
      </form>
      {order.kind === 'card' && (
        <p>
          <a href={`upi://pay?pa=sandbox@invalid&tr=${order.gatewayRef}`}>
            Open a UPI app
          </a>
        </p>
      )}
    </main>
  );
}

/** The fake gateway's page. A post records the answer, sends the signed callback and returns to the app. */
export async function servePaymentSandbox(
  firestore: Firestore,
  request: Request,
  response: Response,
): Promise<void> {
  const paymentId = idSchema.parse(request.query.paymentId);
  if (request.method !== 'POST') {
    const order = await readSandboxOrder(firestore, paymentId);
    sendSandboxPage(
      response,
      TITLES[order.kind],
      <PaymentForm order={order} />,
    );
    return;
  }
  const order = await answerSandboxOrder(
    firestore,
    paymentId,
    answerSchema.parse(request.body.answer),
  );
  if (!request.body.skipCallback) {
    await sendSandboxCallback(order);
  }
  sendSandboxPage(
    response,
    TITLES[order.kind],
    <ReturnScript returnUrl={order.returnUrl} />,
  );
}
