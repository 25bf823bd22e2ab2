import {
  SUMMED_TOTAL_GROUPS,
  createEarlierTotalsQuery,
  createExportPartsQuery,
  createExportsQuery,
  createHistoryRangeQuery,
  createLinkedRecordsQuery,
  createOverdueQuery,
  createPendencyCellQuery,
  createRangeTotalsQuery,
  createServiceApplicationsQuery,
  createServiceReportQuery,
  createWithOfficeQuery,
} from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

const today = '2027-01-11';
const range = { startDate: '2027-01-01', endDate: today };
const departmentIds = ['mh-revenue'];
const serviceId = 'mh-income';

describe.each([
  ['departments', { departmentIds }],
  ['every filter', { departmentIds, serviceId, officeId: 'mh-haveli' }],
])('a scope of %s', (_name, scope) => {
  test.each(['office', 'payment', 'reply', 'appeal'])(
    'has an index for the pendency category %s',
    category => {
      expectIndexed(
        createPendencyCellQuery(
          { scope, category, stepId: 'decision', bandId: '8-15' },
          today,
        ),
      );
    },
  );

  test('has an index for overdue applications', () => {
    expectIndexed(createOverdueQuery(scope, today));
  });

  test('has an index for the average wait', () => {
    expectIndexed(createWithOfficeQuery(scope), ['applicantWaitMs']);
  });

  test.each(SUMMED_TOTAL_GROUPS.map(names => [names]))(
    'has an index for the sums of %s',
    names => {
      expectIndexed(
        createRangeTotalsQuery(scope, range),
        names.map(name => `counts.${name}`),
      );
    },
  );

  test.each(['received', 'disposed'])(
    'has an index for the earlier sum of %s',
    name => {
      expectIndexed(createEarlierTotalsQuery(scope, today), [`counts.${name}`]);
    },
  );
});

test.each([
  createServiceReportQuery({ serviceId, reportId: 'any' }),
  createServiceReportQuery({
    serviceId,
    reportId: 'any',
    officeId: 'mh-haveli',
    range,
  }),
  createServiceApplicationsQuery(serviceId),
  createExportsQuery(departmentIds),
  createExportPartsQuery('export1'),
  ...['actions', 'notes'].map(collection =>
    createHistoryRangeQuery(collection, serviceId, ['a', 'b']),
  ),
  ...['payments', 'documents', 'handovers', 'files'].map(collection =>
    createLinkedRecordsQuery(collection, ['a']),
  ),
])('report query %# on $collection has an index', spec => {
  expectIndexed(spec);
});
