import {
  APPLICATION_GROUPS,
  createApplicationGroupQuery,
  createTotalsBetweenQuery,
  createTotalsOfDayQuery,
} from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

it.each(APPLICATION_GROUPS)('has an index for application group %s', group => {
  expectIndexed(createApplicationGroupQuery('citizen', group));
});

it('has an index for finding the next day to report', () => {
  expectIndexed(createTotalsBetweenQuery('mh', '2027-01-01', '2027-01-11'));
});

it("has an index for a day's totals", () => {
  expectIndexed(createTotalsOfDayQuery('mh', '2027-01-10'));
});
