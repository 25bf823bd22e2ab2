import { localizeText } from '../common/language';
import type { WorkflowStep } from '../definitions/schema';
import { evaluateCondition } from '../forms';
import { getQueueKey } from '../model/access';
import type { Application, Decision } from '../model/application';
import {
  changeStatus,
  getToday,
  recordAction,
  updateApplication,
  type WorkflowState,
} from './state';
import { findNextStep, getStep, listOrderedSteps } from './steps';

/** Publishing refuses route loops; this bounds a request if one slips through. */
const MAX_ACTIONS_PER_REQUEST = 100;

const NO_QUEUE = {
  assigneeRole: null,
  queueKey: null,
  escalationQueueKey: null,
};

export function getCurrentStep(state: WorkflowState): WorkflowStep {
  return getStep(state.serviceVersion, state.application.currentStepId);
}

/** Puts the current step in its role's queue, and in the senior role's once escalated. */
export function assignTask(state: WorkflowState): WorkflowState {
  const { tenantId, departmentId, officeId, escalatedAt } = state.application;
  const step = getCurrentStep(state);
  const seniorRole =
    escalatedAt === null ? undefined : state.serviceVersion.escalation?.role;
  return updateApplication(state, {
    assigneeRole: step.role,
    queueKey: getQueueKey(tenantId, {
      role: step.role,
      departmentId: step.departmentId,
      officeId,
    }),
    escalationQueueKey:
      seniorRole === undefined
        ? null
        : getQueueKey(tenantId, { role: seniorRole, departmentId, officeId }),
  });
}

export function raiseQuery(
  state: WorkflowState,
  query: Omit<NonNullable<Application['query']>, 'raisedAt'>,
): WorkflowState {
  return updateApplication(changeStatus(state, 'query_raised'), {
    ...NO_QUEUE,
    query: { ...query, raisedAt: state.now.toISOString() },
  });
}

export function closeApplication(
  state: WorkflowState,
  outcome: Decision['outcome'],
  details: Partial<Decision> = {},
): WorkflowState {
  const decision: Decision = {
    outcome,
    stepId: state.application.currentStepId,
    actorUid: null,
    actorRole: null,
    comment: '',
    signatureId: null,
    at: state.now.toISOString(),
    on: getToday(state),
    ...details,
  };
  return updateApplication(changeStatus(state, outcome), {
    ...NO_QUEUE,
    currentStepId: null,
    currentDepartmentId: null,
    decision,
  });
}

function getAllValues({ application, officialData }: WorkflowState) {
  return { ...application.data, ...officialData };
}

function approveAutomatically(state: WorkflowState): WorkflowState {
  return closeApplication(recordAction(state, 'approve'), 'approved');
}

function runAutomaticStep(
  state: WorkflowState,
  step: WorkflowStep,
): WorkflowState {
  if (state.actions.length > MAX_ACTIONS_PER_REQUEST) {
    return assignTask(recordAction(state, 'assign'));
  }
  const match = step.decisions?.find(({ when }) =>
    evaluateCondition(
      state.serviceVersion,
      when,
      getAllValues(state),
      getToday(state),
    ),
  );
  if (match === undefined) {
    return completeStep(recordAction(state, 'forward'));
  }
  if (match.action === 'approve') {
    return approveAutomatically(state);
  }
  const comment = localizeText(match.reason, state.application.language);
  return closeApplication(
    recordAction(state, 'reject', { comment }),
    'rejected',
    { comment },
  );
}

/** Makes `step` the current one without starting it. */
export function moveToStep(
  state: WorkflowState,
  step: WorkflowStep,
): WorkflowState {
  const { completedStepIds } = state.application;
  const stepIndex = completedStepIds.indexOf(step.id);
  return updateApplication(state, {
    ...NO_QUEUE,
    currentStepId: step.id,
    currentDepartmentId: step.departmentId,
    completedStepIds:
      stepIndex < 0 ? completedStepIds : completedStepIds.slice(0, stepIndex),
  });
}

/** Starts `step`. Running out of steps approves the application. */
function enterStep(
  previousState: WorkflowState,
  step: WorkflowStep | undefined,
): WorkflowState {
  if (step === undefined) {
    return approveAutomatically(previousState);
  }
  const state = moveToStep(previousState, step);
  switch (step.actor) {
    case 'official':
      return assignTask(state);
    case 'citizen':
      return raiseQuery(state, {
        kind: 'step',
        comment: '',
        fieldKeys: [],
        raisedByRole: null,
      });
    case 'automatic':
      return runAutomaticStep(state, step);
    case 'webService':
      // A job calls the endpoint, then completes the step.
      return state;
  }
}

export function enterFirstStep(state: WorkflowState): WorkflowState {
  return enterStep(state, listOrderedSteps(state.serviceVersion)[0]);
}

export function completeStep(state: WorkflowState): WorkflowState {
  const step = getCurrentStep(state);
  const completedState = updateApplication(changeStatus(state, 'in_process'), {
    completedStepIds: [...state.application.completedStepIds, step.id],
  });
  return enterStep(
    completedState,
    findNextStep(
      state.serviceVersion,
      step,
      getAllValues(state),
      getToday(state),
    ),
  );
}
