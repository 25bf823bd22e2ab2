import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, MenuRow } from '../../../components';
import { useOutboxItems } from '../../../hooks';
import { useSignOut } from '../../../hooks/useSignOut';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const hasUnsentItems = useOutboxItems().length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={
          signOut.errorMessage ??
          t(hasUnsentItems ? 'signOut.unsentMessage' : 'signOut.message')
        }
        confirmLabel={t('signOut.confirm')}
        isBusy={signOut.isBusy}
        onConfirm={signOut.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
