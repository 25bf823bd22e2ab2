import {
  DEFAULT_TIME_ZONE,
  applicationSchema,
  createTaskQueueQuery,
  decideApplicationContract,
  decideInBulkContract,
  getCalendarDate,
  type QueueContext,
  type TaskFilters,
} from '@arzi/domain';
import { useMemo } from 'react';
import type { OutboxItem } from '../stores/outbox/outboxItem';
import { useClock } from './useAppCore';
import { useCatalogue } from './useCatalogue';
import { useCount } from './useFetch';
import { useLiveQuery } from './useLiveQuery';
import { useOutboxItems } from './useOutbox';
import { useSession } from './useSession';

export type TaskQueue = ReturnType<typeof useTaskQueue>;

/** Null for an account that holds no official's role. */
export function useQueueContext(): QueueContext | null {
  const { staff } = useSession();
  const { tenant } = useCatalogue();
  const now = useClock().now();
  return staff?.queueKeys.length
    ? {
        queueKeys: staff.queueKeys,
        tenantCode: tenant?.code ?? '',
        today: getCalendarDate(now, tenant?.timeZone ?? DEFAULT_TIME_ZONE),
      }
    : null;
}

/** The live tasks that match `filters`. Undefined `filters` suspend the hook. */
export function useTaskQueue(filters: TaskFilters | undefined) {
  const context = useQueueContext();
  const spec = context && filters && createTaskQueueQuery(context, filters);
  const query = useLiveQuery(spec ?? null, applicationSchema);
  const taskIds = query.data?.map(task => task.id) ?? [];
  // A list that is fully loaded is its own count.
  const count = useCount(query.hasMore ? (spec ?? null) : null, taskIds.join());
  return {
    ...query,
    taskIds,
    taskCount: query.hasMore ? count.data : query.data?.length,
    refresh() {
      query.refresh();
      count.refresh();
    },
  };
}

function listDecidedTaskIds({ contractName, request, groupKey }: OutboxItem) {
  if (contractName === decideInBulkContract.name) {
    const { items } = decideInBulkContract.request.parse(request);
    return items.map(item => item.applicationId);
  }
  return contractName === decideApplicationContract.name ? [groupKey] : [];
}

/** The tasks whose decision waits in the outbox. */
export function useQueuedTaskIds(): ReadonlySet<string> {
  const items = useOutboxItems();
  return useMemo(
    () =>
      new Set(
        items
          .filter(item => item.status === 'pending')
          .flatMap(listDecidedTaskIds),
      ),
    [items],
  );
}
