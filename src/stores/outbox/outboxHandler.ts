import type { Contract, RequestOf, ResponseOf } from '@arzi/domain';
import type { AppNavigation } from '../../navigation/stack';
import type { AccountScope } from '../accountScope';
import type { OutboxItem } from './outboxItem';

export interface OutboxHandler {
  contractName: string;
  completeItem(
    item: OutboxItem,
    response: unknown,
    scope: AccountScope,
  ): unknown;
  openItem?(item: OutboxItem, navigation: AppNavigation): void;
}

interface Callbacks<C extends Contract> {
  /** Runs again if the app is killed before the item is removed. */
  onCompleted?(
    request: RequestOf<C>,
    response: ResponseOf<C>,
    scope: AccountScope,
  ): unknown;
  /** Opens the screen that fixes a refused item or resumes a deferred one. */
  onOpen?(request: RequestOf<C>, navigation: AppNavigation): void;
}

/** Declares how a feature reacts to its outbox items, also after a restart. */
export function defineOutboxHandler<C extends Contract>(
  contract: C,
  { onCompleted, onOpen }: Callbacks<C>,
): OutboxHandler {
  return {
    contractName: contract.name,
    completeItem: (item, response, scope) =>
      onCompleted?.(
        item.request as RequestOf<C>,
        contract.response.parse(response) as ResponseOf<C>,
        scope,
      ),
    openItem:
      onOpen &&
      ((item, navigation) => onOpen(item.request as RequestOf<C>, navigation)),
  };
}
