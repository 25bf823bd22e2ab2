import { createHash } from 'node:crypto';
import type { GatewayReport } from '@arzi/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { signConnectorBody } from '../../functions/src/providers/connector';
import {
  verifySignedCallback,
  type Order,
  type OrderRequest,
  type PaymentGateways,
} from '../../functions/src/providers/paymentGateways';
import { PORTS } from '../emulators/ports';
import { getFunctionUrl } from '../emulators/settings';
import { requireAvailable } from './fakeState';

/** The gateway's own record of an order. */
export interface SandboxOrder extends OrderRequest, GatewayReport {
  signingKey: string;
  isRefunded: boolean;
}

/** What the payer can do on the sandbox page. */
export const SANDBOX_ANSWERS = {
  pay: { status: 'success', failureReason: null },
  fail: { status: 'failed', failureReason: 'declined' },
  cancel: { status: 'failed', failureReason: 'cancelled' },
  stayPending: { status: 'pending', failureReason: null },
} as const;
export type SandboxAnswer = keyof typeof SANDBOX_ANSWERS;

function getOrderReference(firestore: Firestore, paymentId: string) {
  return firestore.collection('devGatewayOrders').doc(paymentId);
}

export async function readSandboxOrder(
  firestore: Firestore,
  paymentId: string,
): Promise<SandboxOrder> {
  const snapshot = await getOrderReference(firestore, paymentId).get();
  if (!snapshot.exists) {
    throw new Error(`paymentId ${paymentId} names no sandbox order`);
  }
  return snapshot.data() as SandboxOrder;
}

/** Any order can still be paid, as a late capture. A paid one never changes again. */
export async function answerSandboxOrder(
  firestore: Firestore,
  paymentId: string,
  answer: SandboxAnswer,
): Promise<SandboxOrder> {
  const order = await readSandboxOrder(firestore, paymentId);
  if (order.status === 'success') {
    return order;
  }
  await getOrderReference(firestore, paymentId).update(SANDBOX_ANSWERS[answer]);
  return { ...order, ...SANDBOX_ANSWERS[answer] };
}

function createReport(order: SandboxOrder): GatewayReport {
  const { paymentId, gatewayRef, amountPaise, status, failureReason } = order;
  return { paymentId, gatewayRef, amountPaise, status, failureReason };
}

/** Posts the order's status to its `callbackUrl`, and returns the HTTP status. */
export async function sendSandboxCallback(
  order: SandboxOrder,
): Promise<number> {
  const body = JSON.stringify(createReport(order));
  const timestamp = new Date().toISOString();
  const response = await fetch(order.callbackUrl, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Arzi-Timestamp': timestamp,
      'X-Arzi-Signature': signConnectorBody(order.signingKey, timestamp, body),
    },
    body,
  });
  return response.status;
}

function createGatewayRef({ paymentId, kind }: OrderRequest): string {
  const hash = createHash('sha256').update(paymentId).digest('hex');
  const digits = BigInt(`0x${hash}`).toString().slice(-12);
  return `${kind === 'treasury' ? 'GRN' : 'TXN'}${digits}`;
}

/** One sandbox stands in for every gateway and treasury. Its outage name is `payments`. */
export function createFakePayments(firestore: Firestore): PaymentGateways {
  async function readOrder({ paymentId }: Order) {
    await requireAvailable(firestore, 'payments');
    return readSandboxOrder(firestore, paymentId);
  }

  return {
    getGateway(tenantId, gatewayId) {
      const signingKey = `sandbox-signing-key-${tenantId}-${gatewayId}`;
      return {
        async createOrder(request) {
          await requireAvailable(firestore, 'payments');
          const { paymentId, kind } = request;
          const order: SandboxOrder = {
            ...request,
            gatewayRef: createGatewayRef(request),
            status: kind === 'treasury' ? 'pending' : 'initiated',
            failureReason: null,
            signingKey,
            isRefunded: false,
          };
          const reference = getOrderReference(firestore, paymentId);
          if (!(await reference.get()).exists) {
            await reference.set(order);
          }
          return {
            gatewayRef: order.gatewayRef,
            pageUrl: `${getFunctionUrl(PORTS, 'paymentSandbox')}?paymentId=${paymentId}`,
          };
        },
        getStatus: async order => createReport(await readOrder(order)),
        async cancelOrder(request) {
          const order = await readOrder(request);
          // Neither a bank's pending transfer nor an issued challan can be stopped.
          return createReport(
            order.status === 'initiated'
              ? await answerSandboxOrder(firestore, order.paymentId, 'cancel')
              : order,
          );
        },
        async refundOrder(request) {
          const { paymentId, gatewayRef } = await readOrder(request);
          await getOrderReference(firestore, paymentId).update({
            isRefunded: true,
          });
          return { refundRef: `RFD-${gatewayRef}` };
        },
        verifyCallback: callback => verifySignedCallback(signingKey, callback),
      };
    },
  };
}
