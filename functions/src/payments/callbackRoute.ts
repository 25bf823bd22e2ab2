import { ArziError, slugSchema, tenantIdSchema } from '@arzi/domain';
import { z } from 'zod';
import { parseRequest } from '../core/callable';
import { definePublicRoute } from '../core/route';
import { requirePayment } from './paymentStore';
import { settlePayment } from './settlePayment';

const addressSchema = z.object({
  tenantId: tenantIdSchema,
  gatewayId: slugSchema,
});

/** A replayed callback changes nothing, so its timestamp may be of any age. */
export const callbackRoute = definePublicRoute(
  {
    method: 'post',
    path: '/payments/callbacks/:tenantId/:gatewayId',
    requestsPerMinute: 6000,
  },
  async (context, request, response) => {
    const { tenantId, gatewayId } = parseRequest(addressSchema, request.params);
    const report = context.providers.payments
      .getGateway(tenantId, gatewayId)
      .verifyCallback({
        timestamp: request.get('X-Arzi-Timestamp') ?? '',
        signature: request.get('X-Arzi-Signature') ?? '',
        body: request.rawBody?.toString() ?? '',
      });
    const payment = await requirePayment(context, report.paymentId);
    if (payment.tenantId !== tenantId || payment.gateway !== gatewayId) {
      throw new ArziError(
        'permission-denied',
        `Payment ${payment.id} does not belong to gateway ${gatewayId} of tenant ${tenantId}`,
      );
    }
    await settlePayment(context, payment, report);
    response.status(204).end();
  },
);
