import {
  SUMMED_TOTAL_GROUPS,
  createDailyBalances,
  createEarlierTotalsQuery,
  createOverdueQuery,
  createRangeTotalsQuery,
  getCalendarDate,
  listRangeDates,
  sumCounts,
  type Analytics,
  type AnalyticsRequest,
  type QuerySpec,
  type ReportScope,
  type TotalCounts,
  type TotalName,
} from '@arzi/domain';
import { AggregateField } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../core/context';
import { buildQuery, countRecords } from '../core/records';
import { listOffices, readTenant } from './catalogue';

const CONCURRENCY = 32;

async function sumTotals(
  context: Context,
  spec: QuerySpec,
  groups: TotalName[][],
): Promise<TotalCounts> {
  const snapshots = await Promise.all(
    groups.map(names =>
      buildQuery(context, spec)
        .aggregate(
          Object.fromEntries(
            names.map(name => [name, AggregateField.sum(`counts.${name}`)]),
          ),
        )
        .get(),
    ),
  );
  return Object.assign({}, ...snapshots.map(snapshot => snapshot.data()));
}

async function sumFlow(context: Context, spec: QuerySpec) {
  const { received = 0, disposed = 0 } = await sumTotals(context, spec, [
    ['received'],
    ['disposed'],
  ]);
  return { received, disposed };
}

async function readDailyBalances(
  context: Context,
  { scope, range }: AnalyticsRequest,
) {
  const [earlierFlow, days] = await Promise.all([
    sumFlow(context, createEarlierTotalsQuery(scope, range.startDate)),
    pMap(
      listRangeDates(range),
      async date => ({
        date,
        ...(await sumFlow(
          context,
          createRangeTotalsQuery(scope, { startDate: date, endDate: date }),
        )),
      }),
      { concurrency: CONCURRENCY },
    ),
  ]);
  return createDailyBalances(earlierFlow.received - earlierFlow.disposed, days);
}

async function countOverdueByOffice(
  context: Context,
  tenantId: string,
  scope: ReportScope,
): Promise<Analytics['overdueByOffice']> {
  const [tenant, offices] = await Promise.all([
    readTenant(context, tenantId),
    listOffices(context, tenantId),
  ]);
  const today = getCalendarDate(context.now, tenant.timeZone);
  const countOverdue = (officeId: ReportScope['officeId']) =>
    countRecords(context, createOverdueQuery({ ...scope, officeId }, today));
  const [totalCount, officeRows] = await Promise.all([
    countOverdue(scope.officeId),
    pMap(
      offices.filter(({ id }) => id === (scope.officeId ?? id)),
      async ({ id }) => ({
        officeId: id,
        overdueCount: await countOverdue(id),
      }),
      { concurrency: CONCURRENCY },
    ),
  ]);
  const remainingCount =
    totalCount - sumCounts(officeRows.map(row => row.overdueCount));
  return [...officeRows, { officeId: null, overdueCount: remainingCount }]
    .filter(row => row.overdueCount > 0)
    .sort((first, second) => second.overdueCount - first.overdueCount);
}

/** The number of queries depends on the days and offices, never on the services or applications. */
export async function readAnalytics(
  context: Context,
  tenantId: string,
  request: AnalyticsRequest,
): Promise<Analytics> {
  const { scope, range } = request;
  const [days, totals, overdueByOffice] = await Promise.all([
    readDailyBalances(context, request),
    sumTotals(
      context,
      createRangeTotalsQuery(scope, range),
      SUMMED_TOTAL_GROUPS,
    ),
    countOverdueByOffice(context, tenantId, scope),
  ]);
  return { days, totals, overdueByOffice };
}
