import { languageSchema } from '@arzi/domain';
import { signInWithCustomToken } from 'firebase/auth';
import type { AppDependencies } from '../../src/app/dependencies';
import { createPreferencesStore } from '../../src/stores/preferencesStore';
import {
  createScopedStorage,
  PUBLIC_SCOPE,
} from '../../src/stores/scopedStorage';

interface StartOptions {
  /** The uid of a test login. */
  login?: string;
  tenant?: string;
  language?: string;
}

/** Puts the device in the state that the picker and a sign-in would leave. */
export async function applyStartOptions(
  { auth, device }: AppDependencies,
  { login, tenant, language }: StartOptions,
): Promise<void> {
  const preferences = createPreferencesStore(
    createScopedStorage(device.storage, PUBLIC_SCOPE),
  );
  await preferences.getState().loadPreferences();
  await preferences.getState().savePreferences({
    ...(tenant && { tenantId: tenant }),
    ...(language && { language: languageSchema.parse(language) }),
  });
  if (login) {
    // The Auth emulator accepts plain JSON as a custom token.
    await signInWithCustomToken(auth, JSON.stringify({ uid: login }));
  }
}
