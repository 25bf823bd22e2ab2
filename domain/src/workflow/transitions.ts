import type { FormValues } from '../common/primitives';
import { storeStepValues } from './decide';
import { getDaysLeft } from './deadlines';
import {
  assignTask,
  closeApplication,
  completeStep,
  enterFirstStep,
  getCurrentStep,
} from './movement';
import {
  changeStatus,
  recordAction,
  requireStatus,
  updateApplication,
  type WorkflowState,
} from './state';
import { WITH_OFFICE_STATUSES } from './statuses';

/** `awaiting_payment` to `in_process`, and on to the first step. */
export function applyPayment(
  state: WorkflowState,
  paymentId: string,
): WorkflowState {
  requireStatus(state, 'awaiting_payment');
  const paidState = updateApplication(recordAction(state, 'pay'), {
    paymentStatus: 'success',
    paymentId,
  });
  return enterFirstStep(changeStatus(paidState, 'in_process'));
}

/** `approved` to `delivered`, once the document exists. */
export function applyDelivery(state: WorkflowState): WorkflowState {
  return changeStatus(recordAction(state, 'deliver'), 'delivered');
}

export function applyWithdrawal(
  state: WorkflowState,
  actorUid: string,
): WorkflowState {
  return closeApplication(
    recordAction(state, 'withdraw', { actorUid }),
    'withdrawn',
    { actorUid },
  );
}

export function isAwaitingWebService(state: WorkflowState): boolean {
  const { status, queueKey } = state.application;
  return (
    WITH_OFFICE_STATUSES.includes(status) &&
    queueKey === null &&
    getCurrentStep(state).actor === 'webService'
  );
}

export function applyWebServiceReply(
  state: WorkflowState,
  replyValues: FormValues,
): WorkflowState {
  const [filledState] = storeStepValues(state, replyValues);
  return completeStep(recordAction(filledState, 'forward'));
}

/** Turns a web-service step whose endpoint kept failing into a task for the step's role. */
export function applyManualTakeover(state: WorkflowState): WorkflowState {
  return assignTask(recordAction(state, 'assign'));
}

/** Adds an overdue task to the senior role's queue. Any other state is returned unchanged. */
export function applyEscalation(state: WorkflowState): WorkflowState {
  const { application, serviceVersion, now } = state;
  const isDue =
    application.queueKey !== null &&
    application.escalatedAt === null &&
    getDaysLeft(application, now) < 0;
  if (!isDue || serviceVersion.escalation === undefined) {
    return state;
  }
  const escalatedState = recordAction(state, 'escalate', {
    actorRole: serviceVersion.escalation.role,
  });
  return assignTask(
    updateApplication(escalatedState, { escalatedAt: now.toISOString() }),
  );
}
