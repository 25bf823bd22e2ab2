import {
  FORMAT_VERSION,
  deriveStaffAccess,
  type Grant,
  type Staff,
  type StaffClaims,
} from '@arzi/domain';
import type { Server } from '../core/context';

type StaffIdentity = Pick<Staff, 'uid' | 'tenantId' | 'name' | 'contact'>;

/**
 * Writes `staff/{uid}`, then the custom claims. Access needs both, so a failure between
 * the two writes can withhold a new grant but never keep a revoked one.
 */
export async function storeGrants(
  { firestore, auth }: Pick<Server, 'firestore' | 'auth'>,
  identity: StaffIdentity,
  grants: Grant[],
): Promise<void> {
  const { uid, tenantId } = identity;
  const staff: Staff = {
    formatVersion: FORMAT_VERSION,
    ...identity,
    ...deriveStaffAccess(tenantId, grants),
  };
  const { roles, departmentIds } = staff;
  const batch = firestore.batch();
  if (grants.length > 0) {
    batch.set(firestore.doc(`staff/${uid}`), staff);
  } else {
    batch.delete(firestore.doc(`staff/${uid}`));
  }
  batch.set(
    firestore.doc(`users/${uid}`),
    { formatVersion: FORMAT_VERSION, uid, roles, departmentIds },
    { merge: true },
  );
  await batch.commit();
  const claims: StaffClaims = { tenantId, roles, departmentIds };
  await auth.setCustomUserClaims(uid, grants.length > 0 ? claims : null);
}
