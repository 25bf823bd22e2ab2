import { withdrawApplicationContract, type Application } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, MenuRow, Notice, useToast } from '../../../components';
import { useCall } from '../../../hooks';

export function WithdrawRow({ application }: { application: Application }) {
  const { t } = useTranslation('tracking');
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdraw = useCall(withdrawApplicationContract);

  async function confirmWithdrawal() {
    const response = await withdraw.run({
      // An application is withdrawn once, so its id identifies the request.
      idempotencyKey: `withdraw-${application.id}`,
      applicationId: application.id,
      expectedRevision: application.revision,
    });
    if (response) {
      setIsConfirming(false);
      showToast(t('withdraw.done'));
    }
  }

  function closeDialog() {
    setIsConfirming(false);
    withdraw.clearError();
  }

  return (
    <>
      <MenuRow
        isDestructive
        icon="arrow-undo-outline"
        label={t('withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        isBusy={withdraw.isBusy}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.cancel')}
        onConfirm={confirmWithdrawal}
        onCancel={closeDialog}
      >
        {application.paymentStatus === 'success' && (
          <Notice tone="attention" message={t('withdraw.feeWarning')} />
        )}
        {withdraw.errorMessage && (
          <Notice tone="error" message={withdraw.errorMessage} />
        )}
      </ConfirmDialog>
    </>
  );
}
