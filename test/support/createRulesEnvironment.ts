import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deriveStaffAccess } from '@arzi/domain';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { PORTS } from '../../dev/emulators/ports';
import { LOOPBACK_HOST } from '../../dev/emulators/settings';

function defineStaff(tenantId, role, departmentId = null, officeId = null) {
  return {
    tenantId,
    ...deriveStaffAccess(tenantId, [{ role, departmentId, officeId }]),
  };
}

/** Staff by uid. The sample application belongs to mh-revenue in mh-haveli. */
const STAFF = {
  official: defineStaff('mh', 'clerk', 'mh-revenue', 'mh-haveli'),
  otherOfficeOfficial: defineStaff('mh', 'clerk', 'mh-revenue', 'mh-mulshi'),
  otherDepartmentOfficial: defineStaff('mh', 'clerk', 'mh-health', 'mh-haveli'),
  otherTenantOfficial: defineStaff('tn', 'clerk', 'tn-revenue'),
  operator: defineStaff('mh', 'operator', null, 'mh-haveli'),
  otherOperator: defineStaff('mh', 'operator', null, 'mh-haveli'),
  admin: defineStaff('mh', 'admin', 'mh-revenue'),
  otherDepartmentAdmin: defineStaff('mh', 'admin', 'mh-health'),
  designer: defineStaff('mh', 'designer', 'mh-revenue'),
  peerDesigner: defineStaff('mh', 'designer', 'mh-revenue'),
  otherDepartmentDesigner: defineStaff('mh', 'designer', 'mh-health'),
  tenantAdmin: defineStaff('mh', 'tenantAdmin'),
  otherTenantAdmin: defineStaff('tn', 'tenantAdmin'),
};

/** `revokedOfficial` still has the official's claims, and no staff document. */
export const ACTORS = [
  'signedOut',
  'owner',
  'stranger',
  'revokedOfficial',
  ...Object.keys(STAFF),
];

/** The fields that the rules read, stored at `applications/sample`. */
export const SAMPLE_APPLICATION = {
  applicantUid: 'owner',
  operatorUid: 'operator',
  tenantId: 'mh',
  departmentId: 'mh-revenue',
  officeKeys: STAFF.official.officeKeys,
  queueKey: STAFF.official.queueKeys[0],
  escalationQueueKey: null,
};

/** firestore.rules on a project of its own, with one client for each of `ACTORS`. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  const clients = Object.fromEntries(
    ACTORS.map(uid => {
      const staff = uid === 'revokedOfficial' ? STAFF.official : STAFF[uid];
      const claims = staff && {
        tenantId: staff.tenantId,
        roles: staff.roles,
        departmentIds: staff.departmentIds,
      };
      return [
        uid,
        (uid === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(uid, claims)
        ).firestore(),
      ];
    }),
  );

  /** Writes `{ path: data }` past the rules. */
  const store = documentsByPath =>
    environment.withSecurityRulesDisabled(async context => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(documentsByPath).map(([path, data]) =>
          firestore.doc(path).set(data),
        ),
      );
    });

  await store({
    'applications/sample': SAMPLE_APPLICATION,
    ...Object.fromEntries(
      Object.entries(STAFF).map(([uid, staff]) => [`staff/${uid}`, staff]),
    ),
  });

  return {
    clients,
    store,
    /** Tries `operation(firestore, uid)` as each actor in turn, and returns those that the rules allow. */
    async listAllowedActors(operation) {
      const allowedActors = [];
      for (const uid of ACTORS) {
        try {
          await operation(clients[uid], uid);
          allowedActors.push(uid);
        } catch (error) {
          if (error.code !== 'permission-denied') {
            throw error;
          }
        }
      }
      return allowedActors;
    },
    stop: () => environment.cleanup(),
  };
}
