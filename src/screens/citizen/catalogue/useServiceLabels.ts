import type { Service } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';

export function useServiceLabels() {
  const { t } = useTranslation(['catalogue', 'common']);
  const format = useFormat();

  function formatFee({ feePaise, hasVariableFee }: Service): string {
    if (feePaise === 0) {
      return hasVariableFee ? t('feeVaries') : t('common:free');
    }
    const amount = format.money(feePaise);
    return hasVariableFee ? t('usualFee', { amount }) : amount;
  }

  function formatDuration({ slaDays }: Service): string {
    return slaDays === 0
      ? t('sameDay')
      : t('common:dayCount', { count: slaDays });
  }

  return { formatFee, formatDuration };
}
