import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useDevice } from '../../../hooks';

export function PushDeniedNotice() {
  const { t } = useTranslation('alerts');
  const { links } = useDevice();
  return (
    <Notice
      tone="info"
      icon="notifications-off"
      message={t('denied.message')}
      action={{ label: t('denied.action'), onPress: links.openSettings }}
    />
  );
}
