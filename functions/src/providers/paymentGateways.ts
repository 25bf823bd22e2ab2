import { randomUUID } from 'node:crypto';
import {
  ArziError,
  gatewayReportSchema,
  gatewaySchema,
  idSchema,
  languageSchema,
  paiseSchema,
  type GatewayReport,
} from '@arzi/domain';
import { z } from 'zod';
import { parseRequest } from '../core/callable';
import { areSecretsEqual } from '../core/keyedHash';
import {
  callConnector,
  signConnectorBody,
  type ConnectorSettings,
} from './connector';

const createOrderOperation = {
  name: 'payment/create',
  request: z.object({
    paymentId: idSchema,
    kind: gatewaySchema.shape.kind,
    amountPaise: paiseSchema,
    description: z.string(),
    /** Null for a top-up. A treasury maps it to a head of account. */
    serviceId: idSchema.nullable(),
    language: languageSchema,
    returnUrl: z.string(),
    callbackUrl: z.string(),
  }),
  response: z.object({
    gatewayRef: gatewayReportSchema.shape.gatewayRef,
    pageUrl: z.url({ protocol: /^https$/ }),
  }),
};
export type OrderRequest = z.infer<typeof createOrderOperation.request>;

const orderSchema = gatewayReportSchema.pick({
  paymentId: true,
  gatewayRef: true,
  amountPaise: true,
});
export type Order = z.infer<typeof orderSchema>;

const statusOperation = {
  name: 'payment/status',
  request: orderSchema,
  response: gatewayReportSchema,
};
const cancelOperation = { ...statusOperation, name: 'payment/cancel' };
const refundOperation = {
  name: 'payment/refund',
  request: orderSchema,
  response: z.object({ refundRef: z.string().min(1).max(200) }),
};

interface SignedCallback {
  timestamp: string;
  signature: string;
  body: string;
}

/** A card gateway, a bank or a state treasury. Requests throw `provider-unavailable`. */
interface PaymentGateway {
  /** Repeating it for a `paymentId` returns the same order. */
  createOrder(
    request: OrderRequest,
  ): Promise<z.infer<typeof createOrderOperation.response>>;
  getStatus(order: Order): Promise<GatewayReport>;
  /** Closes the order if no money is moving, and reports its status afterwards. */
  cancelOrder(order: Order): Promise<GatewayReport>;
  /** Refunds the whole amount once, however often it is called. */
  refundOrder(order: Order): Promise<z.infer<typeof refundOperation.response>>;
  /** Throws `unauthenticated` unless this gateway signed the callback. */
  verifyCallback(callback: SignedCallback): GatewayReport;
}

export interface PaymentGateways {
  getGateway(tenantId: string, gatewayId: string): PaymentGateway;
}

export function verifySignedCallback(
  signingKey: string | undefined,
  { timestamp, signature, body }: SignedCallback,
): GatewayReport {
  if (
    signingKey === undefined ||
    !areSecretsEqual(signature, signConnectorBody(signingKey, timestamp, body))
  ) {
    throw new ArziError(
      'unauthenticated',
      'X-Arzi-Signature does not match the callback body',
    );
  }
  return parseRequest(gatewayReportSchema, JSON.parse(body));
}

/** Each gateway has a connector of its own, named `payment.<tenantId>.<gatewayId>`. */
export function createPaymentGateways(
  connectors: Record<string, ConnectorSettings>,
): PaymentGateways {
  return {
    getGateway(tenantId, gatewayId) {
      const settings = connectors[`payment.${tenantId}.${gatewayId}`];
      return {
        createOrder: request =>
          callConnector(
            settings,
            createOrderOperation,
            request,
            request.paymentId,
          ),
        getStatus: order =>
          callConnector(settings, statusOperation, order, randomUUID()),
        cancelOrder: order =>
          callConnector(settings, cancelOperation, order, randomUUID()),
        refundOrder: order =>
          callConnector(
            settings,
            refundOperation,
            order,
            `refund-${order.paymentId}`,
          ),
        verifyCallback: callback =>
          verifySignedCallback(settings?.signingKey, callback),
      };
    },
  };
}
