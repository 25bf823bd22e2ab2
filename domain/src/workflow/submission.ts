import { addCalendarDays, getCalendarDate } from '../common/calendar';
import { ArziError } from '../common/errors';
import {
  FORMAT_VERSION,
  MAX_NAME_LENGTH,
  calendarDateSchema,
  genderSchema,
  type FormValues,
} from '../common/primitives';
import { isSamePerson } from '../model/proofs';
import { normalizeSearchText } from '../common/search';
import type { ServiceVersion } from '../definitions/schema';
import { getOfficeKey } from '../model/access';
import type { Application } from '../model/application';
import type { Mode } from '../model/catalogue';
import type { Person } from '../model/people';
import { setApplicationData } from './formData';
import { enterFirstStep } from './movement';
import { changeStatus, recordAction, type WorkflowState } from './state';

/** The person whom the form names, or `applicant` when the service names nobody else. */
export function getBeneficiary(
  serviceVersion: ServiceVersion,
  normalizedValues: FormValues,
  applicant: Person,
): Person {
  const {
    nameKey = '',
    dobKey = '',
    genderKey = '',
  } = serviceVersion.beneficiary ?? {};
  const name = normalizedValues[nameKey];
  if (typeof name !== 'string') {
    return {
      name: applicant.name,
      dob: applicant.dob,
      gender: applicant.gender,
    };
  }
  return {
    name: name.slice(0, MAX_NAME_LENGTH),
    dob: calendarDateSchema.safeParse(normalizedValues[dobKey]).data ?? null,
    gender: genderSchema.safeParse(normalizedValues[genderKey]).data ?? null,
  };
}

/** The person whose identity the service checks. */
export function getIdentitySubject(
  serviceVersion: ServiceVersion,
  normalizedValues: FormValues,
  applicant: Person,
): Person {
  return getBeneficiary(
    serviceVersion,
    serviceVersion.identitySubject === 'beneficiary' ? normalizedValues : {},
    applicant,
  );
}

/** Whether a match of `matchedPerson` proves `subject`, whose form may not ask for a date of birth or gender. */
export function isProofOfSubject(
  matchedPerson: Person,
  subject: Person,
): boolean {
  return isSamePerson(matchedPerson, {
    name: subject.name,
    dob: subject.dob ?? matchedPerson.dob,
    gender: subject.gender ?? matchedPerson.gender,
  });
}

export function listDeliveryModes(serviceVersion: ServiceVersion): Mode[] {
  return serviceVersion.deliveryModes ?? ['online'];
}

/** The first eligibility question that `answers` does not pass. */
export function findFailedEligibility(
  serviceVersion: ServiceVersion,
  answers: Record<string, boolean>,
) {
  return serviceVersion.eligibility?.find(
    question => answers[question.id] !== question.eligibleAnswer,
  );
}

export function getOfficeId(
  { officeRouting }: ServiceVersion,
  normalizedValues: FormValues,
): string | null {
  if (officeRouting === undefined) {
    return null;
  }
  const { fieldKey, officeIdByValue } = officeRouting;
  const officeId = Object.entries(officeIdByValue).find(
    ([value]) => value === normalizedValues[fieldKey],
  )?.[1];
  if (officeId === undefined) {
    throw new ArziError(
      'form-invalid',
      `Field ${fieldKey} does not select an office`,
      { errorsByKey: { [fieldKey]: { code: 'invalid-option' } } },
    );
  }
  return officeId;
}

/** The part of an application that its submitter and service decide. */
export type Submission = Pick<
  Application,
  | 'id'
  | 'kind'
  | 'tenantId'
  | 'departmentId'
  | 'officeId'
  | 'timeZone'
  | 'serviceName'
  | 'applicantUid'
  | 'applicantName'
  | 'applicantMobile'
  | 'submittedByUid'
  | 'operatorUid'
  | 'beneficiary'
  | 'language'
  | 'mode'
  | 'deliveryMode'
  | 'data'
  | 'identity'
  | 'signatureId'
  | 'feePaise'
  | 'feeLines'
  | 'appealOf'
>;

/** Creates the application and moves it to payment or to its first step. */
export function startApplication(
  submission: Submission,
  number: string,
  serviceVersion: ServiceVersion,
  now: Date,
): WorkflowState {
  const { tenantId, officeId } = submission;
  const submittedOn = getCalendarDate(now, submission.timeZone);
  const departmentIds = new Set([
    submission.departmentId,
    ...serviceVersion.steps.map(step => step.departmentId),
  ]);
  const application: Application = {
    ...submission,
    formatVersion: FORMAT_VERSION,
    number,
    officeKeys: [...departmentIds].map(departmentId =>
      getOfficeKey(tenantId, { departmentId, officeId }),
    ),
    serviceId: serviceVersion.serviceId,
    version: serviceVersion.version,
    searchName: normalizeSearchText(submission.beneficiary.name),
    annexures: [],
    signed: submission.signatureId !== null,
    paymentStatus: null,
    paymentId: null,
    status: 'submitted',
    revision: 0,
    actionCount: 0,
    currentStepId: null,
    currentDepartmentId: null,
    completedStepIds: [],
    assigneeRole: null,
    queueKey: null,
    escalationQueueKey: null,
    escalatedAt: null,
    query: null,
    applicantWaitMs: 0,
    decision: null,
    documentIds: {},
    handedOverAt: null,
    appeal: null,
    submittedAt: now.toISOString(),
    submittedOn,
    dueDate: addCalendarDays(submittedOn, serviceVersion.slaDays),
    updatedAt: now.toISOString(),
  };
  const emptyState = {
    application,
    serviceVersion,
    officialData: {},
    now,
    actions: [],
  };
  const state = recordAction(
    setApplicationData(emptyState, submission.data),
    'submit',
    { actorUid: submission.submittedByUid },
  );
  return submission.feePaise > 0
    ? changeStatus(state, 'awaiting_payment')
    : enterFirstStep(state);
}
