import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../../components';
import { useOutboxItems } from '../../../../hooks';
import type { ScreenProps } from '../../../../navigation/stack';
import { StatusBanner } from '../../../shared/status/StatusBanner';
import { useSubmitResult } from './useSubmitResult';

/** Waits for a queued submit. It has no application number until the server gives one. */
export function SubmitQueuedScreen({
  route,
  navigation,
}: ScreenProps<'SubmitQueued'>) {
  const { draftId } = route.params;
  const { t } = useTranslation('apply');
  const isFocused = useIsFocused();
  const [outboxItem] = useOutboxItems(draftId);
  const result = useSubmitResult(draftId);
  const isPending = outboxItem?.status === 'pending';

  useEffect(() => {
    if (isFocused && !result && !isPending) {
      navigation.replace('Review', { draftId });
    }
  }, [isFocused, result, isPending, navigation, draftId]);

  return (
    <Screen
      title={outboxItem?.label}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <Button
          label={t('queued.action')}
          onPress={() => navigation.popTo('Home', { screen: 'Applications' })}
        />
      }
    >
      <EmptyState
        icon="time-outline"
        title={t('draft.state.pending')}
        message={t('queued.message')}
      />
    </Screen>
  );
}
