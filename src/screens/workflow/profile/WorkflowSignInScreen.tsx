import { useTranslation } from 'react-i18next';
import { SignInLayout } from '../../shared/signIn/SignInLayout';

export function WorkflowSignInScreen() {
  const { t } = useTranslation('account');
  return (
    <SignInLayout
      appName="Arzi Desk"
      title={t('signIn.staffTitle')}
      initialMethod="email"
    />
  );
}
