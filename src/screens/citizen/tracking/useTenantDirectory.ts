import {
  createTenantMembersQuery,
  departmentSchema,
  officeSchema,
} from '@arzi/domain';
import { useCatalogue, useLiveQuery } from '../../../hooks';

const WHOLE_PUBLIC_LIST = { pageSize: Infinity, isPublic: true };

/** Unlike `useCatalogue`, serves any tenant: an account tracks its applications in all of them. */
export function useTenantDirectory(tenantId: string) {
  const { tenants } = useCatalogue();
  const departments = useLiveQuery(
    createTenantMembersQuery('departments', tenantId),
    departmentSchema,
    WHOLE_PUBLIC_LIST,
  );
  const offices = useLiveQuery(
    createTenantMembersQuery('offices', tenantId),
    officeSchema,
    WHOLE_PUBLIC_LIST,
  );
  return {
    tenant: tenants.data?.find(tenant => tenant.id === tenantId),
    findDepartment: (departmentId: string) =>
      departments.data?.find(department => department.id === departmentId),
    findOffice: (officeId: string | null) =>
      offices.data?.find(office => office.id === officeId),
  };
}
