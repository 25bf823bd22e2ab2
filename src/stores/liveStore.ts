import type { ArziError } from '@arzi/domain';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../device/types';
import type { Observer } from '../services/databaseService';
import type { Cache, CacheEntry } from './cache';

export interface LiveState<T> {
  /** Undefined until the cache or the server has answered. */
  data: T | undefined;
  /** When `data` was cached; undefined while the server keeps it current. */
  savedAt: string | undefined;
  isSynced: boolean;
  isCacheRead: boolean;
  /** Firestore has failed to give a first answer. */
  isUnreachable: boolean;
  error: ArziError | null;
}

export interface LiveSource<T> {
  cache: Cache;
  cacheKey: string;
  schema: z.ZodType<T>;
  /** The document's id, when its copy in a cached list may stand in for it. */
  listItemId?: string;
  onCacheError(error: unknown): void;
}

export type Watch<T> = (observer: Observer<T>) => Unsubscribe;

/** Returns `ownEntry`, or the document's copy in a list when that is newer. */
function selectNewestEntry<T>(
  { cache, schema, listItemId }: LiveSource<T>,
  ownEntry: CacheEntry<T> | undefined,
) {
  const listEntry = listItemId && cache.peekListItem(listItemId, schema);
  return listEntry && listEntry.savedAt > (ownEntry?.savedAt ?? '')
    ? listEntry
    : ownEntry;
}

/** A value that shows its cached copy at once and then follows the server. */
export function createLiveStore<T>(source: LiveSource<T> | null) {
  const ownEntry = source?.cache.peek<T>(source.cacheKey);
  const initialEntry =
    source && ownEntry && selectNewestEntry(source, ownEntry);
  const store = createStore<LiveState<T>>(() => ({
    data: initialEntry?.value,
    savedAt: initialEntry?.savedAt,
    isSynced: false,
    isCacheRead: false,
    isUnreachable: false,
    error: null,
  }));

  function start(watch: Watch<T>): Unsubscribe {
    if (!source) {
      return () => {};
    }
    const { cache, cacheKey, schema, onCacheError } = source;

    const loadCachedCopy = async () => {
      if (store.getState().data !== undefined) {
        return;
      }
      const entry = selectNewestEntry(
        source,
        await cache.read(cacheKey, schema),
      );
      if (entry && store.getState().data === undefined) {
        store.setState({ data: entry.value, savedAt: entry.savedAt });
      }
    };

    store.setState({ isSynced: false, isUnreachable: false, error: null });
    const cacheLoad = loadCachedCopy()
      .catch(onCacheError)
      .then(() => store.setState({ isCacheRead: true }));
    return watch({
      onData(data, isSynced) {
        const savedAt = isSynced ? undefined : cache.peek(cacheKey)?.savedAt;
        store.setState({
          data,
          savedAt,
          isSynced,
          isUnreachable: false,
          error: null,
        });
        if (isSynced) {
          cache.write(cacheKey, data).catch(onCacheError);
        }
      },
      onUnreachable: () => store.setState({ isUnreachable: true }),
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
