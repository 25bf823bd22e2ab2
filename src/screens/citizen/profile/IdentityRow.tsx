import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../components';
import { useAppNavigation, useSession } from '../../../hooks';

export function IdentityRow() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const { profile } = useSession();
  const label = t('details.identityNumber');

  if (profile?.identityVerified) {
    return (
      <MenuRow
        icon="finger-print-outline"
        label={label}
        value={`•••• ${profile.identityLastDigits ?? ''}`}
      />
    );
  }
  return (
    <MenuRow
      icon="finger-print-outline"
      label={label}
      value={t('common:optional')}
      onPress={() => navigation.navigate('IdentityCheck')}
    />
  );
}
