import { createOwnedFilesQuery } from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

it("indexes the query for an account's files", () => {
  expectIndexed(createOwnedFilesQuery('citizen'));
});
