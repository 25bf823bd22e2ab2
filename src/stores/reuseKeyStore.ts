import { serviceVersionSchema } from '@arzi/domain';
import { createStore } from 'zustand';
import { defineAccountStore } from './accountScope';

/** `reuseKey` by field key. */
type ReuseKeys = Record<string, string>;

/** The reuse keys of service versions, by version path. */
export const getReuseKeyStore = defineAccountStore(
  ({ publicCache, services }) => {
    /** Null when the version could not be fetched. */
    const store = createStore<Record<string, ReuseKeys | null>>(() => ({}));

    /** Shares the cache entry of `useServiceVersion`, so the tracker finds it offline. */
    async function loadVersion(versionPath: string) {
      const entry = await publicCache.read(versionPath, serviceVersionSchema);
      if (entry) {
        return entry.value;
      }
      const version = await services.database.getDocument(
        versionPath,
        serviceVersionSchema,
      );
      await publicCache.write(versionPath, version);
      return version;
    }

    async function readReuseKeys(versionPath: string): Promise<ReuseKeys> {
      const version = await loadVersion(versionPath);
      return Object.fromEntries(
        (version?.fields ?? []).flatMap(({ key, reuseKey }) =>
          reuseKey ? [[key, reuseKey]] : [],
        ),
      );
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
  },
);
