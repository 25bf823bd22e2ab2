import type { ArziError } from '@arzi/domain';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { createLiveStore, type Watch } from '../stores/liveStore';
import { AccountScopeContext, useAppCore, useIsOnline } from './useAppCore';
import { useErrorMessage } from './useErrorMessage';

export interface Resource<T> {
  /** Undefined until the cache or the server has answered. */
  data: T | undefined;
  /** There is neither data nor an error yet. */
  isLoading: boolean;
  /** Cached data is shown while the server is asked. */
  isUpdating: boolean;
  isOffline: boolean;
  /** When `data` was cached; undefined while it is current. */
  savedAt: string | undefined;
  error: ArziError | null;
  errorMessage: string | undefined;
  refresh(): void;
}

export interface CacheOptions {
  /** Caches the data for every account on the phone. */
  isPublic?: boolean;
}

interface ResourceOptions<T> extends CacheOptions {
  /** Identifies the data. Null suspends the hook. */
  cacheKey: string | null;
  schema: z.ZodType<T>;
  watch: Watch<T>;
  /** A change restarts `watch` and keeps the data. */
  watchKey?: unknown;
}

/** The base of every cached read. */
export function useResource<T>(options: ResourceOptions<T>): Resource<T> {
  const { cacheKey, watchKey, isPublic } = options;
  const { publicCache, reportStorageError } = useAppCore();
  const scope = useContext(AccountScopeContext);
  const cache = scope && !isPublic ? scope.cache : publicCache;
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [refreshCount, setRefreshCount] = useState(0);
  const refresh = useCallback(() => setRefreshCount(count => count + 1), []);

  // `cacheKey` identifies `schema` and `watch`, so callers need not memoise them.
  const latestOptions = useRef(options);
  latestOptions.current = options;

  const { store, start } = useMemo(
    () =>
      createLiveStore(
        cacheKey === null
          ? null
          : {
              cache,
              cacheKey,
              schema: latestOptions.current.schema,
              onCacheError: reportStorageError,
            },
      ),
    [cache, cacheKey, reportStorageError],
  );
  useEffect(
    () => start(latestOptions.current.watch),
    [start, watchKey, refreshCount],
  );
  const { data, savedAt, isSynced, error } = useStore(store);

  return useMemo(() => {
    const isWaiting = cacheKey !== null && !isSynced && !error;
    return {
      data,
      savedAt,
      isLoading: isWaiting && data === undefined,
      isUpdating: isWaiting && data !== undefined && isOnline,
      isOffline: !isOnline,
      error,
      errorMessage: error ? getErrorMessage(error) : undefined,
      refresh,
    };
  }, [
    cacheKey,
    data,
    savedAt,
    isSynced,
    error,
    isOnline,
    getErrorMessage,
    refresh,
  ]);
}
