import type { Unsubscribe } from '../device/types';
import type { AppCore } from './appCore';
import { createCache, type Cache } from './cache';
import { createOutbox, type Outbox } from './outbox/createOutbox';
import type { OutboxHandler } from './outbox/outboxHandler';
import { createScopedStorage, type ScopedStorage } from './scopedStorage';

/** Everything that belongs to one signed-in account. It ends at sign-out. */
export interface AccountScope extends Pick<
  AppCore,
  'dependencies' | 'services' | 'connectivity' | 'publicCache'
> {
  uid: string;
  storage: ScopedStorage;
  cache: Cache;
  outbox: Outbox;
  outboxHandlers: OutboxHandler[];
  /** Runs `listener` at sign-out, to cancel subscriptions and timers. */
  onDispose(listener: () => void): void;
  startScope(): Unsubscribe;
}

export function createAccountScope(
  { dependencies, services, connectivity, publicCache }: AppCore,
  uid: string,
  outboxHandlers: OutboxHandler[],
): AccountScope {
  const { device, clock, crashReporter } = dependencies;
  const storage = createScopedStorage(device.storage, `account/${uid}`);
  const disposeListeners: (() => void)[] = [];

  const outbox = createOutbox({
    storage,
    connectivity,
    clock,
    createId: device.createId,
    async uploadFile(file) {
      await services.auth.assertSignedInAs(uid);
      await services.files.uploadFile(file);
    },
    async callByName(contractName, request) {
      await services.auth.assertSignedInAs(uid);
      return services.callables.callByName(contractName, request);
    },
    async onCompleted(item, response) {
      await outboxHandlers
        .find(handler => handler.contractName === item.contractName)
        ?.completeItem(item, response, scope);
    },
    onError: error => crashReporter.record(error, { source: 'outbox' }),
  });

  const scope: AccountScope = {
    uid,
    dependencies,
    services,
    connectivity,
    publicCache,
    storage,
    cache: createCache(storage, clock),
    outbox,
    outboxHandlers,
    onDispose: listener => disposeListeners.push(listener),
    startScope() {
      disposeListeners.push(outbox.startSending());
      return () => disposeListeners.splice(0).forEach(listener => listener());
    },
  };
  return scope;
}

/** Returns a getter that creates one store per account scope on first use. */
export function defineAccountStore<Store>(
  createAccountStore: (scope: AccountScope) => Store,
): (scope: AccountScope) => Store {
  const storesByScope = new WeakMap<AccountScope, Store>();
  return scope => {
    const store = storesByScope.get(scope) ?? createAccountStore(scope);
    storesByScope.set(scope, store);
    return store;
  };
}
