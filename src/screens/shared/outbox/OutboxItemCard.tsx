import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Badge,
  Button,
  ButtonRow,
  ListCard,
  Notice,
  Row,
} from '../../../components';
import {
  useAction,
  useIsOnline,
  useOutbox,
  useOutboxItemAction,
} from '../../../hooks';
import { useFormat } from '../../../i18n';
import { isBlocked, type OutboxItem } from '../../../stores/outbox/outboxItem';

const APPEARANCES = {
  pending: { tone: 'info', tint: 'blue', icon: 'time' },
  sending: { tone: 'info', tint: 'blue', icon: 'sync' },
  blocked: { tone: 'neutral', tint: 'blue', icon: 'pause-circle' },
  deferred: { tone: 'attention', tint: 'amber', icon: 'wallet' },
  refused: { tone: 'error', tint: 'red', icon: 'alert-circle' },
} as const;

interface Props {
  item: OutboxItem;
  onDiscard(): void;
}

export function OutboxItemCard({ item, onDiscard }: Props) {
  const { t } = useTranslation(['outbox', 'errors', 'common']);
  const format = useFormat();
  const isOnline = useIsOnline();
  const outbox = useOutbox();
  const { items, sendingItemId } = useStore(outbox.store);
  const openItem = useOutboxItemAction()(item);
  const retry = useAction(() => outbox.retryItem(item));

  function getState() {
    if (item.id === sendingItemId) {
      return 'sending';
    }
    return item.status === 'pending' && isBlocked(item, items)
      ? 'blocked'
      : item.status;
  }

  const state = getState();
  const { tone, tint, icon } = APPEARANCES[state];
  // A fault on the server is not the user's to fix.
  const isFixable =
    state === 'deferred' ||
    (state === 'refused' && item.refusal?.code !== 'internal');

  return (
    <ListCard
      title={item.label}
      caption={format.dateTime(item.createdAt)}
      icon="paper-plane-outline"
      tint={tint}
    >
      <Row>
        <Badge label={t(`state.${state}`)} tone={tone} icon={icon} />
      </Row>
      {item.refusal && (
        <Notice tone="error" message={t(`errors:${item.refusal.code}`)} />
      )}
      {state !== 'sending' && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('discard')}
            onPress={onDiscard}
          />
          {isFixable && openItem ? (
            <Button
              label={t(state === 'deferred' ? 'payNow' : 'fix')}
              isDisabled={state === 'deferred' && !isOnline}
              onPress={openItem}
            />
          ) : (
            isOnline &&
            (state === 'pending' || state === 'refused') && (
              <Button
                label={t('common:retry')}
                isBusy={retry.isBusy}
                onPress={retry.run}
              />
            )
          )}
        </ButtonRow>
      )}
    </ListCard>
  );
}
