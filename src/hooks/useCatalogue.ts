import {
  createTenantMembersQuery,
  createTenantsQuery,
  departmentSchema,
  officeSchema,
  serviceSchema,
  tenantSchema,
} from '@arzi/domain';
import { createContext, useContext, useMemo } from 'react';
import type { z } from 'zod';
import { useLiveQuery } from './useLiveQuery';

const WHOLE_PUBLIC_LIST = { pageSize: Infinity, isPublic: true };

export type Catalogue = ReturnType<typeof useCatalogueSource>;

export const CatalogueContext = createContext<Catalogue | null>(null);

function useTenantMembers<T>(
  collection: 'departments' | 'offices' | 'services',
  tenantId: string | null,
  schema: z.ZodType<T>,
) {
  const spec = tenantId ? createTenantMembersQuery(collection, tenantId) : null;
  return useLiveQuery(spec, schema, WHOLE_PUBLIC_LIST);
}

function useIndexById<T extends { id: string }>(items: T[] | undefined) {
  return useMemo(() => new Map(items?.map(item => [item.id, item])), [items]);
}

/** Called once, by the provider; screens use `useCatalogue`. */
export function useCatalogueSource(tenantId: string | null) {
  const tenants = useLiveQuery(
    createTenantsQuery(),
    tenantSchema,
    WHOLE_PUBLIC_LIST,
  );
  const departments = useTenantMembers(
    'departments',
    tenantId,
    departmentSchema,
  );
  const offices = useTenantMembers('offices', tenantId, officeSchema);
  const services = useTenantMembers('services', tenantId, serviceSchema);
  return {
    tenantId,
    tenant: tenants.data?.find(tenant => tenant.id === tenantId),
    tenants,
    departments,
    offices,
    services,
    departmentsById: useIndexById(departments.data),
    officesById: useIndexById(offices.data),
    servicesById: useIndexById(services.data),
  };
}

/** The current tenant's public data, including inactive services. */
export function useCatalogue(): Catalogue {
  const catalogue = useContext(CatalogueContext);
  if (!catalogue) {
    throw new Error('useCatalogue was called outside AppRoot');
  }
  return catalogue;
}
