import { createStore } from 'zustand/vanilla';

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

/** Assumes a connection until the device reports otherwise. */
export function createConnectivityStore() {
  return createStore(() => ({ isOnline: true }));
}
