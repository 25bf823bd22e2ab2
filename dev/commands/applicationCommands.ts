import { randomUUID } from 'node:crypto';
import {
  DEFAULT_TIME_ZONE,
  applicationSchema,
  compileForm,
  evaluateForm,
  evaluateReply,
  evaluateStepForm,
  getCalendarDate,
  getIdentitySubject,
  getToday,
  hashApprovalContent,
  hashFormContent,
  listAllowedActions,
  serviceSchema,
  userSchema,
  type Application,
  type FormValues,
  type Language,
  type OfficialAction,
  type RequestOf,
  type submitApplicationContract,
} from '@arzi/domain';
import { replyToQuery } from '../../functions/src/applications/applicantActions';
import { decideApplication } from '../../functions/src/applications/decide';
import { readServiceVersion } from '../../functions/src/applications/serviceVersions';
import { submitApplication } from '../../functions/src/applications/submitApplication';
import { readWorkflowState } from '../../functions/src/applications/workflowStore';
import { createContext, type Server } from '../../functions/src/core/context';
import { requireRecord } from '../../functions/src/core/records';
import { JOB_HANDLERS } from '../../functions/src/features';
import { runJob } from '../../functions/src/jobs/runJob';
import {
  createSampleStepValues,
  createSampleValues,
} from '../seed/catalogue/sampleValues';
import { paySampleApplication } from '../seed/samplePayment';
import {
  storeSampleFile,
  storeSampleIdentityCheck,
  storeSampleSignature,
} from '../seed/sampleProofs';
import { createCallerContext } from './createCallerContext';
import { runJobs } from './serverCommands';

export interface SubmissionOptions {
  serviceId: string;
  /** Defaults to `citizen`, or to the tenant's operator for a walk-in. */
  uid?: string;
  /** Selects the sample answers. An even index goes to Haveli, an odd one to Mulshi. */
  index?: number;
  values?: FormValues;
  language?: Language;
  /** Implied for a service that is not offered online. */
  isWalkIn?: boolean;
  /** An ISO instant, to backdate the submission. */
  at?: string;
}

const SAMPLE_WALK_IN = {
  name: 'Ramesh Jadhav',
  dob: '1961-07-02',
  gender: 'male',
  mobile: '+919000000002',
} as const;

function withTime(server: Server, at: string | undefined): Server {
  return at === undefined
    ? server
    : {
        ...server,
        providers: {
          ...server.providers,
          clock: { readTime: async () => new Date(at) },
        },
      };
}

/** A valid `submitApplication` request, with its file, identity match and signature already stored. */
export async function createSubmitRequest(
  server: Server,
  options: SubmissionOptions,
): Promise<{
  uid: string;
  request: RequestOf<typeof submitApplicationContract>;
}> {
  const service = await requireRecord(
    server,
    `services/${options.serviceId}`,
    serviceSchema,
  );
  const isWalkIn = options.isWalkIn ?? !service.modes.includes('online');
  const uid =
    options.uid ?? (isWalkIn ? `${service.tenantId}-operator` : 'citizen');
  const context = await createCallerContext(withTime(server, options.at), uid);
  const [serviceVersion, file, user] = await Promise.all([
    readServiceVersion(server, service.id, service.currentVersion),
    storeSampleFile(context),
    requireRecord(server, `users/${uid}`, userSchema),
  ]);
  const today = getCalendarDate(context.now, DEFAULT_TIME_ZONE);
  const values = {
    ...createSampleValues(serviceVersion, {
      today,
      index: options.index ?? 0,
      file,
    }),
    ...options.values,
  };
  const { normalizedValues, feePaise, hiddenKeys } = evaluateForm(
    compileForm(serviceVersion),
    values,
    { today },
  );
  const subject = getIdentitySubject(
    serviceVersion,
    normalizedValues,
    isWalkIn ? SAMPLE_WALK_IN : user,
  );
  const request = {
    idempotencyKey: randomUUID(),
    serviceId: service.id,
    version: serviceVersion.version,
    values,
    expectedFeePaise: feePaise,
    expectedHiddenKeys: hiddenKeys,
    language: options.language ?? 'en',
    mode: isWalkIn ? ('kiosk' as const) : ('online' as const),
    walkIn: isWalkIn ? SAMPLE_WALK_IN : null,
    eligibilityAnswers: Object.fromEntries(
      (serviceVersion.eligibility ?? []).map(({ id, eligibleAnswer }) => [
        id,
        eligibleAnswer,
      ]),
    ),
    identityCheckId: serviceVersion.needsIdentity
      ? await storeSampleIdentityCheck(context, subject)
      : null,
    signatureId: serviceVersion.needsESign
      ? await storeSampleSignature(context, [
          hashFormContent(service.id, serviceVersion.version, normalizedValues),
        ])
      : null,
  };
  return { uid, request };
}

