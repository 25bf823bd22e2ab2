import type { Feature } from '../core/feature';
import { callbackRoute } from './callbackRoute';
import { cancelPayment, checkPayment } from './payerActions';
import { reconcilePayments } from './reconcilePayments';
import { refundPayment } from './refundPayment';
import { startPayment } from './startPayment';

export const paymentsFeature: Feature = {
  callables: [startPayment, checkPayment, cancelPayment],
  routes: [callbackRoute],
  jobHandlers: [refundPayment],
  scheduledTasks: [reconcilePayments],
};
