import type { QuerySpec } from '../common/query';
import type { DailyTotals } from '../model/totals';

/** A tenant's totals of the days after `afterDate` and before `beforeDate`, oldest first. */
export function createTotalsBetweenQuery(
  tenantId: string,
  afterDate: string,
  beforeDate: string,
): QuerySpec {
  return {
    collection: 'dailyTotals',
    filters: [
      ['tenantId', '==', tenantId],
      ['date', '>', afterDate],
      ['date', '<', beforeDate],
    ],
    orderBy: [['date', 'asc']],
  };
}

export function createTotalsOfDayQuery(
  tenantId: string,
  date: string,
): QuerySpec {
  return {
    collection: 'dailyTotals',
    filters: [
      ['tenantId', '==', tenantId],
      ['date', '==', date],
    ],
  };
}

/** Adds up each service's offices. */
export function sumTransactionCounts(totals: DailyTotals[]) {
  const serviceIds = [...new Set(totals.map(total => total.serviceId))].sort();
  return serviceIds.map(serviceId => {
    const serviceTotals = totals.filter(total => total.serviceId === serviceId);
    const sumCounts = (name: keyof DailyTotals['counts']) =>
      serviceTotals.reduce((sum, total) => sum + (total.counts[name] ?? 0), 0);
    return {
      serviceId,
      received: sumCounts('received'),
      approved: sumCounts('approved'),
      rejected: sumCounts('rejected'),
      withdrawn: sumCounts('withdrawn'),
      feesPaise: sumCounts('feesPaise'),
    };
  });
}
