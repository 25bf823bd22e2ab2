import {
  ArziError,
  SYSTEM_ROLES,
  getCalendarDate,
  type Tenant,
} from '@arzi/domain';
import type { Server } from '../core/context';
import { ROUTES } from '../features';
import { storeGrants } from '../staff/storeGrants';

type AdminServices = Pick<Server, 'firestore' | 'auth'>;

async function findOrCreateAccount(
  { auth, firestore }: AdminServices,
  email: string,
): Promise<string> {
  const [account] = (await auth.getUsers([{ email }])).users;
  if (account === undefined) {
    // It has no password, so only the holder of the printed link or of the mailbox can sign in.
    return (await auth.createUser({ email, emailVerified: true })).uid;
  }
  if (!account.emailVerified) {
    throw new ArziError(
      'contact-unverified',
      `An account with adminEmail ${email} exists and has not verified it`,
    );
  }
  if ((await firestore.doc(`staff/${account.uid}`).get()).exists) {
    throw new ArziError(
      'already-exists',
      `adminEmail ${email} is already on a tenant's staff`,
    );
  }
  return account.uid;
}

/** Creates a tenant with its first administrator, and returns the link that sets that account's password. */
export async function createTenant(
  services: AdminServices,
  tenant: Tenant,
  adminEmail: string,
): Promise<string> {
  if (ROUTES.some(route => route.path.split(/[/{]/)[1] === tenant.id)) {
    throw new ArziError(
      'invalid-request',
      `Tenant id ${tenant.id} is reserved for a route of the web function`,
    );
  }
  // Throws a RangeError that names an unknown timeZone.
  getCalendarDate(new Date(), tenant.timeZone);
  const reference = services.firestore.doc(`tenants/${tenant.id}`);
  if ((await reference.get()).exists) {
    throw new ArziError('already-exists', `Tenant id ${tenant.id} exists`);
  }
  const contact = adminEmail.trim().toLowerCase();
  const uid = await findOrCreateAccount(services, contact);
  await reference.create(tenant);
  await storeGrants(
    services,
    { uid, tenantId: tenant.id, name: contact, contact },
    [{ role: SYSTEM_ROLES.tenantAdmin, departmentId: null, officeId: null }],
  );
  return services.auth.generatePasswordResetLink(contact);
}
