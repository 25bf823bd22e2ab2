import { serviceVersionSchema } from '@arzi/domain';
import { z } from 'zod';
import { createStore } from 'zustand';
import { defineAccountStore } from './accountScope';

/** `reuseKey` by field key. */
const reuseKeysSchema = z.record(z.string(), z.string());
type ReuseKeys = z.infer<typeof reuseKeysSchema>;

/** The reuse keys of service versions, by version path. A version is fetched once. */
export const getReuseKeyStore = defineAccountStore(({ storage, services }) => {
  /** Null when the version could not be fetched. */
  const store = createStore<Record<string, ReuseKeys | null>>(() => ({}));

  async function readReuseKeys(versionPath: string): Promise<ReuseKeys> {
    const storageKey = `reuse-keys/${versionPath}`;
    const storedKeys = await storage.read(storageKey, reuseKeysSchema);
    if (storedKeys) {
      return storedKeys;
    }
    const version = await services.database.getDocument(
      versionPath,
      serviceVersionSchema,
    );
    const reuseKeys = Object.fromEntries(
      (version?.fields ?? []).flatMap(({ key, reuseKey }) =>
        reuseKey ? [[key, reuseKey]] : [],
      ),
    );
    await storage.write(storageKey, reuseKeys);
    return reuseKeys;
  }

  return {
    store,
    async loadReuseKeys(versionPath: string) {
      if (!store.getState()[versionPath]) {
        const reuseKeys = await readReuseKeys(versionPath).catch(() => null);
        store.setState({ [versionPath]: reuseKeys });
      }
    },
  };
});
