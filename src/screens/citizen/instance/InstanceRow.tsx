import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../components';
import { useAppNavigation, useCatalogue } from '../../../hooks';
import { useFormat } from '../../../i18n';

export function InstanceRow() {
  const { t } = useTranslation('account');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { tenant } = useCatalogue();
  return (
    <MenuRow
      icon="business-outline"
      label={t('instance.label')}
      value={
        tenant && format.localize({ en: tenant.name, ...tenant.localizedName })
      }
      onPress={() => navigation.navigate('SwitchInstance')}
    />
  );
}
