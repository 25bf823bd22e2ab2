import { z } from 'zod';
import type { ActionType } from '../model/action';
import type { Application } from '../model/application';
import type { Service } from '../model/catalogue';

export const applicantAlertKindSchema = z.enum([
  'submitted',
  'paymentDue',
  'paid',
  'paymentFailed',
  'inProcess',
  'queryRaised',
  'stepWaiting',
  'replyReceived',
  'approved',
  'rejected',
  'delivered',
  'withdrawn',
  'escalated',
  'appealFiled',
  'appealAllowed',
  'appealDismissed',
  'reopened',
]);
export type ApplicantAlertKind = z.infer<typeof applicantAlertKindSchema>;

export const serviceAlertKindSchema = z.enum([
  'serviceUpdated',
  'feeChanged',
  'serviceClosed',
  'serviceReopened',
]);
type ServiceAlertKind = z.infer<typeof serviceAlertKindSchema>;

export const taskAlertKindSchema = z.enum([
  'newTask',
  'bulkTasks',
  'escalatedTask',
]);

export type AlertKind =
  | ApplicantAlertKind
  | ServiceAlertKind
  | z.infer<typeof taskAlertKindSchema>
  | 'tasksDue';

type ApplicationStage = Pick<Application, 'kind' | 'status' | 'query'>;

/** What an action says when it leaves the application with the office. */
const KINDS_BY_ACTION: Partial<Record<ActionType, ApplicantAlertKind>> = {
  pay: 'paid',
  reply: 'replyReceived',
  reopen: 'reopened',
  escalate: 'escalated',
};

function findStatusKind(
  application: ApplicationStage,
): ApplicantAlertKind | null {
  const isAppeal = application.kind === 'appeal';
  switch (application.status) {
    case 'awaiting_payment':
      return 'paymentDue';
    case 'query_raised':
      return application.query?.kind === 'step' ? 'stepWaiting' : 'queryRaised';
    case 'approved':
      return isAppeal ? 'appealAllowed' : 'approved';
    case 'rejected':
      return isAppeal ? 'appealDismissed' : 'rejected';
    case 'delivered':
    case 'withdrawn':
      return application.status;
    default:
      return null;
  }
}

/** What the applicant is told about one change. `before` is null for a new application. */
export function listApplicantAlertKinds(
  before: ApplicationStage | null,
  after: ApplicationStage,
  actionTypes: ActionType[],
): ApplicantAlertKind[] {
  const actionKinds = actionTypes.flatMap(type => KINDS_BY_ACTION[type] ?? []);
  // A reply can lead straight to another citizen step, with the same status.
  if (before?.status === after.status && !actionTypes.includes('reply')) {
    return actionKinds;
  }
  const statusKind = findStatusKind(after);
  if (statusKind !== null) {
    return [...actionKinds, statusKind];
  }
  if (before === null) {
    return [after.kind === 'appeal' ? 'appealFiled' : 'submitted'];
  }
  return actionKinds.length > 0 ? actionKinds : ['inProcess'];
}

type ServiceOffer = Pick<Service, 'active' | 'currentVersion' | 'feePaise'>;

/** What a service's subscribers are told. A change to a closed service tells them nothing. */
export function findServiceAlertKind(
  before: ServiceOffer,
  after: ServiceOffer,
): ServiceAlertKind | null {
  if (before.active !== after.active) {
    return after.active ? 'serviceReopened' : 'serviceClosed';
  }
  if (!after.active || before.currentVersion === after.currentVersion) {
    return null;
  }
  return before.feePaise === after.feePaise ? 'serviceUpdated' : 'feeChanged';
}
