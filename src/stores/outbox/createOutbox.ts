import {
  FORMAT_VERSION,
  type Clock,
  type Contract,
  type FileRef,
  type RequestOf,
  type ResponseOf,
} from '@arzi/domain';
import type { Unsubscribe } from '../../device/types';
import type { ScopedStorage } from '../scopedStorage';
import type { OutboxItem } from './outboxItem';
import { createOutboxItems } from './outboxItems';
import { createOutboxSender, type SenderOptions } from './outboxSender';

interface OutboxOptions extends SenderOptions {
  storage: ScopedStorage;
  clock: Clock;
  createId(): string;
}

export interface ItemOptions {
  /** What the outbox screen calls the item, in the user's language. */
  label: string;
  /** The id of the application or draft. */
  groupKey: string;
  files?: FileRef[];
}

export type SendResult<Response> =
  { status: 'sent'; response: Response } | { status: 'queued' };

export type Outbox = ReturnType<typeof createOutbox>;

/** A persisted queue of calls. A request may be sent twice, so it must be idempotent. */
export function createOutbox(options: OutboxOptions) {
  const { storage, clock, createId, connectivity, onError } = options;
  const outboxItems = createOutboxItems(storage);
  const { store, saveItem, removeItem } = outboxItems;
  const sender = createOutboxSender(outboxItems, options);
  let lastSequenceNumber = 0;

  const itemsLoaded = outboxItems.loadItems().then(() => {
    lastSequenceNumber = store.getState().items.at(-1)?.sequenceNumber ?? 0;
  }, onError);

  /** The new item replaces the group's refused or deferred item of the same contract. */
  async function addItem(
    contractName: string,
    request: unknown,
    { label, groupKey, files = [] }: ItemOptions,
    status: OutboxItem['status'],
  ) {
    await itemsLoaded;
    const replacedItem = store
      .getState()
      .items.find(
        item =>
          item.status !== 'pending' &&
          item.groupKey === groupKey &&
          item.contractName === contractName,
      );
    const id = replacedItem?.id ?? createId();
    await saveItem({
      formatVersion: FORMAT_VERSION,
      id,
      sequenceNumber: replacedItem?.sequenceNumber ?? ++lastSequenceNumber,
      createdAt: clock.now().toISOString(),
      contractName,
      request,
      label,
      groupKey,
      files,
      status,
    });
    return id;
  }

  return {
    store,
    /**
     * Rejects with the `ArziError` when the server refuses while the caller waits.
     * The refused item is kept unless `canShowRefusal` returns true.
     */
    async send<C extends Contract>(
      contract: C,
      request: RequestOf<C>,
      itemOptions: ItemOptions,
      canShowRefusal: () => boolean,
    ): Promise<SendResult<ResponseOf<C>>> {
      const id = await addItem(contract.name, request, itemOptions, 'pending');
      const outcome = await sender.waitForOutcome(id, canShowRefusal);
      if (outcome.status === 'refused') {
        throw outcome.error;
      }
      if (outcome.status === 'queued') {
        return outcome;
      }
      const response = contract.response.parse(outcome.response);
      return { status: 'sent', response: response as ResponseOf<C> };
    },
    /** Adds an item that is never sent: once online, the user is asked to resume it. */
    async defer<C extends Contract>(
      contract: C,
      request: RequestOf<C>,
      itemOptions: ItemOptions,
    ) {
      await addItem(contract.name, request, itemOptions, 'deferred');
    },
    async retryItem(item: OutboxItem) {
      await saveItem({ ...item, status: 'pending', refusal: undefined });
      await sender.drainItems();
    },
    async discardItem(item: OutboxItem) {
      await removeItem(item.id);
      void sender.drainItems();
    },
    startSending(): Unsubscribe {
      sender.setEnabled(true);
      void itemsLoaded.then(sender.drainItems);
      const unsubscribe = connectivity.subscribe(sender.drainItems);
      return () => {
        unsubscribe();
        sender.setEnabled(false);
      };
    },
  };
}
