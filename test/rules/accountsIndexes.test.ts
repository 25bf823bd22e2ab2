import { createOwnedFilesQuery, createStaffByContactQuery } from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

test.each([
  ["an account's files", createOwnedFilesQuery('citizen')],
  ['staff by contact', createStaffByContactQuery('mh', 'a@example.test')],
])('the query for %s has its index', (_name, spec) => {
  expectIndexed(spec);
});
