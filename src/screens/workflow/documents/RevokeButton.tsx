import {
  MAX_COMMENT_LENGTH,
  revokeDocumentContract,
  type ScanResult,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Notice, TextField } from '../../../components';
import { useCall } from '../../../hooks';

interface Props {
  documentId: string;
  onRevoked?(result: ScanResult): void;
}

export function RevokeButton({ documentId, onRevoked }: Props) {
  const { t } = useTranslation('verify');
  const revoke = useCall(revokeDocumentContract);
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  const [hasConfirmed, setHasConfirmed] = useState(false);
  const isReasonEmpty = reason.trim() === '';

  async function confirmRevocation() {
    setHasConfirmed(true);
    const result = !isReasonEmpty && (await revoke.run({ documentId, reason }));
    if (result) {
      setIsOpen(false);
      onRevoked?.(result);
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="ban-outline"
        label={t('revoke.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isVisible={isOpen}
        isDestructive
        isBusy={revoke.isBusy}
        title={t('revoke.title')}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        cancelLabel={t('revoke.cancel')}
        onConfirm={confirmRevocation}
        onCancel={() => setIsOpen(false)}
      >
        <TextField
          multiline
          label={t('revoke.reason')}
          hint={t('revoke.hint')}
          error={
            hasConfirmed && isReasonEmpty ? t('revoke.required') : undefined
          }
          maxLength={MAX_COMMENT_LENGTH}
          value={reason}
          onChangeText={setReason}
        />
        {revoke.errorMessage && (
          <Notice tone="error" message={revoke.errorMessage} />
        )}
      </ConfirmDialog>
    </>
  );
}
