import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  KeyValueList,
  ResultScreen,
  useToast,
} from '../../../components';
import { useAction, useServices, useSession } from '../../../hooks';
import { useSignOut } from '../../../hooks/useSignOut';
import { VerifyEmailNotice } from '../../shared/profile/VerifyEmailNotice';
import { ActionError } from '../../shared/signIn/ActionError';
import { formatMobile } from '../../shared/signIn/formatMobile';

export function NoRoleScreen() {
  const { t } = useTranslation('account');
  const { auth } = useServices();
  const { email, mobile } = useSession().account;
  const showToast = useToast();
  const signOut = useSignOut();
  const checkAgain = useAction(async () => {
    await auth.refreshUser();
    showToast(t('noRole.checked'), 'info');
  });

  return (
    <ResultScreen
      tone="attention"
      icon="id-card-outline"
      title={t('noRole.title')}
      message={t('noRole.message')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('signOut.action')}
            onPress={signOut.run}
          />
          <Button
            label={t('noRole.checkAgain')}
            isBusy={checkAgain.isBusy}
            onPress={checkAgain.run}
          />
        </>
      }
    >
      <Card>
        <KeyValueList
          rows={[
            {
              label: t('noRole.signedInAs'),
              value: email ?? formatMobile(mobile ?? ''),
            },
          ]}
        />
      </Card>
      <VerifyEmailNotice />
      <ActionError error={checkAgain.error} />
    </ResultScreen>
  );
}
