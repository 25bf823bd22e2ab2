import {
  applyDecision,
  deriveStaffAccess,
  startApplication,
} from '@arzi/domain';
import { createVersion } from './definitionBuilders';

export const SUBMISSION_TIME = new Date('2027-01-11T05:00:00Z');

/** A newly submitted application on a version built from `versionOverrides`. */
export function createWorkflowState(
  versionOverrides,
  submissionOverrides = {},
  now = SUBMISSION_TIME,
) {
  const submission = {
    id: 'application1',
    kind: 'service',
    tenantId: 'mh',
    departmentId: 'mh-revenue',
    officeId: null,
    timeZone: 'Asia/Kolkata',
    serviceName: { en: 'Sample' },
    applicantUid: 'citizen',
    applicantName: 'Asha Kulkarni',
    applicantMobile: '+919000000001',
    submittedByUid: 'citizen',
    operatorUid: null,
    beneficiary: { name: 'Asha Kulkarni', dob: null, gender: null },
    language: 'en',
    mode: 'online',
    deliveryMode: 'online',
    data: {},
    identity: null,
    signatureId: null,
    feePaise: 0,
    feeLines: [],
    appealOf: null,
    ...submissionOverrides,
  };
  return startApplication(
    submission,
    'MH-SAMPLE-2027-0000001',
    createVersion(versionOverrides),
    now,
  );
}

export function createOfficial(role, overrides = {}) {
  const grants = [{ role, departmentId: 'mh-revenue', officeId: null }];
  return {
    uid: role,
    tenantId: 'mh',
    name: role,
    contact: `${role}@example.test`,
    ...deriveStaffAccess('mh', grants),
    ...overrides,
  };
}

/** Applies `action` as the official whose task it is, unless `staff` is given. */
export function decide(
  state,
  action,
  {
    staff = createOfficial(state.application.assigneeRole ?? 'clerk'),
    ...overrides
  } = {},
) {
  const { id, revision } = state.application;
  return applyDecision(state, staff, {
    applicationId: id,
    expectedRevision: revision,
    action,
    comment: 'A reason',
    formData: {},
    flaggedKeys: [],
    ...overrides,
  });
}

export function advanceDays(state, dayCount) {
  return {
    ...state,
    now: new Date(state.now.getTime() + dayCount * 86_400_000),
  };
}

/** For `toThrow`. */
export function matchCode(code) {
  return expect.objectContaining({ code });
}
