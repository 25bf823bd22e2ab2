import type { ArziError } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useErrorMessage } from '../../../hooks';
import { useFormat } from '../../../i18n';

/** A failed action, with the retry time when the server gave one. */
export function ActionError({ error }: { error: ArziError | null }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  const { retryAt } = error.details;
  const message =
    typeof retryAt === 'string'
      ? t('tryLater', { time: format.time(retryAt) })
      : getErrorMessage(error);
  return <Notice tone="error" message={message} />;
}
