import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { AlertsScreen } from '../../shared/alerts/AlertsScreen';

export function CitizenAlertsScreen() {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  return (
    <AlertsScreen
      audience="citizen"
      actions={
        <IconButton
          icon="options-outline"
          label={t('subscriptions.title')}
          onPress={() => navigation.navigate('Subscriptions')}
        />
      }
    />
  );
}
