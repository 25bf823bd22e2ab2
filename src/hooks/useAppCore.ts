import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AccountScope } from '../stores/accountScope';
import type { AppCore } from '../stores/appCore';

export const AppCoreContext = createContext<AppCore | null>(null);
export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAppCore(): AppCore {
  const core = useContext(AppCoreContext);
  if (!core) {
    throw new Error('useAppCore was called outside AppRoot');
  }
  return core;
}

export function useAccountScope(): AccountScope {
  const scope = useContext(AccountScopeContext);
  if (!scope) {
    throw new Error('useAccountScope was called while signed out');
  }
  return scope;
}

/** `getStore` comes from `defineAccountStore`. */
export function useAccountStore<Store>(
  getStore: (scope: AccountScope) => Store,
): Store {
  return getStore(useAccountScope());
}

export function useServices() {
  return useAppCore().services;
}

export function useDevice() {
  return useAppCore().dependencies.device;
}

export function useClock() {
  return useAppCore().dependencies.clock;
}

export function useIsOnline(): boolean {
  return useStore(useAppCore().connectivity, state => state.isOnline);
}

export function usePreferences() {
  return useStore(useAppCore().preferences);
}
