import type { Clock } from '@arzi/domain';
import { z } from 'zod';
import type { ScopedStorage } from './scopedStorage';

const CACHE_FORMAT_VERSION = 1;
const INDEX_KEY = 'cacheIndex';

const DEFAULT_LIMITS = {
  maxEntryCount: 200,
  // Android cannot read a row above 2 MB.
  maxEntryBytes: 1_500_000,
  maxTotalBytes: 4_000_000,
};

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface CacheEntry<T> {
  value: T;
  savedAt: string;
}

export type Cache = ReturnType<typeof createCache>;

function getStorageKey(key: string) {
  return `cache/${key}`;
}

/** Copies of server data. The least recently written entries are evicted first. */
export function createCache(
  storage: ScopedStorage,
  clock: Clock,
  limits = DEFAULT_LIMITS,
) {
  const entriesInMemory = new Map<string, CacheEntry<unknown>>();
  let indexPromise: Promise<Map<string, number>> | undefined;

  /** Byte counts by key, in write order. */
  function loadIndex() {
    indexPromise ??= storage
      .read(INDEX_KEY, indexSchema)
      .then(rows => new Map(rows));
    return indexPromise;
  }

  function evictEntries(index: Map<string, number>): string[] {
    const evictedKeys: string[] = [];
    let totalBytes = [...index.values()].reduce((sum, size) => sum + size, 0);
    for (const [key, byteCount] of index) {
      if (
        index.size <= limits.maxEntryCount &&
        totalBytes <= limits.maxTotalBytes
      ) {
        break;
      }
      index.delete(key);
      entriesInMemory.delete(key);
      totalBytes -= byteCount;
      evictedKeys.push(key);
    }
    return evictedKeys;
  }

  /** The entry, if this process has already read or written it. */
  function peek<T>(key: string): CacheEntry<T> | undefined {
    return entriesInMemory.get(key) as CacheEntry<T> | undefined;
  }

  /** The newest copy of a document in the lists that `peek` can return. */
  function peekListItem<T>(id: string, itemSchema: z.ZodType<T>) {
    let newestEntry: CacheEntry<T> | undefined;
    for (const { value: list, savedAt } of entriesInMemory.values()) {
      const item = Array.isArray(list) && list.find(other => other?.id === id);
      const value = item ? itemSchema.safeParse(item).data : undefined;
      if (value !== undefined && savedAt > (newestEntry?.savedAt ?? '')) {
        newestEntry = { value, savedAt };
      }
    }
    return newestEntry;
  }

  async function read<T>(key: string, valueSchema: z.ZodType<T>) {
    const entrySchema = z.object({
      formatVersion: z.literal(CACHE_FORMAT_VERSION),
      savedAt: z.string(),
      value: valueSchema,
    });
    const storedEntry = await storage.read(getStorageKey(key), entrySchema);
    if (storedEntry && !entriesInMemory.has(key)) {
      entriesInMemory.set(key, storedEntry);
    }
    return peek<T>(key);
  }

  /** A value above `maxEntryBytes` is not stored, and the previous copy stays. */
  async function write(key: string, value: unknown) {
    const entry = { savedAt: clock.now().toISOString(), value };
    const byteCount = new TextEncoder().encode(JSON.stringify(entry)).length;
    if (byteCount > limits.maxEntryBytes) {
      return;
    }
    entriesInMemory.set(key, entry);
    const index = await loadIndex();
    index.delete(key);
    index.set(key, byteCount);
    await Promise.all([
      ...evictEntries(index).map(evictedKey =>
        storage.remove(getStorageKey(evictedKey)),
      ),
      storage.write(INDEX_KEY, [...index]),
      storage.write(getStorageKey(key), {
        formatVersion: CACHE_FORMAT_VERSION,
        ...entry,
      }),
    ]);
  }

  async function remove(key: string) {
    entriesInMemory.delete(key);
    await storage.remove(getStorageKey(key));
  }

  /** Removes every entry whose key or value contains `id`. */
  async function removeReferences(id: string) {
    const keys = [...(await loadIndex()).keys()];
    await Promise.all(
      keys.map(async key => {
        const entry = await storage.read(getStorageKey(key), z.unknown());
        if (JSON.stringify([key, entry]).includes(id)) {
          await remove(key);
        }
      }),
    );
  }

  return { peek, peekListItem, read, write, remove, removeReferences };
}
