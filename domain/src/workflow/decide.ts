import type { ParsedRequestOf } from '../common/contract';
import { ArziError } from '../common/errors';
import type { FormValues } from '../common/primitives';
import type { OfficialAction } from '../definitions/schema';
import { compileStepForm, evaluateForm, type FormEvaluation } from '../forms';
import {
  findActingGrant,
  hasConflictOfInterest,
  isInvolvedStaff,
} from '../model/access';
import type { Grant, Staff } from '../model/people';
import type { decideApplicationContract } from './contracts';
import {
  replaceValues,
  requireValidForm,
  setApplicationData,
} from './formData';
import {
  assignTask,
  closeApplication,
  completeStep,
  getCurrentStep,
  moveToStep,
  raiseQuery,
} from './movement';
import {
  changeStatus,
  getToday,
  recordAction,
  requireRevision,
  type WorkflowState,
} from './state';
import { listAllowedActions, listSendBackSteps } from './steps';

export type DecisionRequest = Omit<
  ParsedRequestOf<typeof decideApplicationContract>,
  'idempotencyKey'
> & { bulkId?: string };

export function needsComment(action: OfficialAction): boolean {
  return action === 'return' || action === 'reject' || action === 'sendBack';
}

/** Whether the step's form must be valid. The other actions ignore it. */
export function needsOfficialForm(action: OfficialAction): boolean {
  return action === 'forward' || action === 'approve';
}

/** Evaluates the current step's form. Its rules can read the application and earlier findings. */
export function evaluateStepForm(
  state: Omit<WorkflowState, 'actions'>,
  inputValues: FormValues,
): FormEvaluation {
  const fullState = { ...state, actions: [] };
  const step = getCurrentStep(fullState);
  const contextValues = replaceValues(
    { ...state.application.data, ...state.officialData },
    step.formFields,
    {},
  );
  return evaluateForm(
    compileStepForm(state.serviceVersion, step.id),
    inputValues,
    { today: getToday(fullState), contextValues },
  );
}

function authorizeDecision(
  state: WorkflowState,
  staff: Staff,
  request: DecisionRequest,
): Grant {
  const { application } = state;
  // An official who lost a race learns of the conflict, although the task has left their queue.
  if (isInvolvedStaff(staff, application)) {
    requireRevision(state, request.expectedRevision);
  }
  const grant = findActingGrant(staff, application);
  if (grant === undefined) {
    throw new ArziError(
      'permission-denied',
      `Application ${application.id} is not in a queue of account ${staff.uid}`,
    );
  }
  if (hasConflictOfInterest(staff, application)) {
    throw new ArziError(
      'conflict-of-interest',
      `Account ${staff.uid} has an interest in application ${application.id}`,
    );
  }
  if (
    !listAllowedActions(state.serviceVersion, application).includes(
      request.action,
    )
  ) {
    throw new ArziError(
      'action-not-allowed',
      `action ${request.action} is not allowed on step ${application.currentStepId}`,
    );
  }
  if (needsComment(request.action) && request.comment === '') {
    throw new ArziError(
      'comment-required',
      `action ${request.action} needs a comment`,
    );
  }
  return grant;
}

/** Validates and stores the current step's values. A web-service step's are part of the application's data. */
export function storeStepValues(
  state: WorkflowState,
  inputValues: FormValues,
): [WorkflowState, FormValues] {
  const evaluation = evaluateStepForm(state, inputValues);
  requireValidForm(evaluation);
  const { actor, formFields } = getCurrentStep(state);
  const values = evaluation.normalizedValues;
  const nextState =
    actor === 'webService'
      ? setApplicationData(
          state,
          replaceValues(state.application.data, formFields, values),
        )
      : {
          ...state,
          officialData: replaceValues(state.officialData, formFields, values),
        };
  return [nextState, values];
}

function returnToCitizen(
  state: WorkflowState,
  { comment, flaggedKeys }: DecisionRequest,
  raisedByRole: string,
): WorkflowState {
  const unknownKey = flaggedKeys.find(
    key => !state.serviceVersion.fields.some(field => field.key === key),
  );
  if (unknownKey !== undefined) {
    throw new ArziError(
      'invalid-request',
      `flaggedKeys holds ${unknownKey}, which is not a field of the form`,
    );
  }
  return raiseQuery(state, {
    kind: 'return',
    comment,
    fieldKeys: flaggedKeys,
    raisedByRole,
  });
}

function sendBack(
  state: WorkflowState,
  { targetStepId }: DecisionRequest,
): WorkflowState {
  const targetStep = listSendBackSteps(
    state.serviceVersion,
    state.application,
  ).find(step => step.id === targetStepId);
  if (targetStep === undefined) {
    throw new ArziError(
      'action-not-allowed',
      `targetStepId ${targetStepId} is not a completed official step`,
    );
  }
  return assignTask(moveToStep(changeStatus(state, 'in_process'), targetStep));
}

/** Applies an official's action to the open task. */
export function applyDecision(
  initialState: WorkflowState,
  staff: Staff,
  request: DecisionRequest,
): WorkflowState {
  const { action, comment } = request;
  const actor = {
    actorUid: staff.uid,
    actorRole: authorizeDecision(initialState, staff, request).role,
  };
  const [filledState, formData] = needsOfficialForm(action)
    ? storeStepValues(initialState, request.formData)
    : [initialState, {}];
  const state = recordAction(filledState, action, {
    ...actor,
    comment: action === 'return' || action === 'reject' ? comment : '',
    bulkId: request.bulkId ?? null,
    note: { actorName: staff.name, comment, formData },
  });
  switch (action) {
    case 'forward':
      return completeStep(state);
    case 'sendBack':
      return sendBack(state, request);
    case 'return':
      return returnToCitizen(state, request, actor.actorRole);
    case 'approve':
      return closeApplication(state, 'approved', {
        ...actor,
        signatureId: request.signatureId ?? null,
      });
    case 'reject':
      return closeApplication(state, 'rejected', { ...actor, comment });
  }
}
