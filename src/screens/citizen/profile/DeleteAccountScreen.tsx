import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmDialog,
  IconRow,
  Notice,
  Screen,
  useToast,
} from '../../../components';
import { useDeleteAccount } from '../../../hooks/useDeleteAccount';
import type { ScreenProps } from '../../../navigation/stack';
import { ActionError } from '../../shared/signIn/ActionError';
import { StatusBanner } from '../../shared/status/StatusBanner';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const deleteAccount = useDeleteAccount(() => showToast(t('delete.done')));
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    void deleteAccount.run();
  }

  return (
    <Screen
      title={t('delete.title')}
      onBack={navigation.goBack}
      background="muted"
      banner={<StatusBanner />}
      footer={
        <>
          <ActionError error={deleteAccount.error} />
          <Button
            variant="danger"
            label={t('delete.action')}
            isBusy={deleteAccount.isBusy}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Notice tone="attention" message={t('delete.warning')} />
      <Card title={t('delete.removedTitle')}>
        <IconRow icon="person-outline" text={t('delete.removedProfile')} />
        <IconRow icon="create-outline" text={t('delete.removedDrafts')} />
        <IconRow
          icon="phone-portrait-outline"
          text={t('delete.removedLocal')}
        />
      </Card>
      <Card title={t('delete.keptTitle')}>
        <IconRow
          icon="document-text-outline"
          text={t('delete.keptApplications')}
        />
        <IconRow icon="ribbon-outline" text={t('delete.keptDocuments')} />
      </Card>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('delete.confirmTitle')}
        message={t('delete.confirmMessage')}
        confirmLabel={t('delete.confirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
