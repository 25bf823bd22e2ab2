import { useTranslation } from 'react-i18next';
import { Screen, Stack, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/stack';
import { MobileForm } from '../signIn/MobileForm';
import { StatusBanner } from '../status/StatusBanner';

export function AddMobileScreen({ navigation }: ScreenProps<'AddMobile'>) {
  const { t } = useTranslation('account');
  return (
    <Screen
      title={t('addMobile.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
    >
      <Stack gap="lg">
        <Text color="secondaryText">{t('addMobile.message')}</Text>
        <MobileForm purpose="add_mobile" />
      </Stack>
    </Screen>
  );
}
