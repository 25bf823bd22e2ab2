import {
  createApplicationPaymentsQuery,
  createCollectionQuery,
  createDuePaymentsQuery,
  createHandoversQuery,
  createOperatorApplicationsQuery,
  createOperatorSearchQuery,
  createStatementQuery,
  createTopUpsQuery,
  createWalkInsByMobileQuery,
} from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

test.each([
  ['due payments', createDuePaymentsQuery(new Date(0))],
  ["an application's payments", createApplicationPaymentsQuery('id')],
  ['top-ups', createTopUpsQuery('uid')],
  ['a statement', createStatementQuery('uid', '2027-01-11')],
  ["an operator's applications", createOperatorApplicationsQuery('uid')],
  ['ready applications', createOperatorApplicationsQuery('uid', 'ready')],
  ['a search by name', createOperatorSearchQuery('uid', 'Ram')],
  ['a search by number', createOperatorSearchQuery('uid', 'MH-')],
  ['a search by mobile', createOperatorSearchQuery('uid', '9000000002')],
  ['handovers', createHandoversQuery('uid')],
  ['handovers by name', createHandoversQuery('uid', 'Ram')],
  ['handovers by number', createHandoversQuery('uid', 'MH-')],
  ['walk-ins by mobile', createWalkInsByMobileQuery('+919000000002')],
  ['a collection', createCollectionQuery('mh', 'MH-BIRTH-2027-0000001')],
])('the query for %s has its index', (_name, spec) => {
  expectIndexed(spec);
});
