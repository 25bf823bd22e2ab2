import {
  AGE_BANDS,
  convertMsToDays,
  createOverdueQuery,
  createPendencyCellQuery,
  createTenantMembersQuery,
  createWithOfficeQuery,
  getCalendarDate,
  listOrderedSteps,
  serviceSchema,
  sumCounts,
  type Pendency,
  type PendencyCell,
  type ReportScope,
  type ServicePendency,
  type Tenant,
} from '@arzi/domain';
import { AggregateField } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../core/context';
import { buildQuery, countRecords, listRecords } from '../core/records';
import { listServiceVersions, readTenant, removeDuplicates } from './catalogue';

const SERVICE_CONCURRENCY = 16;

interface PendencyContext extends Context {
  tenant: Tenant;
  today: string;
}

/** A band that is empty in `parentCounts` is empty here too, and costs no query. */
function countBands(
  context: PendencyContext,
  row: Omit<PendencyCell, 'bandId'>,
  parentCounts?: number[],
): Promise<number[]> {
  return Promise.all(
    AGE_BANDS.map((band, index) =>
      parentCounts?.[index] === 0
        ? 0
        : countRecords(
            context,
            createPendencyCellQuery({ ...row, bandId: band.id }, context.today),
          ),
    ),
  );
}

/** The current version's steps, then any step of an older version that still holds applications. */
async function countSteps(
  context: PendencyContext,
  scope: ReportScope,
  { serviceId, bandCounts }: ServicePendency,
): Promise<ServicePendency['steps']> {
  const versions = await listServiceVersions(context, serviceId);
  const steps = removeDuplicates(
    versions.flatMap(listOrderedSteps).filter(step => step.actor !== 'citizen'),
    step => step.id,
  );
  const rows = await Promise.all(
    steps.map(async ({ id, name, role }) => ({
      stepId: id,
      name: name ?? context.tenant.roleNames[role] ?? { en: role },
      bandCounts: await countBands(
        context,
        { scope: { ...scope, serviceId }, category: 'office', stepId: id },
        bandCounts,
      ),
    })),
  );
  const currentStepIds = versions[0]?.steps.map(step => step.id) ?? [];
  return rows.filter(
    row => currentStepIds.includes(row.stepId) || sumCounts(row.bandCounts) > 0,
  );
}

async function countServices(
  context: PendencyContext,
  scope: ReportScope,
  detailedServiceCount: number,
): Promise<ServicePendency[]> {
  const services = await listRecords(
    context,
    createTenantMembersQuery('services', context.tenant.id),
    serviceSchema,
  );
  const rows = await pMap(
    services.filter(
      ({ id, departmentId }) =>
        scope.departmentIds.includes(departmentId) &&
        id === (scope.serviceId ?? id),
    ),
    async ({ id, name, departmentId }) => ({
      serviceId: id,
      name,
      steps: null,
      bandCounts: await countBands(context, {
        scope: { ...scope, departmentIds: [departmentId], serviceId: id },
        category: 'office',
      }),
    }),
    { concurrency: SERVICE_CONCURRENCY },
  );
  const rankedRows = rows
    .filter(row => sumCounts(row.bandCounts) > 0)
    .sort(
      (first, second) =>
        sumCounts(second.bandCounts) - sumCounts(first.bandCounts),
    );
  return pMap(
    rankedRows,
    async (row, rank) =>
      rank < detailedServiceCount
        ? { ...row, steps: await countSteps(context, scope, row) }
        : row,
    { concurrency: SERVICE_CONCURRENCY },
  );
}

async function readAverageWaitDays(context: Context, scope: ReportScope) {
  const snapshot = await buildQuery(context, createWithOfficeQuery(scope))
    .aggregate({ waitMs: AggregateField.average('applicantWaitMs') })
    .get();
  return convertMsToDays(snapshot.data().waitMs ?? 0);
}

/** Runs only count and aggregation queries over the applications. */
export async function readPendency(
  baseContext: Context,
  tenantId: string,
  scope: ReportScope,
  detailedServiceCount: number,
): Promise<Pendency> {
  const tenant = await readTenant(baseContext, tenantId);
  const today = getCalendarDate(baseContext.now, tenant.timeZone);
  const context = { ...baseContext, tenant, today };
  const [services, payment, reply, appeal, overdueCount, waitDays] =
    await Promise.all([
      countServices(context, scope, detailedServiceCount),
      countBands(context, { scope, category: 'payment' }),
      countBands(context, { scope, category: 'reply' }),
      countBands(context, { scope, category: 'appeal' }),
      countRecords(context, createOverdueQuery(scope, today)),
      readAverageWaitDays(context, scope),
    ]);
  const office = AGE_BANDS.map((_, index) =>
    sumCounts(services.map(service => service.bandCounts[index] ?? 0)),
  );
  return {
    today,
    services,
    bandCountsByCategory: { office, payment, reply, appeal },
    overdueCount,
    averageApplicantWaitDays: waitDays,
  };
}
