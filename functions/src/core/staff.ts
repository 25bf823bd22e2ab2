import {
  ArziError,
  staffClaimsSchema,
  staffSchema,
  deriveStaffAccess,
  type Grant,
  type Staff,
} from '@arzi/domain';
import type { CallerContext } from './context';
import { readRecord } from './records';

/**
 * Returns the caller's staff record with the grants that both the ID token and `staff/{uid}`
 * confirm, so a revoked grant stops working at once. Null for anyone else.
 */
export async function readStaff(context: CallerContext): Promise<Staff | null> {
  const claims = staffClaimsSchema.safeParse(context.caller.claims).data;
  const staff =
    claims &&
    (await readRecord(context, `staff/${context.caller.uid}`, staffSchema));
  if (!staff || staff.tenantId !== claims.tenantId) {
    return null;
  }
  const confirmedGrants = staff.grants.filter(
    grant =>
      claims.roles.includes(grant.role) &&
      (grant.departmentId === null ||
        claims.departmentIds.includes(grant.departmentId)),
  );
  return confirmedGrants.length === 0
    ? null
    : { ...staff, ...deriveStaffAccess(staff.tenantId, confirmedGrants) };
}

export async function requireStaff(context: CallerContext): Promise<Staff> {
  const staff = await readStaff(context);
  if (staff === null) {
    throw new ArziError(
      'permission-denied',
      `Account ${context.caller.uid} has no staff role`,
    );
  }
  return staff;
}

interface RequiredGrant {
  role: string;
  tenantId?: string;
  departmentId?: string;
}

/** Throws unless the caller holds `role`, in the tenant and department when those are given. */
export async function requireGrant(
  context: CallerContext,
  required: RequiredGrant,
): Promise<{ staff: Staff; grant: Grant }> {
  const staff = await requireStaff(context);
  const { role, tenantId = staff.tenantId, departmentId } = required;
  const grant = staff.grants.find(
    candidate =>
      candidate.role === role &&
      (departmentId === undefined || candidate.departmentId === departmentId),
  );
  if (grant === undefined || staff.tenantId !== tenantId) {
    throw new ArziError(
      'permission-denied',
      `Account ${staff.uid} lacks role ${role} in ${departmentId ?? tenantId}`,
    );
  }
  return { staff, grant };
}
