import { getCalendarDate } from '../common/calendar';
import { ArziError } from '../common/errors';
import { FORMAT_VERSION, type FormValues } from '../common/primitives';
import type { ServiceVersion } from '../definitions/schema';
import type { Action, ActionType, Note } from '../model/action';
import type { Application, ApplicationStatus } from '../model/application';
import { WITH_APPLICANT_STATUSES, canChangeStatus } from './statuses';

type RecordedAction = Omit<Action, 'id' | 'status'> & {
  /** The internal part of an official's action. */
  note: Pick<Note, 'actorName' | 'comment' | 'formData'> | null;
};

/** An application during one request. Every transition takes a state and returns a new one. */
export interface WorkflowState {
  application: Application;
  serviceVersion: ServiceVersion;
  officialData: FormValues;
  now: Date;
  /** What this request has added to the history. */
  actions: RecordedAction[];
}

export function getToday({ application, now }: WorkflowState): string {
  return getCalendarDate(now, application.timeZone);
}

export function updateApplication(
  state: WorkflowState,
  changes: Partial<Application>,
): WorkflowState {
  return { ...state, application: { ...state.application, ...changes } };
}

/** These leave the task as it was, so they do not invalidate an official's `expectedRevision`. */
const REVISION_NEUTRAL_ACTIONS: ActionType[] = [
  'escalate',
  'appeal',
  'handover',
];

export function recordAction(
  state: WorkflowState,
  type: ActionType,
  details: Partial<RecordedAction> = {},
): WorkflowState {
  const { application } = state;
  const action: RecordedAction = {
    formatVersion: FORMAT_VERSION,
    applicationId: application.id,
    serviceId: application.serviceId,
    sequence: application.actionCount + 1,
    type,
    stepId: application.currentStepId,
    actorUid: null,
    actorRole: null,
    comment: '',
    formData: {},
    previousValues: {},
    bulkId: null,
    note: null,
    at: state.now.toISOString(),
    ...details,
  };
  return updateApplication(
    { ...state, actions: [...state.actions, action] },
    {
      actionCount: action.sequence,
      revision:
        application.revision +
        (REVISION_NEUTRAL_ACTIONS.includes(type) ? 0 : 1),
      updatedAt: action.at,
    },
  );
}

export function changeStatus(
  state: WorkflowState,
  status: ApplicationStatus,
): WorkflowState {
  const { application } = state;
  if (!canChangeStatus(application.status, status)) {
    throw new ArziError(
      'action-not-allowed',
      `status ${application.status} cannot change to ${status}`,
    );
  }
  const waitStart = application.query?.raisedAt ?? application.submittedAt;
  const waitMs = WITH_APPLICANT_STATUSES.includes(application.status)
    ? Math.max(0, state.now.getTime() - Date.parse(waitStart))
    : 0;
  return updateApplication(state, {
    status,
    query: null,
    applicantWaitMs: application.applicantWaitMs + waitMs,
  });
}

export function requireStatus(
  { application }: WorkflowState,
  expectedStatus: ApplicationStatus,
): void {
  if (application.status !== expectedStatus) {
    throw new ArziError(
      'action-not-allowed',
      `status is ${application.status}, expected ${expectedStatus}`,
    );
  }
}

export function requireRevision(
  { application }: WorkflowState,
  expectedRevision: number,
): void {
  if (application.revision !== expectedRevision) {
    throw new ArziError(
      'revision-conflict',
      `expectedRevision ${expectedRevision} does not match application revision ${application.revision}`,
    );
  }
}
