import {
  createDeliveredApplicationsQuery,
  createDraftsWithFileQuery,
  createDueUploadsQuery,
} from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

test.each([
  ['delivered applications', createDeliveredApplicationsQuery('uid')],
  ['drafts with a file', createDraftsWithFileQuery('uid', 'file')],
  ['due uploads', createDueUploadsQuery(new Date(0))],
])('the query for %s has its index', (_name, spec) => {
  expectIndexed(spec);
});
