import { createStore } from 'zustand/vanilla';
import type { ScopedStorage } from '../scopedStorage';
import { outboxItemSchema, type OutboxItem } from './outboxItem';

const KEY_PREFIX = 'outbox/';

export interface OutboxState {
  /** In sending order. */
  items: OutboxItem[];
  sendingItemId: string | null;
  isRetryScheduled: boolean;
}

function sortItems(items: OutboxItem[]) {
  return [...items].sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}

/** The persisted list of outbox items, with one storage key per item. */
export function createOutboxItems(storage: ScopedStorage) {
  const store = createStore<OutboxState>(() => ({
    items: [],
    sendingItemId: null,
    isRetryScheduled: false,
  }));

  function getOtherItems(itemId: string) {
    return store.getState().items.filter(item => item.id !== itemId);
  }

  return {
    store,
    async loadItems() {
      const keys = await storage.listKeys(KEY_PREFIX);
      const items = await Promise.all(
        keys.map(key => storage.read(key, outboxItemSchema)),
      );
      store.setState({
        items: sortItems(items.filter(item => item !== undefined)),
      });
    },
    async saveItem(item: OutboxItem) {
      await storage.write(KEY_PREFIX + item.id, item);
      store.setState({ items: sortItems([...getOtherItems(item.id), item]) });
    },
    async removeItem(itemId: string) {
      await storage.remove(KEY_PREFIX + itemId);
      store.setState({ items: getOtherItems(itemId) });
    },
  };
}
