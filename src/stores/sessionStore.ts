import {
  FORMAT_VERSION,
  formatVersionSchema,
  staffClaimsSchema,
} from '@arzi/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../device/types';
import type { AuthUser } from '../services/authService';
import type { Services } from '../services/createServices';
import type { ScopedStorage } from './scopedStorage';

const STORAGE_KEY = 'session';

const accountSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
  mobile: z.string().nullable(),
  claims: staffClaimsSchema.nullable(),
});
const storedSessionSchema = z.object({
  formatVersion: formatVersionSchema,
  account: accountSchema.nullable(),
});

export type Account = z.infer<typeof accountSchema>;

interface SessionState {
  /** Undefined until it is known, and null when signed out. */
  account: Account | null | undefined;
  startSession(): Unsubscribe;
}

/**
 * Firebase Auth asks the server before it reports a restored user. The last account is
 * therefore stored here too, so that a start never waits for the network.
 */
export function createSessionStore(
  auth: Services['auth'],
  storage: ScopedStorage,
  onStorageError: (error: unknown) => void,
) {
  return createStore<SessionState>((set, get) => {
    let latestUser: AuthUser | null = null;

    async function restoreAccount() {
      const session = await storage.read(STORAGE_KEY, storedSessionSchema);
      if (session?.account && get().account === undefined) {
        set({ account: session.account });
      }
    }

    async function loadAccount(user: AuthUser): Promise<Account> {
      // An expired token cannot be refreshed offline, so the stored claims stay.
      const claims = await auth.getClaims().catch(() => {
        const { account } = get();
        return account?.uid === user.uid ? account.claims : null;
      });
      return { ...user, claims };
    }

    async function applyUser(user: AuthUser | null) {
      latestUser = user;
      const account = user && (await loadAccount(user));
      if (user === latestUser) {
        set({ account });
        await storage.write(STORAGE_KEY, {
          formatVersion: FORMAT_VERSION,
          account,
        });
      }
    }

    return {
      account: undefined,
      startSession() {
        restoreAccount().catch(onStorageError);
        return auth.watchUser(user => applyUser(user).catch(onStorageError));
      },
    };
  });
}
