import { ArziError } from '@arzi/domain';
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
import {
  createLiveStore,
  type LiveSource,
  type Watch,
} from '../stores/liveStore';
import { AccountScopeContext, useAppCore, useIsOnline } from './useAppCore';
import { useErrorMessage } from './useErrorMessage';

const OFFLINE_ERROR = new ArziError(
  'offline',
  'The data is not cached and the server is unreachable',
);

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

interface ResourceOptions<T>
  extends CacheOptions, Pick<LiveSource<T>, 'listItemId'> {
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
  const { publicCache, reportStorageError, session } = useAppCore();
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
              listItemId: latestOptions.current.listItemId,
              onCacheError: reportStorageError,
            },
      ),
    [cache, cacheKey, reportStorageError],
  );
  // A read that was denied to a token without a new role succeeds with the next token.
  const claimsKey = useStore(session, ({ account }) =>
    isPublic ? undefined : JSON.stringify(account?.claims),
  );
  useEffect(
    () => start(latestOptions.current.watch),
    [start, watchKey, refreshCount, claimsKey],
  );
  const state = useStore(store);
  const { data, savedAt, isSynced, isCacheRead } = state;
  const isReachable = isOnline && !state.isUnreachable;
  const isUnavailable = isCacheRead && data === undefined && !isReachable;
  const error = state.error ?? (isUnavailable ? OFFLINE_ERROR : null);

  return useMemo(() => {
    const isWaiting = cacheKey !== null && !isSynced && !error;
    return {
      data,
      savedAt,
      isLoading: isWaiting && data === undefined,
      isUpdating: isWaiting && data !== undefined && isReachable,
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
    isReachable,
    getErrorMessage,
    refresh,
  ]);
}
