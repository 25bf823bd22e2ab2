import { ArziError } from '../common/errors';
import {
  requireStatus,
  updateApplication,
  type WorkflowState,
} from '../workflow/state';
import { applyPayment } from '../workflow/transitions';
import {
  canCancelPayment,
  getNextCheckAt,
  isCaptured,
  isOpenStatus,
  type GatewayReport,
  type Payment,
} from './payment';

/** A status only moves to a higher rank, so reports may repeat and arrive in any order. */
const STATUS_RANKS: Record<Payment['status'], number> = {
  initiated: 0,
  pending: 1,
  failed: 2,
  success: 3,
  refunding: 4,
  refunded: 5,
};

/** Throws unless the application awaits payment and has no open attempt. */
export function requirePayable(state: WorkflowState): void {
  requireStatus(state, 'awaiting_payment');
  const { paymentStatus, paymentId } = state.application;
  if (isOpenStatus(paymentStatus)) {
    throw new ArziError(
      'payment-in-progress',
      `Payment ${paymentId} is still ${paymentStatus}`,
    );
  }
}

/** Makes `payment` the application's latest attempt. The revision does not change. */
export function openAttempt(
  state: WorkflowState,
  payment: Payment,
): WorkflowState {
  requirePayable(state);
  return updateApplication(state, {
    paymentId: payment.id,
    paymentStatus: payment.status === 'pending' ? 'pending' : 'initiated',
  });
}

/** Returns the same `payment` when `report` adds nothing. Throws when it describes another order. */
export function applyReport(
  payment: Payment,
  report: GatewayReport,
  now: Date,
): Payment {
  if (
    report.paymentId !== payment.id ||
    report.gatewayRef !== payment.gatewayRef ||
    report.amountPaise !== payment.amountPaise
  ) {
    throw new ArziError(
      'invalid-request',
      `The report (gatewayRef ${report.gatewayRef}, amountPaise ${report.amountPaise}) does not match payment ${payment.id}`,
    );
  }
  if (STATUS_RANKS[report.status] <= STATUS_RANKS[payment.status]) {
    return payment;
  }
  const updatedPayment: Payment = {
    ...payment,
    status: report.status,
    failureReason:
      report.status === 'failed' ? (report.failureReason ?? 'declined') : null,
    updatedAt: now.toISOString(),
  };
  return {
    ...updatedPayment,
    nextCheckAt: getNextCheckAt(updatedPayment, now),
  };
}

/**
 * Interprets the gateway's answer to a cancellation. An order that it leaves open counts as
 * cancelled when the payer may abandon it; a later capture is then kept or refunded as usual.
 */
export function resolveCancellation(
  payment: Payment,
  report: GatewayReport,
  now: Date,
): GatewayReport {
  return canCancelPayment(applyReport(payment, report, now), now)
    ? { ...report, status: 'failed', failureReason: 'cancelled' }
    : report;
}

interface Settlement {
  state: WorkflowState;
  payment: Payment;
}

/** The first capture pays the fee. Any other, and one after a withdrawal, is marked for a refund. */
export function settleFeePayment(
  { state, payment: previousPayment }: Settlement,
  report: GatewayReport,
): Settlement {
  const payment = applyReport(previousPayment, report, state.now);
  if (payment === previousPayment) {
    return { state, payment };
  }
  const { status, paymentId } = state.application;
  if (isCaptured(payment) && status === 'awaiting_payment') {
    return { state: applyPayment(state, payment.id), payment };
  }
  return {
    state:
      paymentId === payment.id
        ? updateApplication(state, {
            paymentStatus: payment.status === 'pending' ? 'pending' : 'failed',
          })
        : state,
    payment: isCaptured(payment)
      ? { ...payment, status: 'refunding' }
      : payment,
  };
}
