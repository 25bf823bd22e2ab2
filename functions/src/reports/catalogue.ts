import {
  createServiceVersionsQuery,
  createTenantMembersQuery,
  officeSchema,
  serviceVersionSchema,
  tenantSchema,
} from '@arzi/domain';
import type { Context } from '../core/context';
import { listRecords, requireRecord } from '../core/records';

export function readTenant(context: Context, tenantId: string) {
  return requireRecord(context, `tenants/${tenantId}`, tenantSchema);
}

export function listOffices(context: Context, tenantId: string) {
  return listRecords(
    context,
    createTenantMembersQuery('offices', tenantId),
    officeSchema,
  );
}

/** Newest first. */
export async function listServiceVersions(context: Context, serviceId: string) {
  const versions = await listRecords(
    context,
    createServiceVersionsQuery(serviceId),
    serviceVersionSchema,
  );
  return versions.sort((first, second) => second.version - first.version);
}

/** Keeps the first item with each key. */
export function removeDuplicates<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const keys = new Set<string>();
  return items.filter(
    item => !keys.has(getKey(item)) && keys.add(getKey(item)),
  );
}
