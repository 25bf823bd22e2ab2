import { ArziError } from '@arzi/domain';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../device/types';
import type { Observer } from '../services/databaseService';
import type { Cache } from './cache';

export interface LiveState<T> {
  /** Undefined until the cache or the server has answered. */
  data: T | undefined;
  /** When `data` was cached; undefined while the server keeps it current. */
  savedAt: string | undefined;
  isSynced: boolean;
  error: ArziError | null;
}

export interface LiveSource<T> {
  cache: Cache;
  cacheKey: string;
  schema: z.ZodType<T>;
  onCacheError(error: unknown): void;
}

export type Watch<T> = (observer: Observer<T>) => Unsubscribe;

/** A value that shows its cached copy at once and then follows the server. */
export function createLiveStore<T>(source: LiveSource<T> | null) {
  const initialEntry = source?.cache.peek<T>(source.cacheKey);
  const store = createStore<LiveState<T>>(() => ({
    data: initialEntry?.value,
    savedAt: initialEntry?.savedAt,
    isSynced: false,
    error: null,
  }));

  function start(watch: Watch<T>): Unsubscribe {
    if (!source) {
      return () => {};
    }
    const { cache, cacheKey, schema, onCacheError } = source;

    async function loadCachedCopy() {
      if (store.getState().data !== undefined) {
        return;
      }
      const entry = await cache.read(cacheKey, schema);
      if (entry && store.getState().data === undefined) {
        store.setState({ data: entry.value, savedAt: entry.savedAt });
      }
    }

    store.setState({ isSynced: false, error: null });
    const cacheLoad = loadCachedCopy().catch(onCacheError);
    return watch({
      onData(data, isSynced) {
        const savedAt = isSynced ? undefined : cache.peek(cacheKey)?.savedAt;
        store.setState({ data, savedAt, isSynced, error: null });
        if (isSynced) {
          cache.write(cacheKey, data).catch(onCacheError);
        }
      },
      async onUnreachable() {
        await cacheLoad;
        if (store.getState().data === undefined) {
          const message = `${cacheKey} is not cached and Firestore is unreachable`;
          store.setState({ error: new ArziError('offline', message) });
        }
      },
      async onError(error) {
        await cacheLoad;
        store.setState({ isSynced: false, error });
        // Access that has ended, as an operator's does at handover, must not live on in the cache.
        if (error.code === 'permission-denied') {
          store.setState({ data: undefined, savedAt: undefined });
          cache.remove(cacheKey).catch(onCacheError);
        }
      },
    });
  }

  return { store, start };
}
