import {
  ArziError,
  SYSTEM_ROLES,
  createStaffByContactQuery,
  departmentSchema,
  officeSchema,
  parseEmailAddress,
  parseMobileNumber,
  setStaffRolesContract,
  staffSchema,
  userSchema,
  type Grant,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { Server } from '../core/context';
import { listRecords, readRecord } from '../core/records';
import { requireGrant } from '../core/staff';
import { storeGrants } from './storeGrants';

/** Firebase Authentication allows 1,000 bytes of custom claims. */
const MAX_CLAIM_NAMES_LENGTH = 900;
const TENANT_WIDE_ROLES: string[] = [
  SYSTEM_ROLES.operator,
  SYSTEM_ROLES.tenantAdmin,
];

function parseContact(text: string): string {
  const contact = parseMobileNumber(text) ?? parseEmailAddress(text);
  if (contact === null) {
    throw new ArziError(
      'invalid-request',
      'contact is neither an e-mail address nor a mobile number',
    );
  }
  return contact;
}

/** The staff record comes first, so that an account cannot escape revocation by changing its contact. */
async function findAccountUid(
  server: Server,
  tenantId: string,
  contact: string,
): Promise<string> {
  const [staff] = await listRecords(
    server,
    createStaffByContactQuery(tenantId, contact),
    staffSchema,
  );
  if (staff !== undefined) {
    return staff.uid;
  }
  const isEmail = contact.includes('@');
  const [account] = (
    await server.auth.getUsers([
      isEmail ? { email: contact } : { phoneNumber: contact },
    ])
  ).users;
  if (account === undefined) {
    throw new ArziError('not-found', 'No account has this contact');
  }
  if (isEmail && !account.emailVerified) {
    throw new ArziError(
      'contact-unverified',
      `Account ${account.uid} has not verified its e-mail address`,
    );
  }
  return account.uid;
}

async function requireValidGrant(
  server: Server,
  tenantId: string,
  { role, departmentId, officeId }: Grant,
): Promise<void> {
  const isOwn = async (
    path: string,
    schema: typeof officeSchema | typeof departmentSchema,
  ) => (await readRecord(server, path, schema))?.tenantId === tenantId;
  const hasValidDepartment =
    departmentId === null
      ? TENANT_WIDE_ROLES.includes(role)
      : await isOwn(`departments/${departmentId}`, departmentSchema);
  if (
    !hasValidDepartment ||
    (officeId !== null && !(await isOwn(`offices/${officeId}`, officeSchema)))
  ) {
    throw new ArziError(
      'invalid-request',
      `Role ${role} cannot be granted in departmentId ${departmentId}, officeId ${officeId} of tenant ${tenantId}`,
    );
  }
}

/** Only a tenant's administrator, its highest role, grants roles. */
export const setStaffRoles = defineCallable(
  setStaffRolesContract,
  async (context, request) => {
    const { tenantId } = (
      await requireGrant(context, { role: SYSTEM_ROLES.tenantAdmin })
    ).staff;
    const { grants } = request;
    const claimNamesLength = JSON.stringify([
      ...new Set(grants.flatMap(grant => [grant.role, grant.departmentId])),
    ]).length;
    if (claimNamesLength > MAX_CLAIM_NAMES_LENGTH) {
      throw new ArziError(
        'limit-exceeded',
        `Role and department names take ${claimNamesLength} bytes, above the limit of ${MAX_CLAIM_NAMES_LENGTH}`,
      );
    }
    await Promise.all(
      grants.map(grant => requireValidGrant(context, tenantId, grant)),
    );

    const contact = parseContact(request.contact);
    const uid = await findAccountUid(context, tenantId, contact);
    const [existingStaff, user] = await Promise.all([
      readRecord(context, `staff/${uid}`, staffSchema),
      readRecord(context, `users/${uid}`, userSchema),
    ]);
    if (existingStaff !== null && existingStaff.tenantId !== tenantId) {
      throw new ArziError(
        'permission-denied',
        `Account ${uid} is on the staff of another tenant`,
      );
    }
    if (
      uid === context.caller.uid &&
      !grants.some(grant => grant.role === SYSTEM_ROLES.tenantAdmin)
    ) {
      throw new ArziError(
        'action-not-allowed',
        'An administrator cannot remove their own tenantAdmin role',
      );
    }
    await storeGrants(
      context,
      { uid, tenantId, name: user?.name || contact, contact },
      grants,
    );
    return { uid };
  },
);
