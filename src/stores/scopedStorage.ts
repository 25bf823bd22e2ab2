import type { z } from 'zod';
import type { KeyValueStorage } from '../device/types';

/** The scope of what every account on the phone shares. */
export const PUBLIC_SCOPE = 'public';

export type ScopedStorage = ReturnType<typeof createScopedStorage>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON values under one key prefix. Operations run in the order of the calls. */
export function createScopedStorage(storage: KeyValueStorage, scope: string) {
  const prefix = `arzi/${scope}/`;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isDestroyed = false;

  function runInOrder<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function getStorageKeys(keyPrefix: string) {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix + keyPrefix));
  }

  return {
    /** Resolves to undefined when the value is absent or fails `schema`. */
    async read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
      const text = await runInOrder(() => storage.getItem(prefix + key));
      return text === null ? undefined : schema.safeParse(parseJson(text)).data;
    },
    write(key: string, value: unknown): Promise<void> {
      const text = JSON.stringify(value);
      return runInOrder(async () => {
        if (!isDestroyed) {
          await storage.setItem(prefix + key, text);
        }
      });
    },
    remove: (key: string) => runInOrder(() => storage.removeItem(prefix + key)),
    async listKeys(keyPrefix = ''): Promise<string[]> {
      const keys = await runInOrder(() => getStorageKeys(keyPrefix));
      return keys.map(key => key.slice(prefix.length));
    },
    /** Removes every value, and ignores later writes. */
    destroy: () =>
      runInOrder(async () => {
        isDestroyed = true;
        const keys = await getStorageKeys('');
        await Promise.all(keys.map(key => storage.removeItem(key)));
      }),
  };
}
