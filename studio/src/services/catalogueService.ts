import {
  ArziError,
  SYSTEM_ROLES,
  createTenantMembersQuery,
  departmentSchema,
  endpointSchema,
  getServiceVersionPath,
  officeSchema,
  serviceSchema,
  serviceVersionSchema,
  staffSchema,
  tenantSchema,
  type Department,
  type Endpoint,
  type Office,
  type Service,
  type Staff,
  type Tenant,
} from '@arzi/domain';
import {
  createServiceVersionsQuery,
  createVersionDefinition,
} from '@arzi/domain/src/studio';
import type { z } from 'zod';
import type { createDatabaseService } from '../../../src/services/databaseService';

export type Database = ReturnType<typeof createDatabaseService>;

/** The signed-in account and its tenant's settings. */
export interface Workspace {
  staff: Staff;
  isDesigner: boolean;
  isTenantAdmin: boolean;
  tenant: Tenant;
  departments: Department[];
  offices: Office[];
  endpoints: Endpoint[];
}

export function createCatalogueService(database: Database) {
  async function requireDocument<T>(path: string, schema: z.ZodType<T>) {
    const document = await database.getDocument(path, schema);
    if (document === null) {
      throw new ArziError('not-found', `${path} does not exist`);
    }
    return document;
  }

  function listMembers<T>(
    collection: Parameters<typeof createTenantMembersQuery>[0],
    tenantId: string,
    schema: z.ZodType<T>,
  ) {
    return database.getDocuments(
      createTenantMembersQuery(collection, tenantId),
      schema,
    );
  }

  /** Resolves to null for an account that has no Studio role. */
  async function readWorkspace(uid: string): Promise<Workspace | null> {
    const staff = await database.getDocument(`staff/${uid}`, staffSchema);
    if (staff === null) {
      return null;
    }
    const isDesigner = staff.designerDepartmentIds.length > 0;
    const isTenantAdmin = staff.roles.includes(SYSTEM_ROLES.tenantAdmin);
    if (!isDesigner && !isTenantAdmin) {
      return null;
    }
    const { tenantId } = staff;
    const [tenant, departments, offices, endpoints] = await Promise.all([
      requireDocument(`tenants/${tenantId}`, tenantSchema),
      listMembers('departments', tenantId, departmentSchema),
      listMembers('offices', tenantId, officeSchema),
      listMembers('endpoints', tenantId, endpointSchema),
    ]);
    return {
      staff,
      isDesigner,
      isTenantAdmin,
      tenant,
      departments,
      offices,
      endpoints,
    };
  }

  async function readCurrentDefinition(service: Service) {
    const path = getServiceVersionPath(service.id, service.currentVersion);
    return createVersionDefinition(
      service,
      await requireDocument(path, serviceVersionSchema),
    );
  }

  return {
    readWorkspace,
    readCurrentDefinition,
    listServices: (tenantId: string) =>
      listMembers('services', tenantId, serviceSchema),
    listStaff: (tenantId: string) =>
      listMembers('staff', tenantId, staffSchema),
    listVersions: (serviceId: string) =>
      database.getDocuments(
        createServiceVersionsQuery(serviceId),
        serviceVersionSchema,
      ),
  };
}
