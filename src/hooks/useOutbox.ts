import type { Contract, RequestOf } from '@arzi/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ItemOptions } from '../stores/outbox/createOutbox';
import type { OutboxItem } from '../stores/outbox/outboxItem';
import { useAccountScope } from './useAppCore';
import { useAppNavigation } from './useAppNavigation';

export function useOutbox() {
  const { outbox } = useAccountScope();
  const navigation = useAppNavigation();
  return {
    ...outbox,
    /** A refusal that arrives after the user has left the screen stays in the outbox. */
    send: <C extends Contract>(
      contract: C,
      request: RequestOf<C>,
      itemOptions: ItemOptions,
    ) => outbox.send(contract, request, itemOptions, navigation.isFocused),
  };
}

/** The account's items, or only those of `groupKey`. */
export function useOutboxItems(groupKey?: string): OutboxItem[] {
  return useStore(
    useAccountScope().outbox.store,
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
