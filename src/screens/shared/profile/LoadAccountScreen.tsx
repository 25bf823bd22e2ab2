import { useTranslation } from 'react-i18next';
import { Button, ErrorState, Screen, Skeleton } from '../../../components';
import { useSession } from '../../../hooks';
import { useSignOut } from '../../../hooks/useSignOut';

/** Shown only until this phone has loaded the account once. */
export function LoadAccountScreen() {
  const { t } = useTranslation('account');
  const { profileResource, staffResource } = useSession();
  const signOut = useSignOut();
  const errorMessage =
    profileResource.errorMessage ?? staffResource.errorMessage;

  function retry() {
    profileResource.refresh();
    staffResource.refresh();
  }

  if (!errorMessage) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={t('signOut.action')}
          onPress={signOut.run}
        />
      }
    >
      <ErrorState message={errorMessage} onRetry={retry} />
    </Screen>
  );
}
