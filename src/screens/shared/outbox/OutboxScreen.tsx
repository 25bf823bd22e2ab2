import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  EmptyState,
  List,
  Notice,
  OfflineBanner,
  Screen,
} from '../../../components';
import {
  useAction,
  useIsOnline,
  useOutbox,
  useOutboxItems,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import type { OutboxItem } from '../../../stores/outbox/outboxItem';
import { OutboxItemCard } from './OutboxItemCard';

export function OutboxScreen({ navigation }: ScreenProps<'Outbox'>) {
  const { t } = useTranslation('outbox');
  const outbox = useOutbox();
  const items = useOutboxItems();
  const isOnline = useIsOnline();
  const [discardedItemId, setDiscardedItemId] = useState<string | null>(null);
  const itemToDiscard = items.find(item => item.id === discardedItemId);
  const discard = useAction((item: OutboxItem) => outbox.discardItem(item));

  function confirmDiscard() {
    setDiscardedItemId(null);
    if (itemToDiscard) {
      void discard.run(itemToDiscard);
    }
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      banner={isOnline ? null : <OfflineBanner />}
      background="muted"
      isScrollable={false}
    >
      <List
        items={items}
        getKey={item => item.id}
        header={
          discard.errorMessage && (
            <Notice tone="error" message={discard.errorMessage} />
          )
        }
        renderItem={item => (
          <OutboxItemCard
            item={item}
            onDiscard={() => setDiscardedItemId(item.id)}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      <ConfirmDialog
        isVisible={itemToDiscard !== undefined}
        title={t('discardDialog.title')}
        message={t('discardDialog.message')}
        confirmLabel={t('discardDialog.confirm')}
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setDiscardedItemId(null)}
      />
    </Screen>
  );
}
