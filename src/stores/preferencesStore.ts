import {
  FORMAT_VERSION,
  formatVersionSchema,
  languageSchema,
  type Language,
} from '@arzi/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ScopedStorage } from './scopedStorage';

const STORAGE_KEY = 'preferences';

const storedPreferencesSchema = z.object({
  formatVersion: formatVersionSchema,
  tenantId: z.string().nullable(),
  language: languageSchema,
});

interface Preferences {
  tenantId: string | null;
  language: Language;
}

interface PreferencesState extends Preferences {
  isLoaded: boolean;
  loadPreferences(): Promise<void>;
  savePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore(storage: ScopedStorage) {
  return createStore<PreferencesState>((set, get) => ({
    tenantId: null,
    language: 'en',
    isLoaded: false,
    async loadPreferences() {
      try {
        set({ ...(await storage.read(STORAGE_KEY, storedPreferencesSchema)) });
      } finally {
        set({ isLoaded: true });
      }
    },
    savePreferences(changes) {
      set(changes);
      const { tenantId, language } = get();
      return storage.write(STORAGE_KEY, {
        formatVersion: FORMAT_VERSION,
        tenantId,
        language,
      });
    },
  }));
}
