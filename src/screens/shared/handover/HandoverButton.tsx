import { MAX_NAME_LENGTH, type Application } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  TextField,
  useToast,
} from '../../../components';
import { useHandover } from '../../../hooks/useHandover';
import { ActionError } from '../signIn/ActionError';

interface Props {
  application: Application;
  variant: 'secondary' | 'link';
  onHandedOver?(): void;
}

export function HandoverButton({ application, variant, onHandedOver }: Props) {
  const { t } = useTranslation('operator');
  const showToast = useToast();
  const handover = useHandover();
  const [isOpen, setIsOpen] = useState(false);
  const [recipientName, setRecipientName] = useState(application.applicantName);
  const isNameEmpty = recipientName.trim() === '';

  async function confirmHandover() {
    const request = { applicationId: application.id, recipientName };
    if (!isNameEmpty && (await handover.run(request))) {
      setIsOpen(false);
      showToast(t('handover.done'));
      onHandedOver?.();
    }
  }

  return (
    <>
      <Button
        variant={variant}
        icon="checkmark-done-outline"
        label={t('handover.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isVisible={isOpen}
        isBusy={handover.isBusy}
        title={t('handover.title')}
        message={
          application.operatorUid === null ? undefined : t('handover.message')
        }
        confirmLabel={t('handover.confirm')}
        onConfirm={confirmHandover}
        onCancel={() => setIsOpen(false)}
      >
        <TextField
          label={t('handover.recipient')}
          error={isNameEmpty ? t('handover.recipientRequired') : undefined}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          value={recipientName}
          onChangeText={setRecipientName}
        />
        <ActionError error={handover.error} />
      </ConfirmDialog>
    </>
  );
}
