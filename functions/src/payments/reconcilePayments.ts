import {
  createDuePaymentsQuery,
  getErrorMessage,
  getNextCheckAt,
  paymentSchema,
  type Payment,
} from '@arzi/domain';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { Context } from '../core/context';
import type { ScheduledTask } from '../core/feature';
import { iterateDocuments } from '../core/records';
import { getPaymentReference } from './paymentStore';
import { refreshPayment } from './settlePayment';

const SWEEP_CONCURRENCY = 20;

async function reconcilePayment(context: Context, payment: Payment) {
  try {
    // Rescheduled first, so that a failing gateway's payments do not fill every sweep.
    await getPaymentReference(context, payment.id).update({
      nextCheckAt: getNextCheckAt(payment, context.now),
    });
    await refreshPayment(context, payment);
  } catch (error) {
    logger.warn(
      `Payment ${payment.id} was not reconciled: ${getErrorMessage(error)}`,
    );
  }
}

export const reconcilePayments: ScheduledTask = {
  name: 'reconcilePayments',
  schedule: 'every 2 minutes',
  async run(context) {
    await pMap(
      iterateDocuments(context, createDuePaymentsQuery(context.now)),
      snapshot =>
        reconcilePayment(context, paymentSchema.parse(snapshot.data())),
      { concurrency: SWEEP_CONCURRENCY, stopOnError: false },
    );
  },
};
