import {
  createTenantMembersQuery,
  departmentSchema,
  getServiceAppLink,
  getTenantMemberId,
  serviceSchema,
  slugSchema,
  tenantIdSchema,
  tenantSchema,
  type Tenant,
} from '@arzi/domain';
import type { ReactElement } from 'react';
import { readServiceVersion } from '../applications/serviceVersions';
import type { Context } from '../core/context';
import { listRecords, readRecord } from '../core/records';
import { definePublicRoute } from '../core/route';
import { choosePageLanguage, sendPage } from '../web/sendPage';
import {
  DepartmentPage,
  NotFoundPage,
  TenantPage,
  type DepartmentListing,
} from './CataloguePages';
import { ServicePage } from './ServicePage';
import type { Site } from './site';

async function readListings(
  context: Context,
  tenant: Tenant,
): Promise<DepartmentListing[]> {
  const [departments, services] = await Promise.all([
    listRecords(
      context,
      createTenantMembersQuery('departments', tenant.id),
      departmentSchema,
    ),
    listRecords(
      context,
      createTenantMembersQuery('services', tenant.id),
      serviceSchema,
    ),
  ]);
  return departments.map(department => ({
    department,
    services: services.filter(
      service => service.active && service.departmentId === department.id,
    ),
  }));
}

async function createServicePage(
  context: Context,
  site: Site,
  departmentId: string,
  serviceId: string,
): Promise<ReactElement | null> {
  const [department, service] = await Promise.all([
    readRecord(context, `departments/${departmentId}`, departmentSchema),
    readRecord(context, `services/${serviceId}`, serviceSchema),
  ]);
  if (department === null || service?.departmentId !== department.id) {
    return null;
  }
  const appLink = getServiceAppLink(service.id);
  const { toDataURL } = await import('qrcode');
  const [serviceVersion, qrImageUrl] = await Promise.all([
    readServiceVersion(context, service.id, service.currentVersion),
    toDataURL(appLink, { width: 400 }),
  ]);
  return (
    <ServicePage
      {...{ site, department, service, serviceVersion, appLink, qrImageUrl }}
    />
  );
}

/** Returns null when the slugs name nothing. */
async function createPage(
  context: Context,
  site: Site,
  [departmentSlug, serviceSlug]: string[],
): Promise<ReactElement | null> {
  const { tenant } = site;
  if (departmentSlug !== undefined && serviceSlug !== undefined) {
    return createServicePage(
      context,
      site,
      getTenantMemberId(tenant.id, departmentSlug),
      getTenantMemberId(tenant.id, serviceSlug),
    );
  }
  const listings = await readListings(context, tenant);
  if (departmentSlug === undefined) {
    return <TenantPage site={site} listings={listings} />;
  }
  const listing = listings.find(
    ({ department }) => department.slug === departmentSlug,
  );
  return listing ? <DepartmentPage site={site} listing={listing} /> : null;
}

/** `/mh`, `/mh/revenue` and `/mh/revenue/income`, in either case. */
export const publicPageRoute = definePublicRoute(
  {
    method: 'get',
    path: '/:tenantId{/:departmentSlug}{/:serviceSlug}',
    requestsPerMinute: 300,
  },
  async (context, request, response) => {
    const [tenantId, ...slugs] = request.path
      .toLowerCase()
      .split('/')
      .filter(Boolean);
    const tenant = tenantIdSchema.safeParse(tenantId).success
      ? await readRecord(context, `tenants/${tenantId}`, tenantSchema)
      : null;
    const language = choosePageLanguage(request, tenant);
    const areSlugsValid = slugs.every(
      slug => slugSchema.safeParse(slug).success,
    );
    const page =
      tenant && areSlugsValid
        ? await createPage(context, { tenant, language }, slugs)
        : null;
    response
      .status(page ? 200 : 404)
      .set('Cache-Control', 'public, max-age=60');
    await sendPage(
      response,
      page ?? <NotFoundPage tenant={tenant} language={language} />,
    );
  },
);
