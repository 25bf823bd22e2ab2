import { staffSchema, SYSTEM_ROLES, userSchema } from '@arzi/domain';
import { createContext, useContext, useEffect, useMemo } from 'react';
import type { Account } from '../stores/sessionStore';
import { useIsOnline, useServices } from './useAppCore';
import { useLiveDocument } from './useLiveDocument';

export type Session = NonNullable<ReturnType<typeof useSessionSource>>;

export const SessionContext = createContext<Session | null>(null);

function joinSorted(values: string[] = []) {
  return [...values].sort().join();
}

/** Called once, by the provider; screens use `useSession`. */
export function useSessionSource(account: Account | null) {
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const profile = useLiveDocument(
    account && `users/${account.uid}`,
    userSchema,
  );
  const staff = useLiveDocument(account && `staff/${account.uid}`, staffSchema);

  // Claims change only with a new token, so a changed grant requests one.
  const areClaimsStale =
    staff.data !== undefined &&
    (joinSorted(staff.data?.roles) !== joinSorted(account?.claims?.roles) ||
      joinSorted(staff.data?.departmentIds) !==
        joinSorted(account?.claims?.departmentIds));
  useEffect(() => {
    if (areClaimsStale && isOnline) {
      // On failure the hourly token refresh brings the claims.
      auth.refreshUser().catch(() => {});
    }
  }, [auth, areClaimsStale, isOnline, staff.data]);

  return useMemo(() => {
    if (!account) {
      return null;
    }
    // The rules need both the claim and the grant.
    const activeStaff =
      account.claims?.roles.length && staff.data?.grants.length
        ? staff.data
        : null;
    return {
      uid: account.uid,
      account,
      profile: profile.data ?? null,
      staff: activeStaff,
      isOperator: activeStaff?.roles.includes(SYSTEM_ROLES.operator) ?? false,
      isAdministrator: Boolean(activeStaff?.adminDepartmentIds.length),
      profileResource: profile,
      staffResource: staff,
    };
  }, [account, profile, staff]);
}

/** Null before sign-in. */
export function useOptionalSession(): Session | null {
  return useContext(SessionContext);
}

export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) {
    throw new Error('useSession was called while signed out');
  }
  return session;
}
