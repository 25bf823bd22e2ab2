import { randomUUID } from 'node:crypto';
import {
  applicantAlertKindSchema,
  findServiceAlertKind,
  idSchema,
  instantSchema,
  listApplicantAlertKinds,
  paiseSchema,
  serviceAlertKindSchema,
  taskAlertKindSchema,
  type ApplicantAlertKind,
  type Application,
  type Service,
} from '@arzi/domain';
import { z } from 'zod';
import {
  getChangeKey,
  type ApplicationChange,
} from '../applications/applicationChange';
import {
  createJobRequest,
  defineJobType,
  type JobRequest,
} from '../jobs/jobType';

const applicantPayloadSchema = z.object({
  applicationId: idSchema,
  kind: applicantAlertKindSchema,
  /** When it happened; null for the time of delivery. */
  at: instantSchema.nullable(),
});
export const alertApplicantJob = defineJobType(
  'alertApplicant',
  applicantPayloadSchema,
);
export const alertWalkInJob = defineJobType(
  'alertWalkIn',
  applicantPayloadSchema,
);

export const alertOfficialsJob = defineJobType(
  'alertOfficials',
  z.object({
    applicationId: idSchema,
    queueKey: z.string(),
    kind: taskAlertKindSchema,
    /** An official gets one notification for all the tasks that share this. */
    groupKey: z.string(),
    actorUid: idSchema.nullable(),
    at: instantSchema,
  }),
);

export const alertSubscribersJob = defineJobType(
  'alertSubscribers',
  z.object({
    eventId: idSchema,
    serviceId: idSchema,
    kind: serviceAlertKindSchema,
    feePaise: paiseSchema,
    /** The last subscriber of the previous page; empty for the first page. */
    afterUid: z.string(),
  }),
);

/** `eventKey` is unique to what happened, such as a change or a payment attempt. */
export function planApplicantAlert(
  application: Application,
  kind: ApplicantAlertKind,
  eventKey: string,
  at: string | null = null,
): JobRequest {
  return createJobRequest(
    application.applicantUid === null ? alertWalkInJob : alertApplicantJob,
    {
      key: `${eventKey}_${kind}`,
      tenantId: application.tenantId,
      payload: { applicationId: application.id, kind, at },
    },
  );
}

/** Groups a bulk action by its id, escalations by day and other tasks by hour. */
function describeNewTask({ application, before, actions }: ApplicationChange) {
  const { queueKey, escalationQueueKey, updatedAt } = application;
  if (actions[0]?.type === 'escalate') {
    const groupKey = updatedAt.slice(0, 'YYYY-MM-DD'.length);
    return {
      queueKey: escalationQueueKey,
      kind: 'escalatedTask' as const,
      groupKey,
    };
  }
  const bulkId = actions[0]?.bulkId;
  return {
    queueKey: queueKey === before?.queueKey ? null : queueKey,
    kind: bulkId ? ('bulkTasks' as const) : ('newTask' as const),
    groupKey: bulkId ?? updatedAt.slice(0, 'YYYY-MM-DDTHH'.length),
  };
}

export function planAlertJobs(change: ApplicationChange): JobRequest[] {
  const { application, before, actions } = change;
  const key = getChangeKey(change);
  const jobs = listApplicantAlertKinds(
    before,
    application,
    actions.map(action => action.type),
  ).map(kind =>
    planApplicantAlert(application, kind, key, application.updatedAt),
  );

  const { queueKey, ...task } = describeNewTask(change);
  if (queueKey !== null) {
    jobs.push(
      createJobRequest(alertOfficialsJob, {
        key,
        tenantId: application.tenantId,
        payload: {
          ...task,
          queueKey,
          applicationId: application.id,
          actorUid: actions[0]?.actorUid ?? null,
          at: application.updatedAt,
        },
      }),
    );
  }
  return jobs;
}

export function planServiceAlertJobs(
  previous: Service | null,
  service: Service,
): JobRequest[] {
  const kind = previous && findServiceAlertKind(previous, service);
  if (kind === null) {
    return [];
  }
  const { id: serviceId, tenantId, feePaise } = service;
  const eventId = randomUUID();
  return [
    createJobRequest(alertSubscribersJob, {
      key: eventId,
      tenantId,
      payload: { eventId, serviceId, kind, feePaise, afterUid: '' },
    }),
  ];
}
