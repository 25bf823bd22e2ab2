import type { AppDependencies } from '../app/dependencies';
import type { Unsubscribe } from '../device/types';
import { createServices } from '../services/createServices';
import { createCache } from './cache';
import { createConnectivityStore } from './connectivityStore';
import { createPreferencesStore } from './preferencesStore';
import { createScopedStorage, PUBLIC_SCOPE } from './scopedStorage';
import { createSessionStore } from './sessionStore';

export type AppCore = ReturnType<typeof createAppCore>;

/** The services and stores that outlive a sign-out. */
export function createAppCore(dependencies: AppDependencies) {
  const { device, clock, crashReporter } = dependencies;
  const services = createServices(dependencies);
  const publicStorage = createScopedStorage(device.storage, PUBLIC_SCOPE);
  const connectivity = createConnectivityStore();
  const preferences = createPreferencesStore(publicStorage);
  const session = createSessionStore(
    services.auth,
    publicStorage,
    reportStorageError,
  );

  function reportStorageError(error: unknown) {
    crashReporter.record(error, { source: 'storage' });
  }

  function applyConnectivity(isOnline: boolean) {
    if (isOnline !== connectivity.getState().isOnline) {
      void services.database.setNetworkEnabled(isOnline);
      connectivity.setState({ isOnline });
    }
  }

  /** The next person on a shared phone must not find the previous account's alerts. */
  function clearNotifications() {
    device.notifications
      .cancelAllNotifications()
      .catch(error => crashReporter.record(error, { source: 'push' }));
  }

  function startCore(): Unsubscribe {
    preferences.getState().loadPreferences().catch(reportStorageError);
    const subscriptions = [
      device.connectivity.subscribe(applyConnectivity),
      session.subscribe(({ account }, { account: previousAccount }) => {
        if (previousAccount && previousAccount.uid !== account?.uid) {
          clearNotifications();
        }
      }),
      session.getState().startSession(),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    dependencies,
    services,
    connectivity,
    preferences,
    session,
    publicCache: createCache(publicStorage, clock),
    reportStorageError,
    startCore,
  };
}
