import { useTranslation } from 'react-i18next';
import { SignInLayout } from '../../shared/signIn/SignInLayout';
import { InstanceRow } from './InstanceRow';

export function CitizenSignInScreen() {
  const { t } = useTranslation('account');
  return (
    <SignInLayout
      appName="Arzi"
      title={t('signIn.citizenTitle')}
      initialMethod="mobile"
    >
      <InstanceRow />
    </SignInLayout>
  );
}