export interface ActionOptions {
  /** Defaults to the action that moves the application on. */
  action?: OfficialAction;
  comment?: string;
  flaggedKeys?: string[];
  at?: string;
}

/** Takes the next step as whoever is due to: pays, replies, calls the web service, or decides. */
export async function actOnApplication(
  realTimeServer: Server,
  applicationId: string,
  options: ActionOptions = {},
): Promise<Application> {
  const server = withTime(realTimeServer, options.at);
  const state = await readWorkflowState(
    await createContext(server),
    applicationId,
  );
  const { application, serviceVersion } = state;
  if (application.status === 'awaiting_payment') {
    return paySampleApplication(await createContext(server), application);
  }
  const today = getToday(state);
  const stepValues = createSampleStepValues(
    serviceVersion,
    application.currentStepId ?? '',
    { today, index: 0 },
  );
  const target = {
    idempotencyKey: randomUUID(),
    applicationId,
    expectedRevision: application.revision,
  };

  if (application.status === 'query_raised') {
    const context = await createCallerContext(
      server,
      application.submittedByUid,
    );
    const values = application.query?.kind === 'step' ? stepValues : {};
    const { data, needsSignature } = evaluateReply(
      serviceVersion,
      application,
      values,
      today,
    );
    const signatureId = needsSignature
      ? await storeSampleSignature(context, [
          hashFormContent(application.serviceId, application.version, data),
        ])
      : null;
    const comment = options.comment ?? 'I have checked these details.';
    return (
      await replyToQuery.invoke(context, {
        ...target,
        values,
        comment,
        signatureId,
      })
    ).application;
  }
  if (application.assigneeRole === null) {
    await runJob(
      server,
      JOB_HANDLERS,
      `callWebService_${applicationId}_${application.actionCount}`,
    );
    const calledApplication = await requireRecord(
      server,
      `applications/${applicationId}`,
      applicationSchema,
    );
    if (calledApplication.revision !== application.revision) {
      return calledApplication;
    }
    // The trigger claimed the job first.
    await runJobs(server);
    return requireRecord(
      server,
      `applications/${applicationId}`,
      applicationSchema,
    );
  }

  const context = await createCallerContext(
    server,
    `${application.tenantId}-${application.assigneeRole}`,
  );
  const action =
    options.action ??
    (listAllowedActions(serviceVersion, application).includes('forward')
      ? 'forward'
      : 'approve');
  const contentHash = hashApprovalContent(
    applicationId,
    application.revision,
    evaluateStepForm(state, stepValues).normalizedValues,
  );
  const signatureId = serviceVersion.output?.needsOfficialESign
    ? await storeSampleSignature(context, [contentHash])
    : null;
  const { comment, flaggedKeys } = options;
  return (
    await decideApplication.invoke(context, {
      ...target,
      action,
      comment,
      flaggedKeys,
      formData: stepValues,
      signatureId,
    })
  ).application;
}

/**
 * Submits sample answers and, given `until`, moves the application on to that step id or to its decision.
 * Documents and alerts follow when the jobs run.
 */
export async function createApplication(
  server: Server,
  options: SubmissionOptions & { until?: string | 'decided' },
): Promise<Application> {
  const { uid, request } = await createSubmitRequest(server, options);
  let { application } = await submitApplication.invoke(
    await createCallerContext(withTime(server, options.at), uid),
    request,
  );
  while (
    options.until !== undefined &&
    application.decision === null &&
    application.currentStepId !== options.until
  ) {
    const { revision } = application;
    application = await actOnApplication(server, application.id, {
      at: options.at,
    });
    if (application.revision === revision) {
      throw new Error(
        `Application ${application.number} cannot leave step ${application.currentStepId}`,
      );
    }
  }
  return application;
}
