import {
  createDueJobsQuery,
  createEscalationCandidatesQuery,
  createFailedJobsQuery,
  createHistoryQuery,
  createTenantMembersQuery,
  createTenantsQuery,
} from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

test.each([
  ['due jobs', createDueJobsQuery(new Date())],
  ['escalation candidates', createEscalationCandidatesQuery(new Date())],
  ['history', createHistoryQuery('application1', 'actions')],
  ['tenants', createTenantsQuery()],
  ['failed jobs', createFailedJobsQuery('mh')],
  ["a tenant's services", createTenantMembersQuery('services', 'mh')],
])('the query of %s has an index', (_title, spec) => {
  expectIndexed(spec);
});

test('a query with no matching index is reported', () => {
  const spec = {
    collection: 'jobs',
    filters: [['type', '==', 'sample']],
    orderBy: [['attempts', 'desc']],
  };
  expect(() => expectIndexed(spec)).toThrow('attempts DESCENDING');
});
