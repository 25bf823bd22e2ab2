import {
  createAllStaffQuery,
  createInboxQuery,
  createOfferedPushesQuery,
  createQueueOfficialsQuery,
  createServiceSubscribersQuery,
  createSubscriptionsQuery,
  createTasksDueSoonQuery,
  createUnreadQuery,
} from '@arzi/domain';
import { expectIndexed } from '../support/indexes';

test.each([
  ['the inbox', createInboxQuery('owner', 'citizen')],
  ['unread notifications', createUnreadQuery('owner', 'citizen')],
  ['offered pushes', createOfferedPushesQuery('owner')],
  ["an account's subscriptions", createSubscriptionsQuery('owner')],
  ["a service's subscribers", createServiceSubscribersQuery('mh-birth', '')],
  ['all staff', createAllStaffQuery()],
  ["a queue's officials", createQueueOfficialsQuery('queue1')],
  ['tasks due soon', createTasksDueSoonQuery(['queue1'], '2027-01-11')],
])('the query of %s has an index', (_title, spec) => {
  expectIndexed(spec);
});
