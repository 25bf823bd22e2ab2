import type { ArziError, ErrorCode, FileRef } from '@arzi/domain';
import { toArziError } from '../../services/serviceErrors';
import type { ConnectivityStore } from '../connectivityStore';
import {
  findNextSendableItem,
  type OutboxEvent,
  type OutboxItem,
} from './outboxItem';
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
  onEvent(event: OutboxEvent): Promise<void>;
  onError(error: unknown): void;
}

export type Outcome =
  | { status: 'sent'; response: unknown }
  | { status: 'refused'; error: ArziError }
  | { status: 'queued' };

/** Sends items one at a time, and backs off after a transient failure. */
export function createOutboxSender(
  { store, saveItem, removeItem }: ReturnType<typeof createOutboxItems>,
  { connectivity, uploadFile, callByName, onEvent, onError }: SenderOptions,
) {
  const resolversByItemId = new Map<string, (outcome: Outcome) => void>();
  let isEnabled = false;
  let isDraining = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function resolveOutcome(itemId: string, outcome: Outcome) {
    resolversByItemId.get(itemId)?.(outcome);
    resolversByItemId.delete(itemId);
  }

  async function attemptItem(item: OutboxItem): Promise<Outcome> {
    try {
      for (const [index, file] of item.files.entries()) {
        await uploadFile(file);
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

  /** A refusal that a screen is waiting for is shown there, so its item is not kept. */
  async function recordRefusal(item: OutboxItem, error: ArziError) {
    await onEvent({ type: 'refused', item, error }).catch(onError);
    const refusal = { code: error.code, details: error.details };
    await (resolversByItemId.has(item.id)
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
      const { response } = outcome;
      await onEvent({ type: 'completed', item, response }).catch(onError);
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
    for (const itemId of resolversByItemId.keys()) {
      resolveOutcome(itemId, { status: 'queued' });
    }
  }

  return {
    drainItems,
    /** Resolves to `queued` when sending stops before the item has an answer. */
    waitForOutcome(itemId: string) {
      return new Promise<Outcome>(resolve => {
        resolversByItemId.set(itemId, resolve);
        void drainItems();
      });
    },
    setEnabled(nextIsEnabled: boolean) {
      isEnabled = nextIsEnabled;
      clearTimeout(retryTimer);
    },
  };
}
