import {
  ArziError,
  SYSTEM_ROLES,
  applicationSchema,
  compileForm,
  evaluateForm,
  findFailedEligibility,
  getBeneficiary,
  getCalendarDate,
  getIdentitySubject,
  getOfficeId,
  hashFormContent,
  listDeliveryModes,
  requireValidForm,
  serviceSchema,
  submitApplicationContract,
  tenantSchema,
  userSchema,
  type Application,
  type FormEvaluation,
  type Mode,
  type ParsedRequestOf,
  type Person,
  type Service,
  type ServiceVersion,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { deriveId } from '../core/keyedHash';
import { readRecord, requireRecord } from '../core/records';
import { requireGrant } from '../core/staff';
import { requireIdentityNotBlocked } from '../identity/attemptStore';
import { deriveClaimCode } from './claimCode';
import { createApplication } from './createApplication';
import {
  readOwnSignature,
  requireIdentityMatch,
  requireOwnFiles,
  requireSignedContent,
} from './proofs';
import { readServiceVersion } from './serviceVersions';

type SubmitRequest = ParsedRequestOf<typeof submitApplicationContract>;

interface Applicant extends Person {
  /** Null for a walk-in. */
  uid: string | null;
  mobile: string | null;
  identityCheckId: string | null;
}

function requireOpenService(service: Service, request: SubmitRequest): void {
  if (!service.active) {
    throw new ArziError(
      'service-inactive',
      `Service ${service.id} is not active`,
    );
  }
  if (request.version !== service.currentVersion) {
    const { currentVersion } = service;
    throw new ArziError(
      'version-retired',
      `version ${request.version} is not the current version ${currentVersion}`,
      { currentVersion },
    );
  }
  if (!service.modes.includes(request.mode)) {
    throw new ArziError(
      'mode-not-allowed',
      `mode ${request.mode} is not one of ${service.modes.join(', ')}`,
    );
  }
}

function chooseDeliveryMode(
  serviceVersion: ServiceVersion,
  requestedMode: Mode | null | undefined,
): Mode {
  const offeredModes = listDeliveryModes(serviceVersion);
  const deliveryMode = offeredModes.find(
    mode => mode === (requestedMode ?? mode),
  );
  if (deliveryMode === undefined) {
    throw new ArziError(
      'mode-not-allowed',
      `deliveryMode ${requestedMode} is not one of ${offeredModes.join(', ')}`,
    );
  }
  return deliveryMode;
}

async function readApplicant(
  context: CallerContext,
  { tenantId }: Service,
  { mode, walkIn }: SubmitRequest,
): Promise<Applicant> {
  if (mode === 'online') {
    const user = await readRecord(
      context,
      `users/${context.caller.uid}`,
      userSchema,
    );
    if (!user?.name) {
      throw new ArziError(
        'profile-incomplete',
        `Account ${context.caller.uid} has no name in its profile`,
      );
    }
    return {
      ...user,
      identityCheckId: user.identityVerified ? user.identityCheckId : null,
    };
  }
  await requireGrant(context, { role: SYSTEM_ROLES.operator, tenantId });
  if (!walkIn) {
    throw new ArziError('invalid-request', `mode ${mode} needs walkIn`);
  }
  return { ...walkIn, uid: null, identityCheckId: null };
}

/** Runs the rules again, and refuses when the result is not what the applicant saw. */
function evaluateSubmission(
  serviceVersion: ServiceVersion,
  request: SubmitRequest,
  today: string,
): FormEvaluation {
  const failedQuestion = findFailedEligibility(
    serviceVersion,
    request.eligibilityAnswers ?? {},
  );
  if (failedQuestion !== undefined) {
    throw new ArziError(
      'not-eligible',
      `eligibilityAnswers does not pass question ${failedQuestion.id}`,
    );
  }
  const evaluation = evaluateForm(compileForm(serviceVersion), request.values, {
    today,
  });
  requireValidForm(evaluation);
  const { hiddenKeys, feePaise, feeLines } = evaluation;
  const fieldKeys = [...hiddenKeys, ...request.expectedHiddenKeys].filter(
    key =>
      hiddenKeys.includes(key) !== request.expectedHiddenKeys.includes(key),
  );
  if (fieldKeys.length > 0) {
    throw new ArziError(
      'form-mismatch',
      `expectedHiddenKeys differs from the server's result in ${fieldKeys.join(', ')}`,
      { fieldKeys },
    );
  }
  if (feePaise !== request.expectedFeePaise) {
    throw new ArziError(
      'fee-changed',
      `expectedFeePaise ${request.expectedFeePaise} does not match feePaise ${feePaise}`,
      { feePaise, feeLines },
    );
  }
  return evaluation;
}

async function submitNewApplication(
  context: CallerContext,
  id: string,
  service: Service,
  request: SubmitRequest,
): Promise<Application> {
  requireOpenService(service, request);
  const [tenant, serviceVersion, applicant, signature] = await Promise.all([
    requireRecord(context, `tenants/${service.tenantId}`, tenantSchema),
    readServiceVersion(context, service.id, request.version),
    readApplicant(context, service, request),
    readOwnSignature(context, request.signatureId),
  ]);
  const {
    normalizedValues: data,
    annexures,
    feePaise,
    feeLines,
  } = evaluateSubmission(
    serviceVersion,
    request,
    getCalendarDate(context.now, tenant.timeZone),
  );
  const isWalkIn = applicant.uid === null;
  // An operator must not reach an earlier walk-in's file by attaching it again.
  await requireOwnFiles(context, annexures, { allowsReuse: !isWalkIn });
  if (serviceVersion.needsIdentity) {
    await requireIdentityNotBlocked(
      context,
      isWalkIn ? getIdentitySubject(serviceVersion, data, applicant) : null,
    );
  }
  const identity = serviceVersion.needsIdentity
    ? await requireIdentityMatch(
        context,
        request.identityCheckId ?? applicant.identityCheckId,
        getIdentitySubject(serviceVersion, data, applicant),
      )
    : null;

  return createApplication(
    context,
    {
      id,
      kind: 'service',
      tenantId: tenant.id,
      departmentId: service.departmentId,
      officeId: getOfficeId(serviceVersion, data),
      timeZone: tenant.timeZone,
      serviceName: service.name,
      applicantUid: applicant.uid,
      applicantName: applicant.name,
      applicantMobile: applicant.mobile,
      submittedByUid: context.caller.uid,
      operatorUid: isWalkIn ? context.caller.uid : null,
      beneficiary: getBeneficiary(serviceVersion, data, applicant),
      language: request.language,
      mode: request.mode,
      deliveryMode: chooseDeliveryMode(serviceVersion, request.deliveryMode),
      data,
      identity,
      signatureId: serviceVersion.needsESign
        ? requireSignedContent(
            signature,
            hashFormContent(service.id, request.version, data),
          )
        : null,
      feePaise,
      feeLines,
      appealOf: null,
    },
    serviceVersion,
    { tenantCode: tenant.code, slug: service.slug },
  );
}

export const submitApplication = defineCallable(
  submitApplicationContract,
  async (context, request) => {
    const id = deriveId(
      context,
      'application',
      context.caller.uid,
      request.idempotencyKey,
    );
    const [replayedApplication, service] = await Promise.all([
      readRecord(context, `applications/${id}`, applicationSchema),
      requireRecord(context, `services/${request.serviceId}`, serviceSchema),
    ]);
    if (replayedApplication?.handedOverAt) {
      throw new ArziError(
        'permission-denied',
        `Application ${id} has been handed over`,
      );
    }
    const application =
      replayedApplication ??
      (await submitNewApplication(context, id, service, request));
    return { application, claimCode: deriveClaimCode(context, application) };
  },
);
