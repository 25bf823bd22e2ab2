import type { ArziError, Contract, RequestOf, ResponseOf } from '@arzi/domain';
import type { AppNavigation } from '../../navigation/stack';
import type { AccountScope } from '../accountScope';
import type { OutboxEvent, OutboxItem } from './outboxItem';

export interface OutboxHandler {
  contractName: string;
  handleEvent(event: OutboxEvent, scope: AccountScope): unknown;
  openItem?(item: OutboxItem, navigation: AppNavigation): void;
}

interface Callbacks<C extends Contract> {
  /** Runs again if the app is killed before the item is removed. */
  onCompleted?(
    request: RequestOf<C>,
    response: ResponseOf<C>,
    scope: AccountScope,
  ): unknown;
  onRefused?(
    request: RequestOf<C>,
    error: ArziError,
    scope: AccountScope,
  ): unknown;
  onDiscarded?(request: RequestOf<C>, scope: AccountScope): unknown;
  /** Opens the screen that fixes a refused item or resumes a deferred one. */
  onOpen?(request: RequestOf<C>, navigation: AppNavigation): void;
}

/** Declares how a feature reacts to its outbox items, also after a restart. */
export function defineOutboxHandler<C extends Contract>(
  contract: C,
  { onCompleted, onRefused, onDiscarded, onOpen }: Callbacks<C>,
): OutboxHandler {
  return {
    contractName: contract.name,
    handleEvent(event, scope) {
      const request = event.item.request as RequestOf<C>;
      switch (event.type) {
        case 'completed': {
          const response = contract.response.parse(event.response);
          return onCompleted?.(request, response as ResponseOf<C>, scope);
        }
        case 'refused':
          return onRefused?.(request, event.error, scope);
        case 'discarded':
          return onDiscarded?.(request, scope);
      }
    },
    openItem:
      onOpen &&
      ((item, navigation) => onOpen(item.request as RequestOf<C>, navigation)),
  };
}
