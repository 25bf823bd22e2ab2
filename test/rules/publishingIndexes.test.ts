import { createVersionDraftsQuery } from '@arzi/domain/src/authoring';
import { expectIndexed } from '../support/indexes';

it("has an index for counting a version's drafts", () => {
  expectIndexed(createVersionDraftsQuery('mh-birth', 1));
});
