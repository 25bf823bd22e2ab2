import { z } from 'zod';
import { defineContract } from '../common/contract';
import { idSchema, idempotencyKeySchema } from '../common/primitives';
import { paymentSchema } from './payment';
import { topUpAmountSchema } from './wallet';

const paymentRequestSchema = z.object({ paymentId: idSchema });
const paymentResponseSchema = z.object({ payment: paymentSchema });

/** The amount is the application's fee. With `WALLET_GATEWAY_ID` the payment succeeds at once. */
export const startPaymentContract = defineContract({
  name: 'startPayment',
  request: z.object({
    idempotencyKey: idempotencyKeySchema,
    applicationId: idSchema,
    gatewayId: idSchema,
  }),
  response: paymentResponseSchema,
});

export const startTopUpContract = defineContract({
  name: 'startTopUp',
  request: z.object({
    idempotencyKey: idempotencyKeySchema,
    amountPaise: topUpAmountSchema,
    gatewayId: idSchema,
  }),
  response: paymentResponseSchema,
});

/** Asks the gateway for the status, and settles the payment with its answer. */
export const checkPaymentContract = defineContract({
  name: 'checkPayment',
  request: paymentRequestSchema,
  response: paymentResponseSchema,
});

/** The payment in the response is not `failed` when the gateway had already taken the money. */
export const cancelPaymentContract = defineContract({
  name: 'cancelPayment',
  request: paymentRequestSchema,
  response: paymentResponseSchema,
});
