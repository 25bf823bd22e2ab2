import type { Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppNavigation } from '../../../hooks';

export function DuplicateNotice({ application }: { application: Application }) {
  const { t } = useTranslation('apply');
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="attention"
      title={t('duplicate.title')}
      message={t('duplicate.message', {
        name: application.beneficiary.name,
        number: application.number,
      })}
      action={{
        label: t('duplicate.action'),
        onPress: () =>
          navigation.navigate('Tracker', { applicationId: application.id }),
      }}
    />
  );
}
