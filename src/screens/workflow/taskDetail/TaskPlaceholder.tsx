import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { StatusBanner } from '../../shared/status/StatusBanner';

/** The frame of a task that has not loaded. */
export function TaskPlaceholder({ children }: PropsWithChildren) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  return (
    <Screen
      background="muted"
      title={t('detail.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
    >
      {children}
    </Screen>
  );
}
