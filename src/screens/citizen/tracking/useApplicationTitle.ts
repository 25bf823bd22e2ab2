import type { Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';

export function useApplicationTitle({
  kind,
  serviceName,
}: Application): string {
  const { t } = useTranslation('tracking');
  const service = useFormat().localize(serviceName);
  return kind === 'appeal' ? t('appeal.titleOf', { service }) : service;
}
