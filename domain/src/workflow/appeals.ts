import { addCalendarDays, getCalendarDate } from '../common/calendar';
import { MAX_COMMENT_LENGTH } from '../common/primitives';
import type { ServiceVersion } from '../definitions/schema';
import type { AppealReason, Application } from '../model/application';
import { assignTask, moveToStep } from './movement';
import {
  changeStatus,
  recordAction,
  updateApplication,
  type WorkflowState,
} from './state';
import { WITH_OFFICE_STATUSES } from './statuses';
import { getStep } from './steps';
import type { Submission } from './submission';

export const APPEAL_WINDOW_DAYS = 30;

const APPEAL_NAME = { en: 'Appeal', hi: 'अपील', mr: 'अपील', ta: 'மேல்முறையீடு' };
const GROUNDS_LABEL = {
  en: 'Grounds of appeal',
  hi: 'अपील का आधार',
  mr: 'अपिलाची कारणे',
  ta: 'மேல்முறையீட்டுக்கான காரணம்',
};

// Compiled forms are cached by object, so each version's appeal is derived once.
const appealVersions = new WeakMap<ServiceVersion, ServiceVersion>();

/** The version that `application` runs on: its service's, or for an appeal a one-step version derived from it. */
export function resolveServiceVersion(
  serviceVersion: ServiceVersion,
  application: Pick<Application, 'kind' | 'departmentId'>,
): ServiceVersion {
  const { appeal, formatVersion, serviceId, version, publishedAt } =
    serviceVersion;
  if (application.kind === 'service' || appeal === undefined) {
    return serviceVersion;
  }
  const appealVersion = appealVersions.get(serviceVersion) ?? {
    formatVersion,
    serviceId,
    version,
    publishedAt,
    fields: [
      {
        key: 'grounds',
        label: GROUNDS_LABEL,
        type: 'textarea',
        required: true,
        maxLength: MAX_COMMENT_LENGTH,
      },
    ],
    steps: [
      {
        id: 'appeal',
        name: APPEAL_NAME,
        order: 1,
        actor: 'official',
        role: appeal.role,
        departmentId: application.departmentId,
        formFields: [],
      },
    ],
    rules: [],
    fee: 0,
    needsIdentity: false,
    needsESign: false,
    outputTemplate: '',
    slaDays: appeal.slaDays,
  };
  appealVersions.set(serviceVersion, appealVersion);
  return appealVersion;
}

export interface AppealRight {
  reason: AppealReason;
  lastDate: string;
}

/** A rejection or a missed deadline can each be appealed once, within `APPEAL_WINDOW_DAYS`. */
export function findAppealRight(
  serviceVersion: ServiceVersion,
  application: Application,
  now: Date,
): AppealRight | null {
  const { kind, status, decision, dueDate, appeal } = application;
  if (kind === 'appeal' || serviceVersion.appeal === undefined) {
    return null;
  }
  const today = getCalendarDate(now, application.timeZone);
  const openWindow = (reason: AppealReason, startDate: string) => {
    const lastDate = addCalendarDays(startDate, APPEAL_WINDOW_DAYS);
    return today <= lastDate ? { reason, lastDate } : null;
  };
  if (decision?.outcome === 'rejected') {
    return appeal?.reason === 'rejection' && appeal.filedAt >= decision.at
      ? null
      : openWindow('rejection', decision.on);
  }
  return WITH_OFFICE_STATUSES.includes(status) &&
    today > dueDate &&
    appeal === null
    ? openWindow('delay', dueDate)
    : null;
}

export function createAppealSubmission(
  id: string,
  appealed: Application,
  {
    actorUid,
    reason,
    grounds,
  }: { actorUid: string; reason: AppealReason; grounds: string },
): Submission {
  return {
    tenantId: appealed.tenantId,
    departmentId: appealed.departmentId,
    officeId: appealed.officeId,
    timeZone: appealed.timeZone,
    serviceName: appealed.serviceName,
    applicantUid: appealed.applicantUid,
    applicantName: appealed.applicantName,
    applicantMobile: appealed.applicantMobile,
    operatorUid: appealed.operatorUid,
    beneficiary: appealed.beneficiary,
    language: appealed.language,
    mode: appealed.mode,
    deliveryMode: appealed.deliveryMode,
    id,
    kind: 'appeal',
    submittedByUid: actorUid,
    data: { grounds },
    identity: null,
    signatureId: null,
    feePaise: 0,
    feeLines: [],
    appealOf: {
      applicationId: appealed.id,
      number: appealed.number,
      reason,
      decidedByUid: appealed.decision?.actorUid ?? null,
    },
  };
}

/** Records on the appealed application that `appeal` has been filed. */
export function applyAppealFiling(
  state: WorkflowState,
  appeal: Application,
  reason: AppealReason,
): WorkflowState {
  if (state.application.appeal?.applicationId === appeal.id) {
    return state;
  }
  return updateApplication(
    recordAction(state, 'appeal', { actorUid: appeal.submittedByUid }),
    {
      appeal: { applicationId: appeal.id, reason, filedAt: appeal.submittedAt },
    },
  );
}

/** Returns a rejected application to the step that rejected it, as a task for a person. Any other is unchanged. */
export function applyReopening(state: WorkflowState): WorkflowState {
  const { decision, documentIds } = state.application;
  if (decision?.outcome !== 'rejected') {
    return state;
  }
  const { output, ...remainingDocumentIds } = documentIds;
  const reopenedState = updateApplication(changeStatus(state, 'in_process'), {
    decision: null,
    documentIds: remainingDocumentIds,
  });
  return assignTask(
    recordAction(
      moveToStep(reopenedState, getStep(state.serviceVersion, decision.stepId)),
      'reopen',
    ),
  );
}
