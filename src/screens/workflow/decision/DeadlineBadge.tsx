import { getDaysLeft, type Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useClock } from '../../../hooks';

export function DeadlineBadge({ task }: { task: Application }) {
  const { t } = useTranslation('tasks');
  const daysLeft = getDaysLeft(task, useClock().now());
  if (daysLeft < 0) {
    return (
      <Badge tone="error" label={t('deadline.overdue', { count: -daysLeft })} />
    );
  }
  return daysLeft === 0 ? (
    <Badge tone="attention" label={t('deadline.today')} />
  ) : (
    <Badge label={t('deadline.left', { count: daysLeft })} />
  );
}
