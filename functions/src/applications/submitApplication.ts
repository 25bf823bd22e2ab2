import {
  ArziError,
  SYSTEM_ROLES,
  applicationSchema,
  chooseDeliveryMode,
  evaluateSubmission,
  getBeneficiary,
  getCalendarDate,
  getIdentitySubject,
  getOfficeId,
  hashFormContent,
  requireOpenService,
  serviceSchema,
  submitApplicationContract,
  tenantSchema,
  userSchema,
  type Application,
  type Person,
  type Service,
  type SubmitRequest,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { deriveId } from '../core/keyedHash';
import { readRecord, requireRecord } from '../core/records';
import { requireGrant } from '../core/staff';
import { requireAttachableFiles } from '../files/attachments';
import { requireIdentityNotBlocked } from '../identity/attemptStore';
import { requireApplicantSide } from './applicantActions';
import { deriveClaimCode } from './claimCode';
import { createApplication } from './createApplication';
import {
  readOwnSignature,
  requireIdentityMatch,
  requireSignedContent,
} from './proofs';
import { readServiceVersion } from './serviceVersions';

interface Applicant extends Person {
  /** Null for a walk-in. */
  uid: string | null;
  mobile: string | null;
  identityCheckId: string | null;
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

async function requireIdentity(
  context: CallerContext,
  applicant: Applicant,
  subject: Person,
  request: SubmitRequest,
) {
  await requireIdentityNotBlocked(
    context,
    applicant.uid === null ? subject : null,
  );
  return requireIdentityMatch(
    context,
    request.identityCheckId ?? applicant.identityCheckId,
    subject,
  );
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
  await requireAttachableFiles(context, annexures, { allowsReuse: !isWalkIn });
  const identity = serviceVersion.needsIdentity
    ? await requireIdentity(
        context,
        applicant,
        getIdentitySubject(serviceVersion, data, applicant),
        request,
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
    if (replayedApplication !== null) {
      await requireApplicantSide(context, replayedApplication);
    }
    const application =
      replayedApplication ??
      (await submitNewApplication(context, id, service, request));
    return { application, claimCode: deriveClaimCode(context, application) };
  },
);
