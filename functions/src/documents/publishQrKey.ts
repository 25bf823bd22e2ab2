import { createTenantsQuery, tenantSchema, type Tenant } from '@arzi/domain';
import type { Context } from '../core/context';
import { listRecords } from '../core/records';

/** Adds the current key to the tenant's. Earlier keys stay, so their documents still verify. */
export async function publishQrKey(context: Context, tenant: Tenant) {
  const { keyId, publicKey } =
    await context.providers.documentEngine.getQrKey();
  if (tenant.qrPublicKeys[keyId] !== publicKey) {
    await context.firestore
      .doc(`tenants/${tenant.id}`)
      .set({ qrPublicKeys: { [keyId]: publicKey } }, { merge: true });
  }
}

/** Lets phones cache a new key before they meet a document that it signed. */
export async function publishQrKeyToAllTenants(context: Context) {
  const tenants = await listRecords(
    context,
    createTenantsQuery(),
    tenantSchema,
  );
  await Promise.all(tenants.map(tenant => publishQrKey(context, tenant)));
}
