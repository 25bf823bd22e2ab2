import type { ArziError, ErrorCode, FileRef } from '@arzi/domain';
import { toArziError } from '../../services/serviceErrors';
import type { ConnectivityStore } from '../connectivityStore';
import { findNextSendableItem, type OutboxItem } from './outboxItem';
import type { createOutboxItems } from './outboxItems';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'rate-limited',
  'unauthenticated',
];
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SenderOptions {
  connectivity: ConnectivityStore;
  uploadFile(file: FileRef): Promise<unknown>;
  callByName(contractName: string, request: unknown): Promise<unknown>;
  onCompleted(item: OutboxItem, response: unknown): Promise<void>;
  onError(error: unknown): void;
}

type Outcome =
  | { status: 'sent'; response: unknown }
  | { status: 'refused'; error: ArziError }
  | { status: 'queued' };

interface Waiter {
  resolve(outcome: Outcome): void;
  canShowRefusal(): boolean;
}

/** Sends items one at a time, and backs off after a transient failure. */
export function createOutboxSender(
  { store, saveItem, removeItem }: ReturnType<typeof createOutboxItems>,
  { connectivity, uploadFile, callByName, onCompleted, onError }: SenderOptions,
) {
  const waitersByItemId = new Map<string, Waiter>();
  let isEnabled = false;
  let isDraining = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function resolveOutcome(itemId: string, outcome: Outcome) {
    waitersByItemId.get(itemId)?.resolve(outcome);
    waitersByItemId.delete(itemId);
  }

  function isDiscarded(item: OutboxItem) {
    return !store.getState().items.some(({ id }) => id === item.id);
  }

  /** Resolves to null when `item` is discarded during an upload. */
  async function attemptItem(item: OutboxItem): Promise<Outcome | null> {
    try {
      for (const [index, file] of item.files.entries()) {
        await uploadFile(file);
        if (isDiscarded(item)) {
          return null;
        }
        await saveItem({ ...item, files: item.files.slice(index + 1) });
      }
      const response = await callByName(item.contractName, item.request);
      return { status: 'sent', response };
    } catch (cause) {
      const error = toArziError(cause);
      return TRANSIENT_ERROR_CODES.includes(error.code)
        ? { status: 'queued' }
        : { status: 'refused', error };
    }
  }

  /** A refusal that the waiting screen shows is not kept as an item. */
  async function recordRefusal(item: OutboxItem, error: ArziError) {
    const refusal = { code: error.code, details: error.details };
    const isShown = waitersByItemId.get(item.id)?.canShowRefusal();
    await (isShown || isDiscarded(item)
      ? removeItem(item.id)
      : saveItem({ ...item, status: 'refused', refusal }));
  }

  function scheduleRetry() {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount++;
    retryTimer = setTimeout(drainItems, Math.min(delayMs, MAX_RETRY_DELAY_MS));
    store.setState({ isRetryScheduled: true });
  }

  async function settleItem(item: OutboxItem, outcome: Outcome) {
    if (outcome.status === 'refused') {
      await recordRefusal(item, outcome.error);
    } else if (outcome.status === 'sent') {
      await onCompleted(item, outcome.response).catch(onError);
      await removeItem(item.id);
    }
    resolveOutcome(item.id, outcome);
  }

  function findItemToSend() {
    return isEnabled && connectivity.getState().isOnline
      ? findNextSendableItem(store.getState().items)
      : undefined;
  }

  async function drainItems() {
    if (isDraining) {
      return;
    }
    isDraining = true;
    clearTimeout(retryTimer);
    try {
      for (let item = findItemToSend(); item; item = findItemToSend()) {
        store.setState({ sendingItemId: item.id, isRetryScheduled: false });
        const outcome = await attemptItem(item);
        if (outcome === null) {
          continue;
        }
        if (outcome.status === 'queued') {
          scheduleRetry();
          break;
        }
        failureCount = 0;
        await settleItem(item, outcome);
      }
    } catch (error) {
      onError(error);
      scheduleRetry();
    }
    isDraining = false;
    store.setState({ sendingItemId: null });
    for (const itemId of waitersByItemId.keys()) {
      resolveOutcome(itemId, { status: 'queued' });
    }
  }

  return {
    drainItems,
    /**
     * Resolves to `queued` when sending stops before the item has an answer, and at once
     * behind an item that has already failed, whose next attempt may last until its timeout.
     */
    waitForOutcome(itemId: string, canShowRefusal: () => boolean) {
      return new Promise<Outcome>(resolve => {
        if (failureCount > 0 && findItemToSend()?.id !== itemId) {
          resolve({ status: 'queued' });
        } else {
          waitersByItemId.set(itemId, { resolve, canShowRefusal });
        }
        void drainItems();
      });
    },
    setEnabled(nextIsEnabled: boolean) {
      isEnabled = nextIsEnabled;
      clearTimeout(retryTimer);
    },
  };
}
