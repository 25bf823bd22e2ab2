import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxItem } from '../stores/outbox/outboxItem';
import { useAccountScope } from './useAppCore';
import { useAppNavigation } from './useAppNavigation';

export function useOutbox() {
  return useAccountScope().outbox;
}

/** The account's items, or only those of `groupKey`. */
export function useOutboxItems(groupKey?: string): OutboxItem[] {
  return useStore(
    useOutbox().store,
    useShallow(({ items }) =>
      items.filter(
        item => groupKey === undefined || item.groupKey === groupKey,
      ),
    ),
  );
}

/** Returns a function that gives an item's Fix or Pay now action, if its feature has one. */
export function useOutboxItemAction() {
  const { outbox, outboxHandlers } = useAccountScope();
  const navigation = useAppNavigation();

  return (item: OutboxItem) => {
    const openItem = outboxHandlers.find(
      handler => handler.contractName === item.contractName,
    )?.openItem;
    return (
      openItem &&
      (() => {
        if (item.status === 'deferred') {
          void outbox.discardItem(item);
        }
        openItem(item, navigation);
      })
    );
  };
}
