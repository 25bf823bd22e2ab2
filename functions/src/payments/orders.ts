import {
  ArziError,
  FORMAT_VERSION,
  PAYMENT_RETURN_URL,
  getNextCheckAt,
  tenantSchema,
  type Payment,
} from '@arzi/domain';
import type { CallerContext, Server } from '../core/context';
import { requireRecord } from '../core/records';
import type { Order, OrderRequest } from '../providers/paymentGateways';

export function getGateway({ providers }: Server, payment: Payment) {
  return providers.payments.getGateway(payment.tenantId, payment.gateway);
}

export function getOrder({ id, gatewayRef, amountPaise }: Payment): Order {
  return { paymentId: id, gatewayRef, amountPaise };
}

type PaymentDetails = Pick<
  Payment,
  'id' | 'tenantId' | 'applicationId' | 'walletUid' | 'amountPaise' | 'gateway'
>;

/**
 * Creates the order at the gateway and returns its payment, which the caller must store before
 * revealing `pageUrl`. An order that is never stored cannot be paid, and expires at the gateway.
 */
export async function createGatewayPayment(
  context: CallerContext,
  details: PaymentDetails,
  pageContent: Pick<OrderRequest, 'description' | 'serviceId' | 'language'>,
): Promise<Payment> {
  const { id, tenantId, amountPaise } = details;
  const tenant = await requireRecord(
    context,
    `tenants/${tenantId}`,
    tenantSchema,
  );
  const gateway = tenant.gateways.find(
    candidate => candidate.id === details.gateway,
  );
  if (gateway === undefined) {
    throw new ArziError(
      'invalid-request',
      `gatewayId ${details.gateway} is not offered by tenant ${tenantId}`,
    );
  }
  const { gatewayRef, pageUrl } = await context.providers.payments
    .getGateway(tenantId, gateway.id)
    .createOrder({
      ...pageContent,
      paymentId: id,
      kind: gateway.kind,
      amountPaise,
      returnUrl: PAYMENT_RETURN_URL,
      callbackUrl: `${tenant.baseUrl}/payments/callbacks/${tenantId}/${gateway.id}`,
    });
  const payment: Payment = {
    ...details,
    formatVersion: FORMAT_VERSION,
    payerUid: context.caller.uid,
    gatewayKind: gateway.kind,
    gatewayRef,
    pageUrl,
    // A challan is payable at a bank counter from the moment that it has a number.
    status: gateway.kind === 'treasury' ? 'pending' : 'initiated',
    failureReason: null,
    refundRef: null,
    at: context.now.toISOString(),
    updatedAt: context.now.toISOString(),
    nextCheckAt: null,
  };
  return { ...payment, nextCheckAt: getNextCheckAt(payment, context.now) };
}
