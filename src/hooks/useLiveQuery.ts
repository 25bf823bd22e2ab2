import { DEFAULT_PAGE_SIZE, type QuerySpec } from '@arzi/domain';
import { useState } from 'react';
import type { z } from 'zod';
import { useServices } from './useAppCore';
import { useResource, type CacheOptions } from './useResource';

interface QueryOptions extends CacheOptions {
  /** `Infinity` loads every document. */
  pageSize?: number;
}

export type LiveQuery<T> = ReturnType<typeof useLiveQuery<T>>;

/** A paged list whose loaded pages all stay live. A null `spec` suspends the hook. */
export function useLiveQuery<T>(
  spec: QuerySpec | null,
  schema: z.ZodType<T>,
  { pageSize = DEFAULT_PAGE_SIZE, isPublic }: QueryOptions = {},
) {
  const { database } = useServices();
  const cacheKey = spec && `${pageSize}:${JSON.stringify(spec)}`;
  const [paging, setPaging] = useState({ cacheKey, maxCount: pageSize });
  const maxCount = paging.cacheKey === cacheKey ? paging.maxCount : pageSize;

  const resource = useResource({
    cacheKey,
    isPublic,
    schema: schema.array(),
    watchKey: maxCount,
    watch: observer =>
      database.watchQuery(
        spec!,
        schema,
        Number.isFinite(maxCount) ? maxCount : undefined,
        observer,
      ),
  });
  const itemCount = resource.data?.length ?? 0;
  const hasMore = itemCount >= maxCount;

  function loadMore() {
    if (hasMore && !resource.isOffline) {
      setPaging({ cacheKey, maxCount: itemCount + pageSize });
    }
  }

  return {
    ...resource,
    hasMore,
    loadMore,
    /** Spread into `List`. */
    listProps: {
      items: resource.data,
      isLoading: resource.isLoading,
      errorMessage: resource.errorMessage,
      onRetry: resource.refresh,
      onRefresh: resource.refresh,
      onEndReached: loadMore,
      isLoadingMore: resource.isUpdating && maxCount > pageSize && !hasMore,
    },
  };
}
