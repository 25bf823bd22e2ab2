import type { Application } from './application';
import { SYSTEM_ROLES, type Grant, type Staff } from './people';

interface Jurisdiction {
  departmentId: string | null;
  officeId: string | null;
}

export function getOfficeKey(
  tenantId: string,
  { departmentId, officeId }: Jurisdiction,
): string {
  return [tenantId, departmentId, officeId ?? '-'].join('/');
}

export function getQueueKey(tenantId: string, grant: Grant): string {
  return `${getOfficeKey(tenantId, grant)}/${grant.role}`;
}

export function isOfficialRole(role: string): boolean {
  return !Object.values<string>(SYSTEM_ROLES).includes(role);
}

function listDepartmentIds(grants: Grant[]): string[] {
  return [...new Set(grants.flatMap(grant => grant.departmentId ?? []))];
}

/** Computes the fields of `Staff` that follow from `grants`. */
export function deriveStaffAccess(tenantId: string, grants: Grant[]) {
  const officialGrants = grants.filter(grant => isOfficialRole(grant.role));
  return {
    grants,
    roles: [...new Set(grants.map(grant => grant.role))],
    departmentIds: listDepartmentIds(grants),
    queueKeys: [
      ...new Set(officialGrants.map(grant => getQueueKey(tenantId, grant))),
    ],
    officeKeys: [
      ...new Set(officialGrants.map(grant => getOfficeKey(tenantId, grant))),
    ],
    adminDepartmentIds: listDepartmentIds(
      grants.filter(grant => grant.role === SYSTEM_ROLES.departmentAdmin),
    ),
    designerDepartmentIds: listDepartmentIds(
      grants.filter(grant => grant.role === SYSTEM_ROLES.designer),
    ),
  };
}

/** Whether `staff` works in an office that the application involves, or administers its department. */
export function isInvolvedStaff(
  staff: Staff | null,
  application: Application,
): boolean {
  return (
    staff !== null &&
    (staff.officeKeys.some(officeKey =>
      application.officeKeys.includes(officeKey),
    ) ||
      staff.adminDepartmentIds.includes(application.departmentId))
  );
}

/** Whether `uid` is the applicant, or the submitting operator before handover. */
export function isApplicantSide(
  uid: string,
  staff: Staff | null,
  application: Application,
): boolean {
  const isOperator = staff?.roles.includes(SYSTEM_ROLES.operator) ?? false;
  return (
    application.applicantUid === uid ||
    (isOperator && application.operatorUid === uid)
  );
}

/** Mirrors `canReadApplication` in firestore.rules. */
export function canReadApplication(
  uid: string,
  staff: Staff | null,
  application: Application,
): boolean {
  return (
    isApplicantSide(uid, staff, application) ||
    isInvolvedStaff(staff, application)
  );
}

/** Mirrors `canReadInternalData` in firestore.rules. */
export function canReadInternalData(
  staff: Staff | null,
  application: Application,
): boolean {
  return (
    isInvolvedStaff(staff, application) &&
    staff?.uid !== application.applicantUid
  );
}

/** Returns the grant under which `staff` may act on the application's open task. */
export function findActingGrant(
  staff: Staff,
  application: Application,
): Grant | undefined {
  const findByKey = (queueKey: string | null) =>
    staff.grants.find(grant => getQueueKey(staff.tenantId, grant) === queueKey);
  return (
    findByKey(application.queueKey) ?? findByKey(application.escalationQueueKey)
  );
}

/** Nobody decides an application that they submitted or benefit from, or an appeal against their own decision. */
export function hasConflictOfInterest(
  staff: Staff,
  application: Application,
): boolean {
  const interestedUids = [
    application.applicantUid,
    application.submittedByUid,
    application.appealOf?.decidedByUid,
  ];
  return (
    interestedUids.includes(staff.uid) ||
    staff.contact === application.applicantMobile
  );
}
